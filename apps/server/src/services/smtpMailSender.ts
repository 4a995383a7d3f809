import { createTransport } from 'nodemailer';
import type { Config } from '../config/config';
import type { Mail, MailSender } from './senders';

export class SmtpMailSender implements MailSender {
  constructor(private readonly config: Config) {}

  async send({ to, fromName, subject, text }: Mail): Promise<void> {
    const from = { name: fromName, address: this.config.mailFrom };
    await createTransport(this.config.smtpUrl).sendMail({ from, to, subject, text });
  }
}
