import type { Locator } from 'playwright-core';

/** The kit's `DOUBLE_TAP_MS`. The benchmark runs in plain Node, which cannot import the app's source. */
const PAUSE_MS = 900;

/** Pauses as a person does, or the app would take a next click in the same place for a double tap. */
export async function tap(control: Locator): Promise<void> {
  await control.click();
  await control.page().waitForTimeout(PAUSE_MS);
}
