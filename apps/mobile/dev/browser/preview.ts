import type { Person } from '@mendalong/server/dev/people/client';
import { PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { TestServer } from '@mendalong/server/dev/testing/testServer';
import type { Browser, Page } from 'playwright-core';
import { tap } from './tap';

export class Preview {
  readonly server = new TestServer();
  browser!: Browser;

  constructor(private readonly url: string) {}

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
    await page.goto(this.url + path);
    return page;
  }

  async signIn(person: Pick<Person, 'email'>, password = PASSWORD): Promise<Page> {
    return this.signInOn(await this.open(), person, password);
  }

  async signInOn(page: Page, { email }: Pick<Person, 'email'>, password = PASSWORD): Promise<Page> {
    await page.getByLabel('E-mail or phone number').fill(email ?? '');
    await page.getByLabel('Password', { exact: true }).fill(password);
    await tap(page.getByRole('button', { name: 'Sign in', exact: true }));
    return page;
  }

  async cutOffServer(page: Page): Promise<void> {
    await page.route(`${this.server.url}/**`, (route) => route.abort());
  }
}
