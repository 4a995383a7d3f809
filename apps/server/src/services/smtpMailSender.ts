import { createTransport, type Transporter } from 'nodemailer';
import { z } from 'zod';
import type { Config } from '#config/config';
import { AddressRefused, type Mail, type MailSender } from './senders';

/**
 * RFC 3463's statuses for a mailbox that is unknown, gone, disabled or full. A plain 550 will not do,
 * because a mail server that refuses to relay any mail gives that too.
 */
const BAD_MAILBOX = /^5\d\d[ -](5\.1\.(?:1|2|3|6|10)|5\.2\.[12])\b/;

const recipientRefusalSchema = z.object({ command: z.literal('RCPT TO'), response: z.string() });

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
    await this.transport.sendMail({ from, to, subject, text }).catch((error: unknown) => {
      const status = recipientRefusalSchema.safeParse(error).data?.response.match(BAD_MAILBOX)?.[1];
      throw status ? new AddressRefused(status) : error;
    });
  }

  /** Connects and signs in, and sends nothing. */
  async verify(): Promise<void> {
    await this.transport.verify();
  }
}
