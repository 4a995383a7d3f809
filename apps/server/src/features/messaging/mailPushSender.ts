import type { Database } from '../../database/database';
import type { MailSender, PushSender } from '../../services/senders';
import { RecipientsRepository } from './recipients.repository';

export class MailPushSender implements PushSender {
  private readonly recipients = new RecipientsRepository();

  constructor(
    private readonly database: Database,
    private readonly mailSender: MailSender
  ) {}

  async send(userId: string, title: string, body: string): Promise<void> {
    const { email, providerName } = await this.recipients.get(this.database, userId);
    if (!email) throw new Error('The user has no e-mail address');
    await this.mailSender.send({ to: email, fromName: providerName, subject: title, text: body });
  }
}
