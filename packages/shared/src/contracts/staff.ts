import { z } from 'zod';
import { languageSchema } from '../text/language';
import { dateSchema, idSchema, problem } from './fields';
import { inviteeSchema } from './invitee';
import { inviteStatusSchema } from './invites';

export const staffRoleSchema = z.enum(['staff', 'admin'], problem('choiceRequired'));
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const staffSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  role: staffRoleSchema,
  /** `deleted` lasts from a deletion request until its purge. */
  status: z.enum(['invited', 'active', 'deactivated', 'deleted']),
  /** Assigned to them, and not discharged. */
  patientCount: z.int(),
});
export type StaffSummary = z.infer<typeof staffSummarySchema>;

export const staffDetailSchema = staffSummarySchema.extend({
  email: z.string().nullable(),
  phone: z.string().nullable(),
  invite: inviteStatusSchema.nullable(),
  isOnCall: z.boolean(),
});
export type StaffDetail = z.infer<typeof staffDetailSchema>;

export const staffInviteSchema = inviteeSchema.safeExtend({
  role: staffRoleSchema,
  dateOfBirth: dateSchema,
  language: languageSchema.default('en'),
});
export type StaffInvite = z.infer<typeof staffInviteSchema>;

export const staffInvitedSchema = z.object({ staffId: idSchema });
export type StaffInvited = z.infer<typeof staffInvitedSchema>;

export const roleChangeSchema = z.object({ role: staffRoleSchema });
export type RoleChange = z.infer<typeof roleChangeSchema>;

/**
 * The successor takes the patients, and the leaver's place on call. With none named, it is the leaver's
 * cover or else an administrator.
 */
export const deactivationSchema = z.object({ successorId: idSchema.optional() });
export type Deactivation = z.infer<typeof deactivationSchema>;
