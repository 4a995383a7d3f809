import type { Channel } from '@mendalong/shared/contracts/invites';
import type { Language } from '@mendalong/shared/text/language';
import type { Recipient } from './recipients.repository';

export interface Envelope {
  channel: Channel;
  /** Null where the reader has none on that channel, and so cannot be reached. */
  address: string | null;
  language: Language;
  providerName: string;
}

export function envelopeFor(
  { email, phone, language, providerName }: Recipient,
  channel: Channel
): Envelope {
  return { channel, address: channel === 'email' ? email : phone, language, providerName };
}
