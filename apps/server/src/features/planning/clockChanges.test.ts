import { HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { taskTemplate, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const pathway = { ...testPathway, taskTemplates: [taskTemplate('Ankle pumps')] };
const instant = (ms) => new Date(ms).toISOString();

describe.each([
  ['Australia/Lord_Howe', 'gains half an hour', '2027-04-04T00:00+11:00', 24.5],
  ['Australia/Lord_Howe', 'loses half an hour', '2027-10-03T00:00+10:30', 23.5],
  ['America/Santiago', 'has its last hour twice', '2027-04-03T00:00-03:00', 25],
  ['America/Santiago', 'has no midnight', '2027-09-05T01:00-03:00', 23],
  ['America/Havana', 'has two midnights', '2027-11-07T00:00-04:00', 25],
  ['America/Nuuk', 'has no last hour', '2027-03-27T00:00-02:00', 23],
  ['America/New_York', 'loses an hour', '2027-03-14T00:00-05:00', 23],
  ['Asia/Kathmandu', 'begins at a quarter past in UTC', '2027-03-14T00:00+05:45', 24],
])('a day in %s that %s', (timeZone, _oddity, start, hours) => {
  const date = start.slice(0, 10);
  const startMs = Date.parse(start);
  const endMs = startMs + hours * HOUR_MS;

  async function patientOfTheDayBefore() {
    await server.setClock(instant(startMs - 12 * HOUR_MS));
    return (await openClinic(server, { timeZone, pathway })).patient();
  }

  it('reaches the phone with its first and last instant', async () => {
    const patient = await patientOfTheDayBefore();

    const [{ startsAt, endsAt }] = (await patient.plan()).days;

    expect([instant(startsAt), instant(endsAt)]).toEqual([instant(startMs), instant(endMs)]);
  });

  it('has one task, due from its first minute to its last', async () => {
    await patientOfTheDayBefore();
    const states = [];

    for (const ms of [startMs - MINUTE_MS, startMs, endMs - MINUTE_MS, endMs]) {
      await server.travelTo(instant(ms));
      const tasks = await server.sql('select state from task_instances where due_date = $1', [
        date,
      ]);
      states.push(tasks.map(({ state }) => state));
    }

    expect(states).toEqual([[], ['due'], ['due'], ['missed']]);
  });
});
