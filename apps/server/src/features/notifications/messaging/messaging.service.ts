import type { Channel } from '@mendalong/shared/contracts/invites';
import type { PushTarget } from '@mendalong/shared/contracts/pushes';
import type { Translated } from '@mendalong/shared/text/language';
import { Inject, Injectable } from '@nestjs/common';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { MailSender, PushSender, SmsSender } from '#services/senders';
import { SendOutcomesService } from '../sending/sendOutcomes.service';
import { smsNotOffered } from './messaging.reasons';
import { PushesRepository } from './pushes.repository';
import {
  RecipientsRepository,
  type Addressee,
  type Envelope,
  type Recipient,
} from './recipients.repository';

/** Others may read it on a lock screen or in a shared inbox, so it holds no health details. */
export type Message = Translated<{ title: string; body: string }>;

/** The reader has no address on the channel, or there is no gateway to text their number. */
export class NoAddress extends Error {}

/**
 * Sends a message in its reader's language. Call it from a job, which retries a failure. An automatic
 * message goes through `push` or `sendIfReachable`, which send nothing to or about someone who has died.
 */
@Injectable()
export class MessagingService {
  constructor(
    private readonly database: Database,
    private readonly outcomes: SendOutcomesService,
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

  /** Reaches only an app that is running. */
  async push(userId: string, message: Message, target: PushTarget): Promise<void> {
    const enrolmentId = 'enrolmentId' in target ? target.enrolmentId : undefined;
    if (await this.recipients.isSilenced(this.database, { userId, enrolmentId })) return;
    await this.pushAlert(userId, message, target);
  }

  /**
   * A high alert goes to staff even after a death, which may have been recorded by mistake. Returns the
   * id by which a phone confirms it.
   */
  async pushAlert(userId: string, message: Message, target: PushTarget): Promise<string> {
    const { language } = await this.recipients.get(this.database, userId);
    const { title, body } = message[language];
    // `PushSender` takes only the text. So the target is stored first, and the sender finds it by
    // that text.
    const pushId = await this.pushes.prepare(this.database, { userId, title, body, target });
    try {
      await this.outcomes.watchPush(this.pushSender.send(userId, title, body));
    } catch (error) {
      await this.pushes.discardUnsent(this.database, pushId);
      throw error;
    }
    return pushId;
  }

  /**
   * For a message that goes on both channels, because a gateway also accepts texts that never arrive.
   * Returns false if the reader cannot be reached on this one.
   */
  async sendIfReachable(to: Addressee, channel: Channel, message: Message): Promise<boolean> {
    if (await this.recipients.isSilenced(this.database, to)) return false;
    return this.sendIfAddressed(to.userId, channel, message);
  }

  /**
   * For a link that acts in the user's name. A stranger may read an address that staff mistyped, so
   * an unproven one gets the link only when no proven one can.
   */
  async sendSecret(userId: string, channel: Channel, message: Message): Promise<void> {
    const { email, isProven } = await this.recipients.get(this.database, userId);
    const canReachProven = isProven.email || (isProven.sms && this.offersSms);
    const lastResort = email ? 'email' : 'sms';
    const isWanted = canReachProven ? isProven[channel] : channel === lastResort;
    if (!isWanted) return;

    try {
      await this.sendIfAddressed(userId, channel, message);
    } catch (error) {
      if (channel === lastResort || isProven.email) throw error;
      await this.sendIfAddressed(userId, lastResort, message);
    }
  }

  async send(userId: string, channel: Channel, message: Message): Promise<void> {
    const recipient = await this.recipients.get(this.database, userId);
    await this.sendTo(envelopeFor(recipient, channel), message);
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

  /** Also reaches someone who has no account yet. Every SMS and e-mail passes through here. */
  async sendTo(
    { channel, address, language, providerName }: Envelope,
    message: Message
  ): Promise<void> {
    const { title, body } = message[language];
    if (channel === 'email' && address) {
      const mail = { to: address, fromName: providerName, subject: title, text: body };
      await this.outcomes.watchMessage(channel, address, this.mailSender.send(mail));
    } else if (channel === 'sms' && address && this.smsSender) {
      const text = `${providerName}: ${body}`;
      await this.outcomes.watchMessage(channel, address, this.smsSender.send(address, text));
    } else {
      throw new NoAddress(`The user cannot be reached by ${channel}`);
    }
  }

  private async sendIfAddressed(
    userId: string,
    channel: Channel,
    message: Message
  ): Promise<boolean> {
    const envelope = envelopeFor(await this.recipients.get(this.database, userId), channel);
    if (!envelope.address || (channel === 'sms' && !this.offersSms)) return false;
    await this.sendTo(envelope, message);
    return true;
  }
}

function envelopeFor(
  { email, phone, language, providerName }: Recipient,
  channel: Channel
): Envelope {
  return { channel, address: channel === 'email' ? email : phone, language, providerName };
}
