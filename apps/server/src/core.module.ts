import { Module, type DynamicModule, type OnApplicationShutdown } from '@nestjs/common';
import { Registry } from 'prom-client';
import { Config } from '#config/config';
import { Database } from '#database/database';
import { JobRunner } from '#jobs/jobRunner';
import { JobsRepository } from '#jobs/jobs.repository';
import { RunnersRepository } from '#jobs/runners.repository';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { PasswordHasher } from '#services/passwordHasher';
import { MailSender, PushSender, SmsSender } from '#services/senders';

/** What an entry point hands in: real parts in production, stand-ins in development and tests. */
export interface ServerParts {
  config: Config;
  logger: Logger;
  clock: Clock;
  /** The server closes it on shutting down. */
  database: Database;
  passwordHasher: PasswordHasher;
  mailSender: MailSender;
  pushSender: PushSender;
  /** With none, the app does not offer SMS. */
  smsSender: SmsSender | null;
}

@Module({})
export class CoreModule implements OnApplicationShutdown {
  constructor(private readonly database: Database) {}

  static with(parts: ServerParts): DynamicModule {
    const providers = [
      { provide: Config, useValue: parts.config },
      { provide: Logger, useValue: parts.logger },
      { provide: Clock, useValue: parts.clock },
      { provide: Database, useValue: parts.database },
      { provide: PasswordHasher, useValue: parts.passwordHasher },
      { provide: MailSender, useValue: parts.mailSender },
      { provide: PushSender, useValue: parts.pushSender },
      { provide: SmsSender, useValue: parts.smsSender },
      { provide: Registry, useValue: new Registry() },
      JobRunner,
      JobsRepository,
      RunnersRepository,
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }

  onApplicationShutdown(): Promise<void> {
    return this.database.close();
  }
}
