import { openClinic } from '@mendalong/server/dev/testing/clinic';
import axe from 'axe-core';
import { beforeAll, describe, it } from 'vitest';
import { cast } from './cast';
import { previewForTests } from './previewForTests';
import { screens, sheets } from './screens';
import { tap } from './tap';
import { Tour } from './tour';

const PALE_YELLOW = '#FFE066';

const preview = previewForTests();
const places = [
  ...Object.entries(screens).map(([name, way]) => ({ name, ...way })),
  ...sheets.map((way) => ({ name: `the sheet behind ${way.taps.at(-1)}`, ...way })),
];

beforeAll(() => preview.reset());

async function seriousFindings(page, rules = {}) {
  const options = { resultTypes: ['violations'], rules };
  const { violations } = await page.evaluate((given) => window.axe.run(given), options);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
}

it('finds nothing serious on the lock screen', async ({ expect }) => {
  const page = await preview.signIn(await (await openClinic(preview.server)).patient());
  await tap(page.getByRole('tab', { name: 'Account' }));
  await tap(page.getByRole('switch', { name: 'App lock' }));
  await page.reload();
  await tap(page.getByRole('button', { name: 'Use my password' }));
  await page.evaluate(axe.source);

  // The screens stay mounted behind the lock, where a browser's Tab key could still find them.
  const findings = await seriousFindings(page, { 'aria-hidden-focus': { enabled: false } });

  await page.close();
  expect(findings).toEqual([]);
});

// Each person has a clinic and a tab of their own, and signs in once.
describe.concurrent.each(Object.keys(cast))('For the %s, axe', (who) => {
  const theirPlaces = places.filter((place) => place.who === who);
  let tour;

  beforeAll(async () => {
    const clinic = await openClinic(preview.server, { primaryColor: PALE_YELLOW });
    tour = new Tour(await cast[who](preview, clinic));
    await tour.page.evaluate(axe.source);
    await tour.page.addInitScript(axe.source);
    return () => tour.page.close();
  });

  it.sequential.for(theirPlaces)(
    'finds nothing serious on $name',
    async (place, { expect, onTestFailed }) => {
      // So that one wrong turn does not fail every later screen too.
      onTestFailed(() => tour.startAgain());

      await tour.goTo(place);

      expect(await seriousFindings(tour.page)).toEqual([]);
    }
  );
});
