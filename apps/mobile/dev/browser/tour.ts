import type { Locator, Page } from 'playwright-core';
import { assert, vi } from 'vitest';
import type { Way } from './screens';

/** This sheet closes as soon as something in it is chosen, so there is no going back to it. */
const MENU = 'Actions';

/** Moves through the app by its tabs and buttons, going back no further than it has to. */
export class Tour {
  private trail: string[] = [];

  constructor(readonly page: Page) {}

  /** Resolves once the screen or sheet is open and has its data. */
  async goTo({ taps, title = taps.at(-1) }: Way): Promise<void> {
    await this.follow(taps);
    await vi.waitFor(async () => assert.equal(await this.title(), title), { timeout: 15_000 });
    await this.page
      .getByRole('progressbar', { name: 'Loading' })
      .first()
      .waitFor({ state: 'hidden' });
  }

  async startAgain(): Promise<void> {
    await this.page.reload();
    this.trail = [];
  }

  private async follow(taps: string[]): Promise<void> {
    while (this.trail.some((words, position) => words !== taps[position])) {
      await this.stepBack();
      this.trail.pop();
      if (this.trail.at(-1) === MENU) this.trail.pop();
    }
    for (const words of taps.slice(this.trail.length)) {
      await this.tap(words);
      this.trail.push(words);
    }
  }

  /** The open sheet's title, or else the screen's. */
  private async title(): Promise<string | null> {
    const sheet = this.page.getByRole('dialog');
    return (await sheet.isVisible()) ? sheet.getAttribute('aria-label') : this.page.title();
  }

  private async tap(name: string): Promise<void> {
    const control = this.page
      .getByRole('tab', { name })
      .or(this.page.getByRole('button', { name }));
    // The tab bar comes last on the page, and the first tap of a way is the one that names a tab.
    await press(this.trail.length === 0 ? control.last() : control.first());
  }

  /** There is nothing to go back from on a tab. */
  private async stepBack(): Promise<void> {
    const exit = this.page
      .getByLabel(/^close$|back$/i)
      .filter({ visible: true })
      .last();
    if (await exit.isHidden()) return;
    const pressed = await exit.elementHandle();
    await press(exit);
    await pressed?.waitForElementState('hidden');
  }
}

/** A real click would wait for scrolling to end, and for a notification's banner to leave. */
function press(control: Locator): Promise<void> {
  return control.dispatchEvent('click');
}
