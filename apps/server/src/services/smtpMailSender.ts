import { createTransport, type Transporter } from 'nodemailer';
import type { Config } from '#config/config';
import type { Mail, MailSender } from './senders';

export class SmtpMailSender implements MailSender {
  private readonly transport: Transporter;

  constructor(private readonly config: Config) {
    // By default a mail server that stops answering would hold each send for ten minutes.
    this.transport = createTransport({
      url: config.smtpUrl,
      dnsTimeout: 5000,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 20_000,
    });
  }

  async send({ to, fromName, subject, text }: Mail): Promise<void> {
    const from = { name: fromName, address: this.config.mailFrom };
    await this.transport.sendMail({ from, to, subject, text });
  }

  /** Connects and signs in, and sends nothing. */
  async verify(): Promise<void> {
    await this.transport.verify();
  }
}
