import { z } from 'zod';
import { languageSchema } from '../text/language';
import { idSchema, problem, requiredLineSchema } from './fields';
import { brandingSchema, profileSchema } from './profile';

export const passwordSchema = z
  .string(problem('required'))
  .min(1, problem('required'))
  .max(128, problem('passwordTooLong'));

export const newPasswordSchema = passwordSchema.min(10, problem('passwordTooShort'));

export const loginRequestSchema = z.object({
  /** An e-mail address or a phone number. */
  identifier: requiredLineSchema,
  password: passwordSchema,
  /** The answer to a `choose_provider` reply. */
  providerId: idSchema.optional(),
  /** A language that was chosen before signing in. It is saved to the account. */
  language: languageSchema.optional(),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const signedInSchema = z.object({
  outcome: z.literal('signed_in'),
  token: z.string(),
  profile: profileSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const loginReplySchema = z.discriminatedUnion('outcome', [
  signedInSchema,
  z.object({ outcome: z.literal('choose_provider'), providers: z.array(brandingSchema) }),
]);
export type LoginReply = z.infer<typeof loginReplySchema>;
