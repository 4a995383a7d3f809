import { createDevServer, type DevServer, type DevSettings } from '../devServer';
import { addTestRoutes } from './testRoutes';
import { createTestSettings, removeStoredData } from './testSettings';

export interface RunningServer extends DevServer, DevSettings {
  url: string;
  stop: () => Promise<void>;
}

/** A server on a free port, with a database and a media folder that `stop` removes. */
export async function startTestServer(): Promise<RunningServer> {
  return startServerWith(await createTestSettings());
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
    await removeStoredData(settings);
  };
  return { ...server, ...settings, url: await server.app.getUrl(), stop };
}
