import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, oneTaskPathway } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { firstWeek, gettingReady, gettingStronger } from '#dev/testing/testPathway';

const server = serverForTests();

let clinic;
let patient;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: oneTaskPathway });
  patient = await clinic.patient();
});

async function sinceJoining(reader = clinic.nurse) {
  return (await reader.historyOf(patient)).slice(2);
}

async function publishStages(...stages) {
  await (await addAuthor(clinic)).editAndPublish({ stages });
}

const addAdmin = () => clinic.addStaff({ role: 'admin', name: 'Ada Reyes' });

it('begins with who enrolled the patient, and the stage in which they joined', async () => {
  expect(await clinic.nurse.historyOf(patient)).toMatchObject([
    { event: { kind: 'enrolled', startDate: '2027-03-01' }, actorName: 'Nora Lindqvist' },
    { event: { kind: 'joined', stage: firstWeek }, date: '2027-03-01' },
  ]);
});

describe('midnight', () => {
  it('adds nothing while the stage stays the same', async () => {
    await clinic.daysLater(6);

    expect(await sinceJoining()).toEqual([]);
  });

  it('records the stage that begins, in nobody’s name', async () => {
    await clinic.daysLater(7);

    expect(await sinceJoining()).toMatchObject([
      {
        event: { kind: 'stage_entered', stage: gettingStronger },
        date: '2027-03-08',
        actorName: null,
      },
    ]);
  });

  it('gives each stage its own date after an outage', async () => {
    patient = await clinic.patient({ stageDay: -1 });

    await server.setClock('2027-03-15T15:00:00Z');
    await clinic.signNurseIn();

    expect(await sinceJoining()).toMatchObject([
      { event: { stage: firstWeek }, date: '2027-03-03' },
      { event: { stage: gettingStronger }, date: '2027-03-10' },
    ]);
  });

  it('takes a held patient into no other stage', async () => {
    await clinic.nurse.moveStage(patient, firstWeek.id);

    await clinic.daysLater(8);

    expect(await sinceJoining()).toMatchObject([{ event: { kind: 'stage_moved' } }]);
  });

  it('records no stage for someone who has not joined', async () => {
    const invited = await clinic.invite();

    await clinic.daysLater(7);

    expect(await clinic.nurse.historyOf(invited)).toMatchObject([{ event: { kind: 'enrolled' } }]);
  });
});

describe('a publication', () => {
  it('that brings a stage forward has the patient enter it on the day of publishing', async () => {
    await clinic.daysLater(4);

    await publishStages(gettingReady, firstWeek, { ...gettingStronger, startDayOffset: 3 });

    expect(await sinceJoining()).toMatchObject([
      { event: { kind: 'stage_entered', stage: { name: 'Getting stronger' } }, date: '2027-03-05' },
    ]);
  });

  it('that renames the patient’s stage is recorded with both names', async () => {
    await publishStages(gettingReady, { ...firstWeek, name: 'Week one' }, gettingStronger);

    expect(await sinceJoining()).toMatchObject([
      { event: { kind: 'stage_renamed', formerName: 'First week', stage: { name: 'Week one' } } },
    ]);
  });

  it('that renames a stage behind the patient leaves their history as it was', async () => {
    await clinic.daysLater(7);
    const before = await clinic.nurse.historyOf(patient);

    await publishStages(gettingReady, { ...firstWeek, name: 'Week one' }, gettingStronger);

    expect(await clinic.nurse.historyOf(patient)).toEqual(before);
  });
});

describe('a move', () => {
  it('is recorded once, in the nurse’s name, however often it is sent', async () => {
    await clinic.nurse.moveStage(patient, gettingStronger.id);

    await clinic.nurse.moveStage(patient, gettingStronger.id);

    expect(await sinceJoining()).toMatchObject([
      { event: { kind: 'stage_moved', stage: gettingStronger }, actorName: 'Nora Lindqvist' },
    ]);
  });

  it('back to the schedule names the stage that it leads to', async () => {
    await clinic.nurse.moveStage(patient, gettingStronger.id);

    await clinic.nurse.moveStage(patient, null);

    expect((await sinceJoining()).at(-1).event).toEqual({
      kind: 'returned_to_schedule',
      stage: firstWeek,
    });
  });
});

it('records a new start date, and the stage that it puts the patient in', async () => {
  await clinic.nurse.changeStartDate(patient, '2027-03-05');

  expect(await sinceJoining()).toMatchObject([
    { event: { kind: 'start_date_changed', from: '2027-03-01', to: '2027-03-05' } },
    { event: { kind: 'stage_entered', stage: gettingReady }, date: '2027-03-01' },
  ]);
});

it('dates a pause and its end', async () => {
  await clinic.nurse.pause(patient);
  await clinic.daysLater(2);

  await clinic.nurse.resume(patient);

  expect(await sinceJoining()).toMatchObject([
    { event: { kind: 'paused', isForDeletion: false }, date: '2027-03-01' },
    { event: { kind: 'resumed' }, date: '2027-03-03' },
  ]);
});

it('records the pause of a deletion request, and who cancelled it', async () => {
  const admin = await addAdmin();
  const { body: request } = await patient.requestDeletion();

  await admin.delete(`/deletion-requests/${request.id}`);

  expect(await sinceJoining()).toMatchObject([
    { event: { kind: 'paused', isForDeletion: true }, actorName: 'Margaret Okafor' },
    { event: { kind: 'resumed' }, actorName: 'Ada Reyes' },
  ]);
});

describe('a hand-over', () => {
  it('names who made it and who took the patient', async () => {
    await clinic.nurse.reassign(patient, await clinic.addStaff({ name: 'Priya Shah' }));

    expect(await sinceJoining()).toMatchObject([
      { event: { kind: 'handed_over' }, actorName: 'Nora Lindqvist', assigneeName: 'Priya Shah' },
    ]);
  });

  it('is recorded when the patient’s nurse leaves', async () => {
    const admin = await addAdmin();

    await admin.post(`/staff/${clinic.nurse.id}/deactivation`, {});

    expect(await sinceJoining(admin)).toMatchObject([
      { event: { kind: 'handed_over' }, assigneeName: 'Ada Reyes' },
    ]);
  });

  it('loses the name of a nurse who has been purged', async () => {
    await addAdmin();
    const leaver = await clinic.addStaff({ name: 'Priya Shah' });
    await clinic.nurse.reassign(patient, leaver);
    await leaver.requestDeletion();

    await clinic.daysLater(29);

    expect((await sinceJoining()).slice(0, 2)).toMatchObject([
      { event: { kind: 'handed_over' }, actorName: 'Nora Lindqvist', assigneeName: null },
      { event: { kind: 'handed_over' }, actorName: null, assigneeName: 'Ada Reyes' },
    ]);
  });
});

it('ends with the discharge', async () => {
  await clinic.nurse.discharge(patient);

  await clinic.daysLater(8);

  expect(await sinceJoining()).toMatchObject([
    { event: { kind: 'discharged' }, date: '2027-03-01', actorName: 'Nora Lindqvist' },
  ]);
});
