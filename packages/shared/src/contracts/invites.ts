import { z } from 'zod';
import { newPasswordSchema } from './auth';
import { dateSchema, instantSchema, problem } from './fields';
import { brandingSchema } from './profile';

export const channelSchema = z.enum(['email', 'sms'], problem('choiceRequired'));
export type Channel = z.infer<typeof channelSchema>;

export const invitePurposeSchema = z.enum(['patient', 'carer', 'staff']);
export type InvitePurpose = z.infer<typeof invitePurposeSchema>;

export const inviteLookupSchema = z.object({
  code: z
    .string(problem('required'))
    .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
    .regex(/^[A-Z0-9]{8}$/, problem('inviteCodeInvalid')),
});
export type InviteLookup = z.infer<typeof inviteLookupSchema>;

export const invitePreviewSchema = z.object({
  provider: brandingSchema,
  purpose: invitePurposeSchema,
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const inviteProofSchema = inviteLookupSchema.extend({ dateOfBirth: dateSchema });
export type InviteProof = z.infer<typeof inviteProofSchema>;

export const redeemRequestSchema = inviteProofSchema.extend({ password: newPasswordSchema });
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;

export const inviteStatusSchema = z.object({
  channel: channelSchema,
  state: z.enum(['sent', 'accepted', 'expired', 'revoked']),
  delivery: z.enum(['sending', 'delivered', 'failed']),
  expiresAt: instantSchema,
});
export type InviteStatus = z.infer<typeof inviteStatusSchema>;
