export interface SentMessage {
  channel: 'email' | 'sms' | 'push';
  /** An address, a phone number or a user's id. */
  to: string;
  title: string;
  body: string;
}

export class Inbox {
  messages: SentMessage[] = [];
  /** Channels that refuse every message, to show what happens in an outage. */
  channelsDown: SentMessage['channel'][] = [];

  receive(message: SentMessage): Promise<void> {
    if (this.channelsDown.includes(message.channel)) {
      return Promise.reject(new Error(`The ${message.channel} stand-in is down`));
    }
    this.messages.push(message);
    return Promise.resolve();
  }
}
