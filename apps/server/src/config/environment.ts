import { z } from 'zod';
import { SetupProblem } from './setupProblem';
import { smsGatewaySchema } from './smsGateway';

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: 'Give an address that begins https://',
});

const databaseUrlSchema = z
  .url({
    protocol: /^postgres(ql)?$/,
    error: 'Give an address such as postgres://user:password@host/database',
    abort: true,
  })
  // Left to itself, pg never uses TLS, so records would cross the network in the clear.
  .refine(
    (address) => isOnThisMachine(new URL(address)) || new URL(address).searchParams.has('sslmode'),
    'The database is on another machine. Add ?sslmode=verify-full, or ?sslmode=disable if the network itself is encrypted'
  );

/** A host that is a path, or is left out, stands for a local socket. */
function isOnThisMachine({ hostname, searchParams }: URL): boolean {
  const host = searchParams.get('host') ?? hostname;
  return ['', 'localhost', '127.0.0.1', '[::1]'].includes(host) || /^(\/|%2f)/i.test(host);
}

const portSchema = z.coerce.number('Give a port number').int().min(0).max(65_535);

const proxySchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
    error: 'Give the proxy’s IP address or range, such as 127.0.0.1 or 10.0.0.0/24',
  })
  .refine((range) => !range.endsWith('/0'), 'That range would let anyone forge their address');

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'Give a SHA-256 fingerprint: 32 pairs, as in 14:6D:E9:…');

function commaSeparated(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

const environmentSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    PUBLIC_URL: httpsUrlSchema.regex(/^[^/]*\/\/[^/?#]+\/?$/, 'Leave out any path'),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TLS_PROXY: commaSeparated(proxySchema),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'Give an address such as smtps://user:password@host' })
      .regex(/^[^?#]*$/, 'Options after “?” could turn TLS off. In a password, write %3F or %23'),
    MAIL_FROM: z.email('Give the e-mail address that mail is sent from'),
    MEDIA_DIR: z.string('Give the folder for photos, videos, pictures and logos'),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_EMAIL: z
      .email('Give the e-mail address that takes questions about privacy')
      .optional(),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'Give the team id and bundle id, joined by a dot')
      .optional(),
    APP_STORE_URL: httpsUrlSchema.optional(),
    ANDROID_PACKAGE: z.string().default('com.mendalong.app'),
    ANDROID_FINGERPRINTS: commaSeparated(fingerprintSchema),
    PLAY_STORE_URL: httpsUrlSchema.optional(),
  })
  .refine(({ PORT, METRICS_PORT }) => !METRICS_PORT || METRICS_PORT !== PORT, {
    error: 'The metrics need a port of their own. Set METRICS_PORT to another than PORT',
  })
  .refine(({ TLS_CERT_FILE, TLS_KEY_FILE }) => !TLS_CERT_FILE === !TLS_KEY_FILE, {
    error: 'Set TLS_CERT_FILE and TLS_KEY_FILE together',
  })
  .refine(({ TLS_CERT_FILE, TLS_PROXY }) => TLS_CERT_FILE !== undefined || TLS_PROXY.length > 0, {
    error:
      'The server does not run without TLS. Set TLS_CERT_FILE and TLS_KEY_FILE, or set TLS_PROXY to the address of a proxy that speaks TLS for it',
  });

const settingsSchema = environmentSchema.and(
  smsGatewaySchema.transform((smsGateway) => ({ smsGateway }))
);

export type Environment = z.infer<typeof settingsSchema>;

/** A setting that is left empty counts as not set. */
export function readEnvironment(environment: NodeJS.ProcessEnv): Environment {
  const filledIn = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(filledIn));
  if (!error) return data;
  throw new SetupProblem(
    `The server's settings are not right. They are described in .env.example.\n${z.prettifyError(error)}`
  );
}
