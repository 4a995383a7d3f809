import { portOf } from '@mendalong/server/dev/ports';
import { PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { startServerProcess } from '@mendalong/server/dev/testing/serverProcess';
import { TestServer } from '@mendalong/server/dev/testing/testServer';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { resolve } from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { afterEach, beforeAll, beforeEach, vi } from 'vitest';

const MOBILE_DIR = resolve(import.meta.dirname, '../..');

export class Preview {
  readonly server = new TestServer();
  url = '';
  browser!: Browser;

  /** A tab the size of a phone. */
  async open(path = '/', options: BrowserContextOptions = {}): Promise<Page> {
    const context = await this.browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'America/New_York',
      ...options,
    });
    await context.addInitScript(
      (apiUrl) => sessionStorage.setItem('apiUrl', apiUrl),
      this.server.url
    );
    const page = await context.newPage();
    await page.goto(this.url + path, { timeout: 0 });
    return page;
  }

  async signIn(email: string, options?: BrowserContextOptions): Promise<Page> {
    const page = await this.open('/', options);
    await page.getByLabel('E-mail or phone number').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    return page;
  }
}

/** Gives a Vitest file the preview as `npm run dev` serves it, Chromium, and a server of its own. */
export function previewForTests(): Preview {
  const preview = new Preview();

  beforeAll(async () => {
    const running = await startServerProcess(resolve(MOBILE_DIR, '../server'));
    preview.server.url = running.url;
    return running.stop;
  });

  beforeAll(async () => {
    const port = await freePort();
    const bundler = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
      cwd: MOBILE_DIR,
      env: { ...process.env, CI: '1', NODE_ENV: 'development' },
      stdio: ['ignore', 'ignore', 'inherit'],
      detached: true,
    });
    preview.url = `http://localhost:${port}`;
    return () => bundler.pid && process.kill(-bundler.pid);
  });

  beforeAll(async () => {
    preview.browser = await chromium.launch({ executablePath: chromiumPath() });
    await vi.waitFor(() => fetch(`${preview.url}/status`), { timeout: 120_000, interval: 500 });
    // The first visit waits for the bundle to be built.
    await preview.open();
    return () => preview.browser.close();
  });

  beforeEach(() => preview.server.reset());
  afterEach(() => Promise.all(preview.browser.contexts().map((context) => context.close())));
  return preview;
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
