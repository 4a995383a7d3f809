import { portOf } from '@mendalong/server/dev/ports';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import type { Browser } from 'playwright-core';

/** Serves the preview until this process ends. Resolves to its address once the bundle is built. */
export async function startBundler(
  browser: Browser,
  mode: 'development' | 'production'
): Promise<string> {
  const port = await freePort();
  const expoOptions = mode === 'production' ? ['--no-dev', '--minify'] : [];
  const bundler = spawn('npm', ['run', 'dev', '--', '--port', String(port), ...expoOptions], {
    env: { ...process.env, CI: '1', NODE_ENV: mode },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  bundler.unref();
  process.once('exit', () => bundler.pid && process.kill(-bundler.pid));

  const url = `http://localhost:${port}`;
  while (!(await answers(`${url}/status`))) {
    if (bundler.exitCode !== null) throw new Error('The bundler did not start');
    await setTimeout(250);
  }

  const firstVisit = await browser.newPage();
  await firstVisit.goto(url, { timeout: 300_000 });
  await firstVisit.close();
  return url;
}

function answers(url: string): Promise<boolean> {
  return fetch(url).then(
    (reply) => reply.ok,
    () => false
  );
}

async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const port = portOf(listener);
  await once(listener.close(), 'close');
  return port;
}
