import type { Channel } from '@mendalong/shared/contracts/invites';
import type { Translated } from '@mendalong/shared/text/language';
import { Inject, Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { MailSender, PushSender, SmsSender } from '../../services/senders';
import { RecipientsRepository } from './recipients.repository';

/** Others may read it on a lock screen or in a shared inbox, so it holds no health details. */
export type Message = Translated<{ title: string; body: string }>;

/** Sends a message in its reader's language. Call it from a job, which retries a failure. */
@Injectable()
export class MessagingService {
  constructor(
    private readonly database: Database,
    private readonly recipients: RecipientsRepository,
    private readonly mailSender: MailSender,
    private readonly pushSender: PushSender,
    @Inject(SmsSender) private readonly smsSender: SmsSender | null
  ) {}

  get offersSms(): boolean {
    return this.smsSender !== null;
  }

  async push(userId: string, message: Message): Promise<void> {
    const { language } = await this.recipients.get(this.database, userId);
    await this.pushSender.send(userId, message[language].title, message[language].body);
  }

  async send(userId: string, channel: Channel, message: Message): Promise<void> {
    const { email, phone, language, providerName } = await this.recipients.get(
      this.database,
      userId
    );
    const { title, body } = message[language];
    if (channel === 'email' && email) {
      await this.mailSender.send({ to: email, fromName: providerName, subject: title, text: body });
    } else if (channel === 'sms' && phone && this.smsSender) {
      await this.smsSender.send(phone, `${providerName}: ${body}`);
    } else {
      throw new Error(`The user cannot be reached by ${channel}`);
    }
  }
}
