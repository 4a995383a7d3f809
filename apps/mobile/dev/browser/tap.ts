import type { Locator } from 'playwright-core';
import { DOUBLE_TAP_MS } from '../../src/components/ui/doubleTap';

/** Pauses as a person does, or the app would take a next click in the same place for a double tap. */
export async function tap(control: Locator): Promise<void> {
  await control.click();
  await control.page().waitForTimeout(DOUBLE_TAP_MS);
}
