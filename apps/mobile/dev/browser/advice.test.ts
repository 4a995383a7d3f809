import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { painRule, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { previewForTests } from './previewForTests';
import { tap } from './tap';

const preview = previewForTests();

/** Lays out as 200% text does on a phone of twice the size. */
const LARGE_TEXT = { width: 195, height: 422 };

const alertRules = [
  { ...painRule, action: 'call_today' },
  { ...painRule, id: randomUUID(), action: 'emergency', advice: 'Do not drive yourself.' },
];

async function reportEmergencyInLargeText() {
  await preview.reset();
  const clinic = await openClinic(preview.server, { pathway: { ...testPathway, alertRules } });
  const page = await preview.signIn(await clinic.patient());
  await page.setViewportSize(LARGE_TEXT);
  await tap(page.getByRole('button', { name: /^Pain check/ }));
  await tap(page.getByRole('radio', { name: '9' }));
  await tap(page.getByRole('button', { name: 'Submit' }));
  return page;
}

function isEmergencyButtonInView(page) {
  return page.getByRole('button', { name: 'Call 911', exact: true }).evaluate((button) => {
    const { left, width, bottom } = button.getBoundingClientRect();
    return button.contains(button.ownerDocument.elementFromPoint(left + width / 2, bottom - 1));
  });
}

it('shows the emergency button without scrolling, on a check-in’s result in large text', async () => {
  const page = await reportEmergencyInLargeText();

  expect(await isEmergencyButtonInView(page)).toBe(true);
});

it('scrolls Today back up to new emergency advice', async () => {
  const page = await reportEmergencyInLargeText();

  await tap(page.getByRole('button', { name: 'Back to Today' }));

  await page.getByRole('button', { name: 'I have called' }).waitFor();
  await expect.poll(() => isEmergencyButtonInView(page), { timeout: 15_000 }).toBe(true);
});
