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

/** The mail server or gateway is working, and says that the fault is in this address. */
export class AddressRefused extends Error {
  constructor(readonly code: string | number) {
    super(`The recipient's address was refused with ${code}`);
  }
}
