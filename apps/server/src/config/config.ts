import { resolve } from 'node:path';
import { z } from 'zod';

export interface SmsGateway {
  url: string;
  token?: string;
}

/** A class, so that Nest can inject it. */
export abstract class Config {
  abstract readonly databaseUrl: string;
  abstract readonly port: number;
  /** Where the links in invites lead, with no slash at the end. */
  abstract readonly publicUrl: string;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  /** With none, the app does not offer SMS. */
  abstract readonly smsGateway?: SmsGateway;
  abstract readonly mediaDir: string;
}

const gatewayUrlSchema = z
  .url()
  .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1)([:/]|$))/, 'Use https, except on localhost')
  .regex(/^[^@]*$/, 'Put the secret in SMS_GATEWAY_TOKEN, not in the address');

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  SMS_GATEWAY_URL: z.preprocess((url) => url || undefined, gatewayUrlSchema.optional()),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  MEDIA_DIR: z.string().min(1),
});

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`The server's settings are not right:\n${z.prettifyError(error)}`);
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    smsGateway: data.SMS_GATEWAY_URL
      ? { url: data.SMS_GATEWAY_URL, token: data.SMS_GATEWAY_TOKEN }
      : undefined,
    mediaDir: resolve(data.MEDIA_DIR),
  };
}
