import { onTestFinished, vi } from 'vitest';
import type { Inbox, SentMessage } from '../inbox/inbox';

/** The channel takes messages and gives no answer until the test ends. Returns those it has taken. */
export function hangChannel(inbox: Inbox, channel: SentMessage['channel']): SentMessage[] {
  const taken: SentMessage[] = [];
  const receive = inbox.receive.bind(inbox);
  const spy = vi.spyOn(inbox, 'receive');
  const testEnded = new Promise<void>((resolve) => {
    onTestFinished(() => {
      spy.mockRestore();
      resolve();
    });
  });
  spy.mockImplementation((message) => {
    if (message.channel !== channel) return receive(message);
    taken.push(message);
    return testEnded;
  });
  return taken;
}
