import { z } from 'zod';
import { loginRequestSchema, newPasswordSchema } from './auth';
import { longCodeSchema } from './codes';
import { dateSchema, idSchema, instantSchema, problem, requiredLineSchema } from './fields';
import { brandingSchema, profileSchema } from './profile';

export const channelSchema = z.enum(['email', 'sms'], problem('choiceRequired'));
export type Channel = z.infer<typeof channelSchema>;

const invitePurposeSchema = z.enum(['patient', 'carer', 'staff']);
export type InvitePurpose = z.infer<typeof invitePurposeSchema>;

export const inviteLookupSchema = z.object({ code: longCodeSchema });
export type InviteLookup = z.infer<typeof inviteLookupSchema>;

export const invitePreviewSchema = z.object({
  provider: brandingSchema,
  purpose: invitePurposeSchema,
  /** For a carer, the patient's first name, so that they know whose date of birth to give. */
  invitedBy: z.string().nullable(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const inviteProofSchema = inviteLookupSchema.extend({ dateOfBirth: dateSchema });
export type InviteProof = z.infer<typeof inviteProofSchema>;

/** Sent only to someone who has given both the code and the date of birth. */
export const inviteDetailsSchema = z.object({
  name: z.string(),
  /** Where the invite was sent, which is what its owner signs in with. */
  address: z.string(),
  /** They sign in to accept, rather than choose a password. */
  hasAccount: z.boolean(),
});
export type InviteDetails = z.infer<typeof inviteDetailsSchema>;

export const redeemRequestSchema = inviteProofSchema.extend({
  password: newPasswordSchema,
  /** A carer may correct what the patient called them. Other accounts are named by staff. */
  name: requiredLineSchema.optional(),
  language: loginRequestSchema.shape.language,
});
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;

export const acceptedInviteSchema = z.object({ enrolmentId: idSchema, profile: profileSchema });
export type AcceptedInvite = z.infer<typeof acceptedInviteSchema>;

export const inviteStatusSchema = z.object({
  channel: channelSchema,
  state: z.enum(['sent', 'accepted', 'expired', 'revoked']),
  delivery: z.enum(['sending', 'delivered', 'failed']),
  expiresAt: instantSchema,
});
export type InviteStatus = z.infer<typeof inviteStatusSchema>;
