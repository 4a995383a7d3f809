import { z } from 'zod';
import { languageSchema } from '../text/language';
import { newPasswordSchema, passwordSchema } from './auth';
import { verifyCodeRequestSchema } from './codes';
import { emailSchema, problem, requiredLineSchema } from './fields';
import { unitsSchema } from './profile';

/** What is left out stays as it is. */
export const preferencesSchema = z.object({ language: languageSchema.optional() }).and(unitsSchema);
export type Preferences = z.infer<typeof preferencesSchema>;

export const nameChangeSchema = z.object({ name: requiredLineSchema });
export type NameChange = z.infer<typeof nameChangeSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  password: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const addressChangeSchema = z.discriminatedUnion('channel', [
  z.object({
    channel: z.literal('email'),
    address: emailSchema.min(1, problem('required')),
    currentPassword: passwordSchema,
  }),
  z.object({
    channel: z.literal('sms'),
    address: requiredLineSchema,
    currentPassword: passwordSchema,
  }),
]);
export type AddressChange = z.infer<typeof addressChangeSchema>;

export const addressProofSchema = verifyCodeRequestSchema.pick({ code: true });
export type AddressProof = z.infer<typeof addressProofSchema>;
