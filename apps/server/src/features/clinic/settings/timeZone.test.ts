import { expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

/** Half past midnight on 2 March in New York, when it is still 1 March in Los Angeles. */
const JUST_AFTER_MIDNIGHT = '2027-03-02T05:30:00Z';

/** A patient on day 1 at a New York clinic, which then moves to `timeZone`. */
async function afterMoveTo(timeZone) {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const admin = await clinic.addStaff({ role: 'admin' });
  await bodyOf(admin.put('/provider/time-zone', { timeZone }));
  return { patient, admin };
}

it('lists time zones in words, with the time that it is there', async () => {
  const admin = await (await openClinic(server)).addStaff({ role: 'admin' });

  const { items } = await bodyOf(admin.get('/time-zones'));

  expect(items).toContainEqual({
    value: 'America/Los_Angeles',
    label: 'Los Angeles',
    caption: expect.stringMatching(/^Mon,? 7:0\d.AM Pacific Standard Time$/),
  });
});

it.each(['Mars/Olympus', 'UTC+3', 'EST'])('refuses the time zone %s', async (timeZone) => {
  const admin = await (await openClinic(server)).addStaff({ role: 'admin' });

  const reply = await admin.put('/provider/time-zone', { timeZone });

  expect(reply.body.fields).toMatchObject([{ path: 'timeZone' }]);
});

it('keeps today’s date when it is still yesterday in the new zone', async () => {
  await server.setClock(JUST_AFTER_MIDNIGHT);

  const { patient } = await afterMoveTo('America/Los_Angeles');

  expect(await patient.today()).toMatchObject({ date: '2027-03-02', stageDay: 1 });
});

it('saves a tick on today’s task when it is still yesterday in the new zone', async () => {
  await server.setClock(JUST_AFTER_MIDNIGHT);
  const { patient } = await afterMoveTo('America/Los_Angeles');

  await patient.complete('Ankle pumps');

  expect((await patient.task('Ankle pumps')).state).toBe('done');
});

it('ends today at the new zone’s midnight where that is the later one', async () => {
  const { patient } = await afterMoveTo('America/Los_Angeles');

  const { endsAt } = await patient.today();

  expect(new Date(endsAt)).toEqual(new Date('2027-03-02T08:00:00Z'));
});

it('misses no task early when it is already tomorrow in the new zone', async () => {
  const { patient, admin } = await afterMoveTo('Asia/Tokyo');

  await server.advance({ minutes: 5 });

  expect((await admin.tasksOf(patient)).map((task) => task.state)).toEqual(['due', 'due']);
});

it('goes by the new zone once midnight has passed in both', async () => {
  const { patient } = await afterMoveTo('Asia/Tokyo');

  await server.travelTo('2027-03-02T15:01:00Z');

  expect((await patient.today()).date).toBe('2027-03-03');
});
