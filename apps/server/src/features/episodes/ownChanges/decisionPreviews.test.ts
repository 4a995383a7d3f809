import { expect, it } from 'vitest';
import { planOf, previewOf } from '#dev/people/tailoring';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { extraTablet, tabletChange, tabletPathway, timesAt, TODAY } from '#dev/testing/tailoring';

const server = serverForTests();

async function onTablets() {
  const clinic = await openClinic(server, { pathway: tabletPathway });
  const patient = await clinic.patient();
  const { nurse } = clinic;
  return { nurse, patient, preview: (decision) => previewOf(nurse, patient, decision) };
}

const outcomes = ({ tasksToday }) =>
  tasksToday.map(({ dueAt, outcome }) => [
    new Date(dueAt).toLocaleTimeString('sv', { timeZone: 'America/New_York', timeStyle: 'short' }),
    outcome,
  ]);

it('writes nothing', async () => {
  const { nurse, patient, preview } = await onTablets();

  await preview(tabletChange('stop_task'));

  expect((await planOf(nurse, patient)).revision).toBe(0);
});

it('shows a hold that begins next month', async () => {
  const { preview } = await onTablets();

  const hold = tabletChange('stop_task', { from: '2027-04-10', until: '2027-04-14' });

  expect(await preview(hold)).toMatchObject({
    tasks: [{ firstDate: '2027-04-10', lastDate: '2027-04-14', days: 5, after: null }],
    tasksToday: [],
  });
});

it('shows a dose before and after, up to the task’s last day', async () => {
  const { preview } = await onTablets();

  const { tasks } = await preview(tabletChange('amend_task', { instructions: 'Two tablets.' }));

  expect(tasks).toMatchObject([
    {
      firstDate: TODAY,
      lastDate: '2027-05-29',
      before: { instructions: 'One tablet.' },
      after: { instructions: 'Two tablets.' },
    },
  ]);
});

it('shows a task that is done as needed and has no end', async () => {
  const { preview } = await onTablets();

  const { tasks } = await preview(extraTablet({ frequency: 'as_needed', until: null }));

  expect(tasks).toMatchObject([{ firstDate: TODAY, lastDate: null, before: null }]);
});

it('shows the days that new dates take away, and those that they add', async () => {
  const { preview } = await onTablets();

  const dates = { from: '2027-03-04', until: '2027-05-31' };

  expect((await preview(tabletChange('redate_task', dates))).tasks).toMatchObject([
    { firstDate: TODAY, lastDate: '2027-03-03', after: null },
    { firstDate: '2027-05-30', lastDate: '2027-05-31', before: null },
  ]);
});

it('shows what comes back when a stop is taken back', async () => {
  const { nurse, patient, preview } = await onTablets();
  await nurse.decide(patient, tabletChange('stop_task', { until: '2027-03-02' }));
  const [{ id: changeId }] = await nurse.changesOf(patient);

  const { tasks } = await preview({ action: 'undo', changeId });

  expect(tasks).toMatchObject([{ days: 2, before: null, after: { instructions: 'One tablet.' } }]);
});

it('says that a dose is already taken, and that the next is withdrawn', async () => {
  const { patient, preview } = await onTablets();
  await patient.complete('Water tablet');

  expect(outcomes(await preview(tabletChange('stop_task')))).toEqual([
    ['11:00', 'taken'],
    ['20:00', 'withdrawn'],
  ]);
});

it('says that a time has passed, and is not asked today', async () => {
  const { preview } = await onTablets();

  expect(outcomes(await preview(extraTablet({ times: timesAt('08:00', '18:00') })))).toEqual([
    ['08:00', 'passed'],
    ['18:00', 'asked'],
  ]);
});

it('says which of today’s times give way to new ones', async () => {
  const { preview } = await onTablets();

  const newTimes = tabletChange('amend_task', { times: timesAt('12:00', '20:00') });

  expect(outcomes(await preview(newTimes))).toEqual([
    ['11:00', 'withdrawn'],
    ['12:00', 'asked'],
    ['20:00', 'asked'],
  ]);
});

it('shows a paused patient’s change as it will be on resuming', async () => {
  const { nurse, patient, preview } = await onTablets();
  await nurse.pause(patient);

  expect(await preview(extraTablet())).toMatchObject({ tasks: [{ days: 3 }], tasksToday: [] });
});

it('refuses what the change would refuse', async () => {
  const { preview } = await onTablets();

  await expect(preview(extraTablet({ from: '2027-02-28' }))).rejects.toThrow();
});
