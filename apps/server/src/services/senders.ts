export interface Mail {
  to: string;
  /** The provider's name, shown as the sender. */
  fromName: string;
  subject: string;
  text: string;
}

export abstract class MailSender {
  abstract send(mail: Mail): Promise<void>;
}

export abstract class SmsSender {
  abstract send(phone: string, text: string): Promise<void>;
}

export abstract class PushSender {
  abstract send(userId: string, title: string, body: string): Promise<void>;
}
