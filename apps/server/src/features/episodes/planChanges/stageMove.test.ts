import { expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { firstWeek, gettingReady, gettingStronger } from '#dev/testing/testPathway';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();

const titlesToday = async (patient) => titlesOf((await patient.today()).tasks);

async function movedTo(stage, stageDay = 2) {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ stageDay });
  await clinic.nurse.moveStage(patient, stage.id);
  return { clinic, patient };
}

it('swaps the stage’s tasks at once, and keeps a course of medicine', async () => {
  const { patient } = await movedTo(gettingStronger);

  expect(await titlesToday(patient)).toEqual(['Take your medicine', 'Walk outside']);
});

it('keeps the stage day', async () => {
  const { patient } = await movedTo(gettingStronger);

  expect(await patient.today()).toMatchObject({ stageDay: 2, stage: { name: 'Getting stronger' } });
});

it('never counts a withdrawn task as missed', async () => {
  const { clinic, patient } = await movedTo(gettingStronger);

  await clinic.daysLater(1);

  expect((await clinic.nurse.tasksOf(patient)).map((task) => task.title)).not.toContain(
    'Ankle pumps'
  );
});

it('brings the schedule’s tasks back on a return to it', async () => {
  const { clinic, patient } = await movedTo(gettingStronger);

  await clinic.nurse.moveStage(patient, null);

  expect(await titlesToday(patient)).toEqual(['Ankle pumps', 'Take your medicine']);
});

it('flags a held stage that has run out', async () => {
  const { clinic } = await movedTo(firstWeek, 9);

  await clinic.daysLater(7);

  expect(await clinic.nurse.dashboard()).toMatchObject([
    { stageName: 'First week', hasHoldRunOut: true },
  ]);
});

it('does not issue a one-off task again', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ stageDay: 0 });
  await patient.complete('Pack your bag');
  await clinic.nurse.moveStage(patient, gettingReady.id);

  await server.advance({ days: 3 });

  expect(await titlesToday(patient)).not.toContain('Pack your bag');
});

it('takes a tick that an offline phone made on the old plan', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const [tomorrow] = (await patient.plan()).days;
  await clinic.nurse.moveStage(patient, gettingStronger.id);
  await server.advance({ days: 1 });

  await patient.sync(await patient.taskRecord(tomorrow.tasks[0]));

  expect((await patient.task('Ankle pumps')).state).toBe('done');
});

it('begins the episode, for imports from a health store, with a move before the first stage', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ stageDay: -30 });

  await clinic.nurse.moveStage(patient, gettingStronger.id);

  expect((await patient.get('/profile')).body.spaces).toMatchObject([{ firstDate: '2027-03-01' }]);
});
