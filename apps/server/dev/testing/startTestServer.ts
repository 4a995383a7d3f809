import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  dropDatabase,
  siblingDatabaseUrl,
} from '../databases';
import { createDevServer, type DevServer, type DevSettings } from '../devServer';
import { addTestRoutes } from './testRoutes';

export interface RunningServer extends DevServer, DevSettings {
  url: string;
  stop: () => Promise<void>;
}

export async function createTestDatabase(): Promise<string> {
  const name = `mendalong_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = siblingDatabaseUrl(devDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** A server on a free port, with a database and a media folder that `stop` removes. */
export async function startTestServer(): Promise<RunningServer> {
  return startServerWith({
    databaseUrl: await createTestDatabase(),
    publicUrl: 'https://care.mendalong.test',
    mediaDir: await mkdtemp(join(tmpdir(), 'mendalong-media-')),
  });
}

export async function startServerWith({
  databaseUrl,
  publicUrl,
  mediaDir,
}: DevSettings): Promise<RunningServer> {
  const settings = { databaseUrl, publicUrl, mediaDir };
  const server = await createDevServer({ ...settings, logLevel: 'warn' });
  addTestRoutes(server);
  await server.app.listen(0, '127.0.0.1');

  const stop = async (): Promise<void> => {
    await server.app.close();
    await dropDatabase(settings.databaseUrl);
    await rm(settings.mediaDir, { recursive: true });
  };
  return { ...server, ...settings, url: await server.app.getUrl(), stop };
}
