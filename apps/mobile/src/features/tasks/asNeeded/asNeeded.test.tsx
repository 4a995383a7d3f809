import { recordUse } from '@mendalong/server/dev/people/taskUses';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { taskTemplate, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { pickTime, press } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const painRelief = taskTemplate('Pain relief', {
  kind: 'medicine',
  frequency: 'as_needed',
  limits: { leastGapMinutes: 240, mostIn24Hours: 4 },
});
const TAKEN_NOW = 'Taken now: Pain relief';
// It is 10:00 at the clinic.
const AT_NINE = '2027-03-01T14:00:00Z';

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: { ...testPathway, taskTemplates: [painRelief] } });
  patient = await clinic.patient();
});

const expectUses = (uses) =>
  waitFor(async () => expect((await patient.today()).uses).toMatchObject(uses));

it('As-needed doses pass the limit: at 02:30 the card says that the next is allowed at 10:00', async () => {
  const carer = await clinic.carer(patient, { name: 'Ada Okafor', canCompleteTasks: true });
  await server.setClock('2027-03-02T07:30:00Z');
  await recordUse(patient, { usedAt: '2027-03-01T15:00:00Z' });
  await recordUse(carer, { usedAt: '2027-03-01T19:00:00Z' });
  await recordUse(patient, { usedAt: '2027-03-01T23:00:00Z' });
  await recordUse(patient, { usedAt: '2027-03-02T03:00:00Z' });

  await openApp(server, patient);

  expect(await screen.findByText(/^Next allowed at 10:00\sAM$/)).toBeOnTheScreen();
});

it('says who recorded each use', async () => {
  await recordUse(await clinic.carer(patient, { name: 'Ada Okafor', canCompleteTasks: true }));
  await openApp(server, patient);

  await press('Pain relief');

  expect(await screen.findByText('Ada Okafor')).toBeOnTheScreen();
});

it('says when the next is allowed as soon as one is taken, with no signal', async () => {
  const phone = await openApp(server, patient);
  await press('Pain relief');
  await phone.setReception('none');

  await press(TAKEN_NOW);

  expect(await screen.findByText(/^Next allowed at 2:00\sPM$/)).toBeOnTheScreen();
});

it('records one for two taps, and asks about the second', async () => {
  await openApp(server, patient);
  await press('Pain relief');
  await press(TAKEN_NOW);
  await screen.findByText('Last taken');

  await press(TAKEN_NOW);

  expect(await screen.findByText('One was just recorded')).toBeOnTheScreen();
  await expectUses([{ templateId: painRelief.id }]);
});

it('records one that is too soon after a warning', async () => {
  await recordUse(patient, { usedAt: AT_NINE });
  await openApp(server, patient);
  await press('Pain relief');
  await press(TAKEN_NOW);
  await screen.findByText('It is too soon');

  await press('Record it anyway');

  await waitFor(async () => expect(await clinic.nurse.notesOf(patient)).toHaveLength(1));
});

it('records one at an earlier time', async () => {
  await openApp(server, patient);
  await press('Pain relief');
  await press('Taken earlier: Pain relief');
  await pickTime('When was it taken?', '07:15');

  await press('Record it');

  await expectUses([{ usedAt: expect.stringContaining('2027-03-01T12:15') }]);
});

it('will not record one at a time that has not come', async () => {
  await openApp(server, patient);
  await press('Pain relief');
  await press('Taken earlier: Pain relief');
  await pickTime('When was it taken?', '23:00');

  await press('Record it');

  expect(await screen.findByText(/^That time has not come yet/)).toBeOnTheScreen();
});

it('undoes one', async () => {
  await recordUse(patient, { usedAt: AT_NINE });
  await openApp(server, patient);
  await press('Pain relief');
  await press(/^Undo Pain relief/);

  await press('Remove it');

  await expectUses([]);
});

it('lets a nurse mark one that was too soon as seen', async () => {
  await recordUse(patient, { usedAt: AT_NINE });
  await recordUse(patient);
  await openAppAt(server, clinic.nurse, recordOf(patient));
  await screen.findByText('Used sooner than the care plan allows.');

  await press('Mark as seen');

  await waitFor(async () =>
    expect(await clinic.nurse.notesOf(patient)).toMatchObject([{ needsAnswer: false }])
  );
});
