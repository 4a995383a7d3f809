import { portOf } from '@mendalong/server/dev/ports';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { chromium } from 'playwright-core';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
    browserEndpoint: string;
  }
}

/** Starts one Chromium, and the preview as `npm run dev` serves it, for all the browser tests. */
export default async function startPreview(project: TestProject): Promise<() => Promise<void>> {
  const port = await freePort();
  const bundler = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
    env: { ...process.env, CI: '1', NODE_ENV: 'development' },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  bundler.unref();
  // On exit rather than in the teardown, which a failure below would skip.
  process.once('exit', () => bundler.pid && process.kill(-bundler.pid));

  const previewUrl = `http://localhost:${port}`;
  const browser = await chromium.launchServer({
    executablePath: chromiumPath(),
    host: '127.0.0.1',
  });
  while (!(await answers(`${previewUrl}/status`))) {
    if (bundler.exitCode !== null) throw new Error('The bundler did not start');
    await setTimeout(250);
  }
  await buildBundle(browser.wsEndpoint(), previewUrl);

  project.provide('previewUrl', previewUrl);
  project.provide('browserEndpoint', browser.wsEndpoint());
  return () => browser.close();
}

function answers(url: string): Promise<boolean> {
  return fetch(url).then(
    (reply) => reply.ok,
    () => false
  );
}

/** The first visit waits for the bundle to be built, which no test should have to do. */
async function buildBundle(browserEndpoint: string, previewUrl: string): Promise<void> {
  const browser = await chromium.connect(browserEndpoint);
  const page = await browser.newPage();
  await page.goto(previewUrl, { timeout: 300_000 });
  await browser.close();
}

function chromiumPath(): string {
  const search = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return String(process.env.CHROMIUM_PATH ?? execSync(search)).trim();
}

async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const port = portOf(listener);
  await once(listener.close(), 'close');
  return port;
}
