import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { DEADLINES, type Deadlines } from '#database/deadlines';
import { readEnvironment, type Environment } from './environment';
import { SetupProblem } from './setupProblem';
import type { SmsGateway } from './smsGateway';

export interface TlsKeys {
  cert: Buffer;
  key: Buffer;
}

/** Whoever runs the server, as the public pages name them. */
export interface Operator {
  name?: string;
  email?: string;
}

/** A class, so that Nest can inject it. */
export abstract class Config {
  abstract readonly databaseUrl: string;
  abstract readonly databaseDeadlines: Deadlines;
  abstract readonly host?: string;
  abstract readonly port: number;
  /** Where Prometheus reads the metrics. With none, they are not served. */
  abstract readonly metrics?: { host: string; port: number };
  /** Where the links in invites lead, with no slash at the end. */
  abstract readonly publicUrl: string;
  abstract readonly tls?: TlsKeys;
  /** The addresses of proxies that speak TLS for the server. Only they can name a client's address. */
  abstract readonly tlsProxies?: string[];
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  /** With none, the app does not offer SMS. */
  abstract readonly smsGateway?: SmsGateway;
  abstract readonly mediaDir: string;
  abstract readonly operator?: Operator;
  abstract readonly iosApp?: { id?: string; storeUrl?: string };
  abstract readonly androidApp?: { packageName: string; fingerprints: string[]; storeUrl?: string };
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = readEnvironment(environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databaseDeadlines: DEADLINES,
    host: settings.HOST,
    port: settings.PORT,
    metrics:
      settings.METRICS_PORT === undefined
        ? undefined
        : { host: settings.METRICS_HOST, port: settings.METRICS_PORT },
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    tls: readTlsKeys(settings),
    tlsProxies: settings.TLS_PROXY.length > 0 ? settings.TLS_PROXY : undefined,
    // Otherwise smtp:// would go on in the clear with a server that offers no STARTTLS.
    smtpUrl: `${settings.SMTP_URL}?requireTLS=true`,
    mailFrom: settings.MAIL_FROM,
    smsGateway: settings.smsGateway,
    mediaDir: resolve(settings.MEDIA_DIR),
    operator: { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL },
    iosApp: { id: settings.IOS_APP_ID, storeUrl: settings.APP_STORE_URL },
    androidApp: {
      packageName: settings.ANDROID_PACKAGE,
      fingerprints: settings.ANDROID_FINGERPRINTS,
      storeUrl: settings.PLAY_STORE_URL,
    },
  };
}

function readTlsKeys({ TLS_CERT_FILE, TLS_KEY_FILE }: Environment): TlsKeys | undefined {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  try {
    const keys = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    // Throws unless they are a certificate and its own key.
    createSecureContext(keys);
    return keys;
  } catch (error) {
    throw SetupProblem.causedBy(
      error,
      'TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key.'
    );
  }
}
