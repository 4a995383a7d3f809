import type { Person } from '@mendalong/server/dev/people/client';
import { PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { startServerProcess } from '@mendalong/server/dev/testing/serverProcess';
import { TestServer } from '@mendalong/server/dev/testing/testServer';
import { resolve } from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';
import { beforeAll, inject } from 'vitest';

const SERVER_DIR = resolve(import.meta.dirname, '../../../server');

export class Preview {
  readonly server = new TestServer();
  browser!: Browser;

  /** Closes this file's tabs, and empties its server. */
  async reset(): Promise<void> {
    await Promise.all(this.browser.contexts().map((context) => context.close()));
    await this.server.reset();
  }

  /** A tab the size of a phone. */
  async open(path = '/'): Promise<Page> {
    const context = await this.browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'America/New_York',
    });
    context.setDefaultTimeout(15_000);
    context.setDefaultNavigationTimeout(45_000);
    await context.addInitScript(
      (apiUrl) => sessionStorage.setItem('apiUrl', apiUrl),
      this.server.url
    );
    const page = await context.newPage();
    await page.goto(inject('previewUrl') + path);
    return page;
  }

  async signIn({ email }: Person): Promise<Page> {
    const page = await this.open();
    await page.getByLabel('E-mail or phone number').fill(email ?? '');
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    return page;
  }

  async cutOffServer(page: Page): Promise<void> {
    await page.route(`${this.server.url}/**`, (route) => route.abort());
  }
}

/** Gives a Vitest file the shared preview and Chromium, and a server of its own. */
export function previewForTests(): Preview {
  const preview = new Preview();

  beforeAll(async () => {
    const running = await startServerProcess(SERVER_DIR);
    preview.server.url = running.url;
    return running.stop;
  });

  beforeAll(async () => {
    preview.browser = await chromium.connect(inject('browserEndpoint'));
    return () => preview.browser.close();
  });

  return preview;
}
