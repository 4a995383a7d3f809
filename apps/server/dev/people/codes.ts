import type { SentMessage } from '../inbox/inbox';

/** The sign-in or password-reset code in the latest of these messages, as it is written there. */
export function latestCodeIn(messages: SentMessage[]): string {
  const code = messages.at(-1)?.body.match(/\b(\d{6}|[A-Z\d]{4} [A-Z\d]{4})\b/)?.[1];
  if (!code) throw new Error('The latest message holds no code');
  return code;
}
