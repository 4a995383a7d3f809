import { UPDATE_NEEDED_HEADER } from '@mendalong/shared/contracts/appVersion';
import { SERVER_TIME_HEADER } from '@mendalong/shared/rules/clockSkew';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { fileURLToPath } from 'node:url';
import type { LevelWithSilent } from 'pino';
import { createServer } from '#createServer';
import { Database } from '#database/database';
import { DEADLINES } from '#database/deadlines';
import { migrate } from '#database/migrate';
import { LivePushSender } from '#features/notifications/live/livePushSender';
import { Logger } from '#services/logger';
import { PasswordHasher, type Argon2Cost } from '#services/passwordHasher';
import { SmtpMailSender } from '#services/smtpMailSender';
import { addClockRoutes } from './clock/clockRoutes';
import { MovableClock } from './clock/movableClock';
import { FakePushSender, FakeSmsSender } from './inbox/fakeSenders';
import { Inbox } from './inbox/inbox';
import { addInboxRoutes } from './inbox/inboxRoutes';
import { listenForMail } from './inbox/mailListener';

/** Tests make thousands of accounts, whose passwords protect nothing. */
const LOW_COST: Argon2Cost = { memoryCost: 64, timeCost: 1 };

export interface DevSettings {
  databaseUrl: string;
  publicUrl: string;
  mediaDir: string;
}

export interface DevServer {
  app: NestFastifyApplication;
  database: Database;
  clock: MovableClock;
  inbox: Inbox;
}

/** The real server with stand-ins handed in, and the `/dev` routes added. It is not listening yet. */
export async function createDevServer({
  logLevel,
  ...settings
}: DevSettings & { logLevel: LevelWithSilent }): Promise<DevServer> {
  const logger = new Logger(logLevel);
  await migrate(
    settings.databaseUrl,
    fileURLToPath(new URL('../migrations', import.meta.url)),
    logger
  );

  const inbox = new Inbox();
  const mail = await listenForMail(inbox);
  const config = {
    ...settings,
    databaseDeadlines: DEADLINES,
    port: 0,
    // The listener takes 100 ms to greet each new connection, so they are kept open.
    smtpUrl: `${mail.url}?pool=true&maxConnections=100`,
    mailFrom: 'care@mendalong.test',
  };
  const database = Database.connect(config.databaseUrl, logger, config.databaseDeadlines);
  const clock = await MovableClock.load(database);

  const app = await createServer({
    config,
    logger,
    clock,
    database,
    passwordHasher: new PasswordHasher(LOW_COST),
    mailSender: new SmtpMailSender(config),
    pushSender: new FakePushSender(inbox, new LivePushSender(database, clock)),
    smsSender: new FakeSmsSender(inbox),
  });
  // Only the preview needs this. A phone is not a browser.
  app.enableCors({
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, UPDATE_NEEDED_HEADER, 'etag'],
  });

  const server = { app, database, clock, inbox };
  addInboxRoutes(app, inbox);
  addClockRoutes(app, clock);
  app.getHttpAdapter().getInstance().addHook('onClose', mail.close);
  return server;
}
