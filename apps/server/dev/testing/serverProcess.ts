import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  stop: () => Promise<void>;
}

/** Nest is ESM, which the app's test runner cannot load, so the server gets a process of its own. */
export async function startServerProcess(serverDir: string): Promise<ServerProcess> {
  const child = fork('dev/testing/serveForParent.ts', {
    cwd: serverDir,
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', (message: string) => resolve(message));
    child.once('exit', () => reject(new Error('The test server did not start')));
  });

  const stop = async (): Promise<void> => {
    child.disconnect();
    await exit;
  };
  return { url, stop };
}
