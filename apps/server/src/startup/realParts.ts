import { access, constants, mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Config } from '#config/config';
import { SetupProblem } from '#config/setupProblem';
import type { ServerParts } from '#core.module';
import { Database } from '#database/database';
import { migrate } from '#database/migrate';
import { LivePushSender } from '#features/notifications/live/livePushSender';
import { SystemClock } from '#services/clock';
import { GatewaySmsSender } from '#services/gatewaySmsSender';
import type { Logger } from '#services/logger';
import { FULL_COST, PasswordHasher } from '#services/passwordHasher';
import { SmtpMailSender } from '#services/smtpMailSender';

// As seen from dist/, which is where this file runs.
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

/** Readies the media folder and the database, and returns what production hands to the server. */
export async function prepareRealParts(config: Config, logger: Logger): Promise<ServerParts> {
  await prepareMediaFolder(config.mediaDir);
  await migrate(config.databaseUrl, MIGRATIONS, logger);

  const database = Database.connect(config.databaseUrl, logger, config.databaseDeadlines);
  const clock = new SystemClock();
  return {
    config,
    logger,
    clock,
    database,
    passwordHasher: new PasswordHasher(FULL_COST),
    mailSender: new SmtpMailSender(config),
    pushSender: new LivePushSender(database, clock),
    smsSender: config.smsGateway ? new GatewaySmsSender(config.smsGateway) : null,
  };
}

async function prepareMediaFolder(mediaDir: string): Promise<void> {
  try {
    await mkdir(mediaDir, { recursive: true });
    await access(mediaDir, constants.W_OK);
  } catch (error) {
    throw SetupProblem.causedBy(error, 'The media folder cannot be written to. Check MEDIA_DIR.');
  }
}
