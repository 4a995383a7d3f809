import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildFolder } from './buildFolder';

interface Whereabouts {
  url: string;
  databaseUrl: string;
  publicUrl: string;
  mediaDir: string;
}

export interface ServerProcess extends Whereabouts {
  stop: () => Promise<void>;
  /** As a power cut would, so its database and media folder stay. */
  kill: () => Promise<void>;
}

/** Nest is ESM, which the app's test runner cannot load, so the server gets a process of its own. */
export async function startServerProcess(serverDir: string): Promise<ServerProcess> {
  // Building it and starting the build takes half as long as starting it from its source.
  const folder = await buildFolder(serverDir, { main: 'dev/testing/serveEmpty.ts' });
  const child = fork(join(folder, 'dist', 'main.js'), { execArgv: ['--enable-source-maps'] });
  return serverIn(child).finally(() => rm(folder, { recursive: true }));
}

/** For a child that calls `serveForParent`. */
export async function serverIn(child: ChildProcess): Promise<ServerProcess> {
  const exit = once(child, 'exit');
  const whereabouts = await new Promise<Whereabouts>((resolve, reject) => {
    child.once('message', (message: Whereabouts) => resolve(message));
    child.once('exit', () => reject(new Error('The test server did not start')));
  });

  const stop = async (): Promise<void> => {
    child.disconnect();
    await exit;
  };
  const kill = async (): Promise<void> => {
    child.kill('SIGKILL');
    await exit;
  };
  return { ...whereabouts, stop, kill };
}
