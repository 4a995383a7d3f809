import { expect, it } from 'vitest';
import { isTooOld, OLDEST_APP_VERSION } from './appVersion';

it.each(['0.1.9', '0.1.10'])('takes version %s for too old', (version) => {
  expect(isTooOld(version)).toBe(true);
});

it.each([OLDEST_APP_VERSION, '0.100.0', '10.0.0', undefined, ''])(
  'serves version %j',
  (version) => {
    expect(isTooOld(version)).toBe(false);
  }
);
