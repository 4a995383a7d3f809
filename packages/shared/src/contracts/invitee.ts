import { z } from 'zod';
import { emailSchema, lineSchema, problem, requiredLineSchema } from './fields';
import { channelSchema } from './invites';

const channelOnlySchema = z.object({ channel: channelSchema });

// zod would otherwise hold these checks back until every other field is right.
const hasChannel = ({ value }: z.core.ParsePayload): boolean =>
  channelOnlySchema.safeParse(value).success;

/** Someone to invite, with an address for the chosen channel. */
export const inviteeSchema = z
  .object({
    name: requiredLineSchema,
    channel: channelSchema,
    email: emailSchema.default(''),
    /** As typed. The server reads it by the provider's country. */
    phone: lineSchema.default(''),
  })
  .refine(({ channel, email }) => channel !== 'email' || email !== '', {
    path: ['email'],
    when: hasChannel,
    ...problem('emailNeededForInvite'),
  })
  .refine(({ channel, phone }) => channel !== 'sms' || phone !== '', {
    path: ['phone'],
    when: hasChannel,
    ...problem('phoneNeededForInvite'),
  });
export type Invitee = z.infer<typeof inviteeSchema>;
