import { rm } from 'node:fs/promises';
import { globalAgent } from 'node:https';
import { join } from 'node:path';
import pg from 'pg';
import { dropDatabase } from '../databases';
import { Inbox } from '../inbox/inbox';
import { listenForMail, type MailListener } from '../inbox/mailListener';
import { buildFolder } from './buildFolder';
import { BuiltProgram, SERVER_DIR } from './builtProgram';
import { makeCertificate, type Certificate } from './certificate';
import { createTestDatabase } from './testSettings';

type BuiltServer = BuiltProgram & { url: string };

/**
 * What a clinic has before its first start: the build, an empty database, a certificate and a mail
 * server that speaks TLS. Nothing from dev/ runs in the processes that it starts.
 */
export class Installation {
  private readonly programs: BuiltProgram[] = [];

  private constructor(
    private readonly folder: string,
    readonly databaseUrl: string,
    readonly certificate: Certificate,
    readonly inbox: Inbox,
    private readonly mail: MailListener
  ) {}

  /** Also makes this process's HTTPS clients trust the certificate. */
  static async create(): Promise<Installation> {
    const folder = await buildFolder(SERVER_DIR);
    const [databaseUrl, certificate] = await Promise.all([
      createTestDatabase(),
      makeCertificate(folder),
    ]);
    globalAgent.options.ca = certificate.cert;
    const inbox = new Inbox();
    const mail = await listenForMail(inbox, certificate);
    return new Installation(folder, databaseUrl, certificate, inbox, mail);
  }

  /** Resolves once it is listening, on a free port. In `changes`, an empty value unsets a setting. */
  async startServer(changes: NodeJS.ProcessEnv = {}): Promise<BuiltServer> {
    const server = this.run('main', [], changes);
    const [, url = ''] = await server.says(/"url":"([^"]+)","msg":"Listening"/);
    return Object.assign(server, { url });
  }

  run(entryPoint: string, args: string[] = [], changes: NodeJS.ProcessEnv = {}): BuiltProgram {
    const program = new BuiltProgram(join(this.folder, 'dist', `${entryPoint}.js`), args, {
      DATABASE_URL: withSslMode(this.databaseUrl),
      PGPASSWORD: process.env.PGPASSWORD,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://care.mendalong.test',
      TLS_CERT_FILE: this.certificate.certFile,
      TLS_KEY_FILE: this.certificate.keyFile,
      SMTP_URL: this.mail.url,
      NODE_EXTRA_CA_CERTS: this.certificate.certFile,
      MAIL_FROM: 'care@mendalong.test',
      MEDIA_DIR: join(this.folder, 'media'),
      ...changes,
    });
    this.programs.push(program);
    return program;
  }

  async sql(statement: string): Promise<unknown[]> {
    const client = new pg.Client(this.databaseUrl);
    await client.connect();
    const { rows } = await client.query<object>(statement).finally(() => client.end());
    return rows;
  }

  async remove(): Promise<void> {
    await Promise.all(this.programs.map((program) => program.kill()));
    await this.mail.close();
    await dropDatabase(this.databaseUrl);
    await rm(this.folder, { recursive: true });
  }
}

/** Production asks for one where PostgreSQL is on another host, as the tests' may be. */
function withSslMode(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.searchParams.set('sslmode', url.searchParams.get('sslmode') ?? 'disable');
  return url.href;
}
