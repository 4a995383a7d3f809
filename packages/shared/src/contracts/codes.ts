import { z } from 'zod';
import { withoutSpacesOrDashes } from '../text/cleanLine';
import { loginRequestSchema, newPasswordSchema } from './auth';
import { dateSchema, problem, requiredLineSchema } from './fields';

const typedCodeSchema = z
  .string(problem('required'))
  .overwrite((typed) => withoutSpacesOrDashes(typed).toUpperCase());

/** The code in an invite, or for a forgotten password. */
export const longCodeSchema = typedCodeSchema.regex(/^[A-Z0-9]{8}$/, problem('longCodeInvalid'));

/** The answer to a `birth_date_needed` refusal. */
const birthDateAnswerSchema = dateSchema.optional();

export const signInOptionsSchema = z.object({
  offersSms: z.boolean(),
  /** Where an app that is too old gets its update. */
  appStoreUrl: z.string().optional(),
  playStoreUrl: z.string().optional(),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const smsCodeRequestSchema = z.object({ phone: requiredLineSchema });
export type SmsCodeRequest = z.infer<typeof smsCodeRequestSchema>;

export const verifyCodeRequestSchema = smsCodeRequestSchema.extend({
  code: typedCodeSchema.regex(/^\d{6}$/, problem('smsCodeInvalid')),
  providerId: loginRequestSchema.shape.providerId,
  language: loginRequestSchema.shape.language,
  dateOfBirth: birthDateAnswerSchema,
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const resetCodeRequestSchema = loginRequestSchema.pick({ identifier: true });
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const resetPasswordRequestSchema = loginRequestSchema.extend({
  code: longCodeSchema,
  password: newPasswordSchema,
  dateOfBirth: birthDateAnswerSchema,
});
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;
