import { afterEach, expect, it, vi } from 'vitest';
import { reminderInstant } from './reminderTime';

afterEach(() => vi.unstubAllEnvs());

function remindedAt(phoneZone, startsAt, hour, minute = 0) {
  vi.stubEnv('TZ', phoneZone);
  return new Date(reminderInstant({ startsAt }, { hour, minute })).toISOString();
}

it('keeps a reminder at nine o’clock when summer time begins', () => {
  const instants = ['2026-03-28T00:00+01:00', '2026-03-29T00:00+01:00'].map((startsAt) =>
    remindedAt('Europe/Berlin', startsAt, 9)
  );

  expect(instants).toEqual(['2026-03-28T08:00:00.000Z', '2026-03-29T07:00:00.000Z']);
});

it('keeps a reminder at nine o’clock when summer time ends', () => {
  expect(remindedAt('Europe/Berlin', '2026-10-25T00:00+02:00', 9)).toBe('2026-10-25T08:00:00.000Z');
});

it('still reminds on the day that the clocks skip the chosen time', () => {
  expect(remindedAt('Europe/Berlin', '2026-03-29T00:00+01:00', 2, 30)).toBe(
    '2026-03-29T01:30:00.000Z'
  );
});

it('reminds a traveller by their own clock, within the provider’s day', () => {
  expect(remindedAt('Asia/Tokyo', '2026-03-04T00:00-05:00', 9)).toBe('2026-03-05T00:00:00.000Z');
});
