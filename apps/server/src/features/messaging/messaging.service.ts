import type { Channel } from '@mendalong/shared/contracts/invites';
import type { PushTarget } from '@mendalong/shared/contracts/pushes';
import type { Translated } from '@mendalong/shared/text/language';
import { Inject, Injectable } from '@nestjs/common';
import { setTimeout } from 'node:timers/promises';
import { Database } from '../../database/database';
import { Refusal } from '../../errors/refusal';
import { Logger } from '../../services/logger';
import { MailSender, PushSender, SmsSender } from '../../services/senders';
import { envelopeFor, type Envelope } from './envelope';
import { smsNotOffered } from './messaging.reasons';
import { PushesRepository } from './pushes.repository';
import { RecipientsRepository } from './recipients.repository';
import { SendingLine } from './sendingLine';

/** A working gateway answers well within this. */
const SMS_HEAD_START_MS = 2000;

/** Others may read it on a lock screen or in a shared inbox, so it holds no health details. */
export type Message = Translated<{ title: string; body: string }>;

/** The reader has no address on the channel, or there is no gateway to text their number. */
export class NoAddress extends Error {}

/** Sends a message in its reader's language. Call it from a job, which retries a failure. */
@Injectable()
export class MessagingService {
  private readonly lines = { email: new SendingLine(), sms: new SendingLine() };

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
    private readonly pushes: PushesRepository,
    private readonly recipients: RecipientsRepository,
    private readonly mailSender: MailSender,
    private readonly pushSender: PushSender,
    @Inject(SmsSender) private readonly smsSender: SmsSender | null
  ) {}

  get offersSms(): boolean {
    return this.smsSender !== null;
  }

  requireOffered(channel: Channel): void {
    if (channel === 'sms' && !this.offersSms) throw new Refusal(smsNotOffered);
  }

  /** Reaches only an app that is running. Returns the id by which a phone confirms the push. */
  async push(userId: string, message: Message, target: PushTarget): Promise<string> {
    const { language } = await this.recipients.get(this.database, userId);
    const { title, body } = message[language];
    // A sender takes words alone, so the target waits in a row that those words find.
    const pushId = await this.pushes.prepare(this.database, { userId, title, body, target });
    try {
      await this.pushSender.send(userId, title, body);
    } catch (error) {
      await this.pushes.discardUnsent(this.database, pushId);
      throw error;
    }
    return pushId;
  }

  /**
   * Reaches someone whose app is closed, and fails only if neither SMS nor e-mail does. A gateway
   * also accepts a landline or a mistyped number, so only a proven number goes without the e-mail.
   */
  async tell(userId: string, message: Message): Promise<void> {
    const recipient = await this.recipients.get(this.database, userId);
    const texting = this.trySending(userId, envelopeFor(recipient, 'sms'), message);
    if (recipient.isPhoneProven && (await isSentPromptly(texting))) return;

    const wasMailed = await this.trySending(userId, envelopeFor(recipient, 'email'), message);
    const wasTexted = await texting;
    if (!wasMailed && !wasTexted) throw new Error('The user could not be reached');
  }

  /** For a link that acts in the user's name, which a stranger at a mistyped number must not get. */
  async tellSecret(userId: string, message: Message): Promise<void> {
    const { email, isPhoneProven } = await this.recipients.get(this.database, userId);
    if (email && !isPhoneProven) await this.send(userId, 'email', message);
    else await this.tell(userId, message);
  }

  async send(userId: string, channel: Channel, message: Message): Promise<void> {
    const recipient = await this.recipients.get(this.database, userId);
    await this.sendTo(envelopeFor(recipient, channel), message);
  }

  /** Goes ahead of the jobs that wait in line. The caller limits how many it sends at once. */
  async sendUrgently(userId: string, channel: Channel, message: Message): Promise<void> {
    const recipient = await this.recipients.get(this.database, userId);
    await this.handToSender(envelopeFor(recipient, channel), message);
  }

  /** To an address that the user has yet to prove. */
  async sendToNewAddress(
    userId: string,
    { channel, address }: { channel: Channel; address: string },
    message: Message
  ): Promise<void> {
    const { language, providerName } = await this.recipients.get(this.database, userId);
    await this.sendTo({ channel, address, language, providerName }, message);
  }

  /** Also reaches someone who has no account yet. */
  sendTo(envelope: Envelope, message: Message): Promise<void> {
    return this.lines[envelope.channel].join(() => this.handToSender(envelope, message));
  }

  private canReach({ channel, address }: Envelope): boolean {
    return address !== null && (channel === 'email' || this.offersSms);
  }

  private async handToSender(
    { channel, address, language, providerName }: Envelope,
    message: Message
  ): Promise<void> {
    const { title, body } = message[language];
    if (channel === 'email' && address) {
      await this.mailSender.send({
        to: address,
        fromName: providerName,
        subject: title,
        text: body,
      });
    } else if (channel === 'sms' && address && this.smsSender) {
      await this.smsSender.send(address, `${providerName}: ${body}`);
    } else {
      throw new NoAddress(`The user cannot be reached by ${channel}`);
    }
  }

  private async trySending(userId: string, envelope: Envelope, message: Message): Promise<boolean> {
    if (!this.canReach(envelope)) return false;
    try {
      await this.sendTo(envelope, message);
      return true;
    } catch (error) {
      this.logger.error('Message failed', error, { userId, channel: envelope.channel });
      return false;
    }
  }
}

function isSentPromptly(texting: Promise<boolean>): Promise<boolean> {
  return Promise.race([texting, setTimeout(SMS_HEAD_START_MS, false, { ref: false })]);
}
