import { resolve } from 'node:path';
import { z } from 'zod';

/** A class, so that Nest can inject it. */
export abstract class Config {
  abstract readonly databaseUrl: string;
  abstract readonly port: number;
  /** Where the links in invites lead, with no slash at the end. */
  abstract readonly publicUrl: string;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  abstract readonly mediaDir: string;
}

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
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
    mediaDir: resolve(data.MEDIA_DIR),
  };
}
