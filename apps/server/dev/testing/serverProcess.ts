import { fork } from 'node:child_process';
import { once } from 'node:events';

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
  const child = fork('dev/testing/serveForParent.ts', {
    cwd: serverDir,
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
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
