import type { PushSender, SmsSender } from '#services/senders';
import type { Inbox } from './inbox';

export class FakeSmsSender implements SmsSender {
  constructor(private readonly inbox: Inbox) {}

  send(phone: string, text: string): Promise<void> {
    return this.inbox.receive({ channel: 'sms', to: phone, title: '', body: text });
  }
}

/** Records each push, and then lets it travel on to the app. */
export class FakePushSender implements PushSender {
  constructor(
    private readonly inbox: Inbox,
    private readonly live: PushSender
  ) {}

  async send(userId: string, title: string, body: string): Promise<void> {
    await this.inbox.receive({ channel: 'push', to: userId, title, body });
    await this.live.send(userId, title, body);
  }
}
