import type { INestApplication } from '@nestjs/common';
import { onTestFinished } from 'vitest';
import { Config } from '#config/config';
import type { ServerParts } from '#core.module';
import { createServer } from '#createServer';
import { Database } from '#database/database';
import { Logger } from '#services/logger';
import { PasswordHasher } from '#services/passwordHasher';
import { MailSender, PushSender, SmsSender } from '#services/senders';
import type { DevServer } from '../devServer';
import { Client } from '../people/client';

/** Starts another server on the same database, until the test ends. */
export async function startSecondServer(
  { app, clock }: DevServer,
  parts: Partial<ServerParts> = {}
): Promise<INestApplication> {
  const config = parts.config ?? app.get<Config>(Config);
  const logger = parts.logger ?? app.get<Logger>(Logger);
  const second = await createServer({
    config,
    logger,
    clock,
    database: Database.connect(config.databaseUrl, logger, config.databaseDeadlines),
    passwordHasher: app.get(PasswordHasher),
    mailSender: app.get(MailSender),
    pushSender: app.get(PushSender),
    smsSender: app.get(SmsSender),
    ...parts,
  });
  await second.listen(0, '127.0.0.1');
  onTestFinished(() => second.close());
  return second;
}

/** The same, for a test that needs only a visitor to it. */
export async function secondServerFor(
  first: DevServer,
  parts: Partial<ServerParts> = {}
): Promise<Client> {
  const second = await startSecondServer(first, parts);
  return new Client(await second.getUrl());
}
