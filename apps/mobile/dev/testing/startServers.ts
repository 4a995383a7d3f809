import { startServerProcess } from '@mendalong/server/dev/testing/serverProcess';
import { resolve } from 'node:path';

/** Jest's global setup: one real server, on a database of its own, for each worker. */
export default async function startServers({ maxWorkers }: { maxWorkers: number }): Promise<void> {
  const serverDir = resolve(__dirname, '../../../server');
  const starting = Array.from({ length: maxWorkers }, () => startServerProcess(serverDir));
  globalThis.testServers = await Promise.all(starting);
  globalThis.testServers.forEach(({ url }, position) => {
    process.env[`TEST_SERVER_${position + 1}`] = url;
  });
}
