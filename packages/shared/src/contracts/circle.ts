import { z } from 'zod';
import { idSchema, problem } from './fields';
import { inviteeSchema } from './invitee';
import { inviteStatusSchema } from './invites';

/** Only active members count. */
export const CIRCLE_SIZE = 5;

export const relationSchema = z.enum(
  ['partner', 'child', 'parent', 'sibling', 'relative', 'friend', 'caregiver'],
  problem('choiceRequired')
);

export const carerRightsSchema = z.object({ canCompleteTasks: z.boolean() });
export type CarerRights = z.infer<typeof carerRightsSchema>;

/** Only the chosen channel's address is kept, since the invite proves no other. */
export const carerInviteRequestSchema = inviteeSchema.safeExtend({
  relation: relationSchema,
  canCompleteTasks: z.boolean().default(false),
});
export type CarerInviteRequest = z.infer<typeof carerInviteRequestSchema>;

export const invitedCarerSchema = z.object({ memberId: idSchema });
export type InvitedCarer = z.infer<typeof invitedCarerSchema>;

const circleMemberSchema = carerRightsSchema.extend({
  id: idSchema,
  name: z.string(),
  relation: relationSchema,
  /** Where the patient sent the invite. Null in a reply to a carer. */
  address: z.string().nullable(),
  /** Null once they have joined. */
  invite: inviteStatusSchema.nullable(),
});
export type CircleMember = z.infer<typeof circleMemberSchema>;

export const circleSchema = z.object({
  members: z.array(circleMemberSchema),
  /** Carers who have closed their account and may still reopen it. Empty in a reply to a carer. */
  closedAccounts: z.array(circleMemberSchema).default([]),
});
export type Circle = z.infer<typeof circleSchema>;
