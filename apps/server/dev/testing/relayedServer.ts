import type { INestApplication } from '@nestjs/common';
import { Config } from '#config/config';
import { DEADLINES, type Deadlines } from '#database/deadlines';
import { Logger } from '#services/logger';
import { Relay } from './relay';
import { startSecondServer } from './secondServer';
import type { RunningServer } from './startTestServer';

interface RelayedServer {
  app: INestApplication;
  url: string;
  relay: Relay;
}

/** Another server on the same database, with deadlines of its own and a link that can be silenced. */
export async function startRelayedServer(
  first: RunningServer,
  deadlines: Partial<Deadlines>
): Promise<RelayedServer> {
  const relay = await Relay.start(first.databaseUrl);
  const config = {
    ...first.app.get(Config),
    databaseUrl: relay.databaseUrl,
    databaseDeadlines: { ...DEADLINES, ...deadlines },
  };
  const app = await startSecondServer(first, { config, logger: new Logger('silent') });
  return { app, url: await app.getUrl(), relay };
}
