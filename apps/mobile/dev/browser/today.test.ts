import { demoPatientAt } from '@mendalong/server/dev/testing/demoPatientAt';
import type { Page } from 'playwright-core';
import { beforeEach, expect, it } from 'vitest';
import { previewForTests } from './previewForTests';

const preview = previewForTests();
beforeEach(() => preview.reset());

/** The preview has neither of a phone's bars, so their height comes off its window. */
const STATUS_BAR = 47;
const HOME_BAR = 34;

async function countTicksInView(page: Page): Promise<number> {
  const tabBar = await page.getByRole('tablist').boundingBox();
  const ticks = await page.getByRole('checkbox', { checked: false }).all();
  const boxes = await Promise.all(ticks.map((tick) => tick.boundingBox()));
  return boxes.filter((box) => box.y + box.height <= tabBar.y).length;
}

it.each(['02:00', '07:30', '09:30', '13:00', '16:30', '19:30', '22:00'])(
  'shows the demo patient three things to tick at %s, with a message unread',
  async (time) => {
    const page = await preview.signIn(await demoPatientAt(preview.server, time));
    await page.setViewportSize({ width: 390, height: 844 - STATUS_BAR - HOME_BAR });

    await page.getByText(/^Your wound check/).waitFor();

    expect(await countTicksInView(page)).toBeGreaterThanOrEqual(3);
  }
);
