import { describe, expect, it } from 'vitest';
import { planOf, tailoredPatientsOf } from '#dev/people/tailoring';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, ice } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  extraTablet,
  tabletChange,
  tabletPathway,
  timesAt,
  TODAY,
  waterTablet,
} from '#dev/testing/tailoring';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();

const ownTimes = tabletChange('amend_task', { times: timesAt('12:00', '21:00') });
const onceADay = { instructions: 'Two tablets.', times: timesAt('11:00') };
const tabletWith = (fields) => ({ taskTemplates: [{ ...waterTablet, ...fields }] });

async function tailoredBy(decision) {
  const clinic = await openClinic(server, { pathway: tabletPathway });
  const patient = await clinic.patient();
  await clinic.nurse.decide(patient, decision);
  const undo = async () => {
    const [{ id: changeId }] = await clinic.nurse.changesOf(patient);
    await clinic.nurse.decide(patient, { action: 'undo', changeId });
  };
  const doses = async () =>
    (await patient.today()).tasks.map(({ dueAt, instructions }) => [
      new Date(dueAt).toLocaleTimeString('sv', {
        timeZone: 'America/New_York',
        timeStyle: 'short',
      }),
      instructions,
    ]);
  return { clinic, patient, author: await addAuthor(clinic), undo, doses };
}

describe('a publish', () => {
  const keptDoses = [
    ['12:00', 'One tablet.'],
    ['21:00', 'One tablet.'],
  ];

  it('leaves a patient’s own task in place', async () => {
    const { patient, author } = await tailoredBy(extraTablet());

    await author.editAndPublish({ taskTemplates: [ice] });

    expect(titlesOf((await patient.today()).tasks)).toEqual(['Ice your knee', 'Extra tablet']);
  });

  it('leaves a stopped task stopped', async () => {
    const { author, doses } = await tailoredBy(tabletChange('stop_task'));

    await author.editAndPublish(tabletWith(onceADay));

    expect(await doses()).toEqual([]);
  });

  it('brings new instructions to a patient with their own times', async () => {
    const { author, doses } = await tailoredBy(ownTimes);

    await author.editAndPublish(tabletWith({ instructions: 'One tablet, with water.' }));

    expect(await doses()).toEqual([
      ['12:00', 'One tablet, with water.'],
      ['21:00', 'One tablet, with water.'],
    ]);
  });

  it('never gives a dose meant for once a day at a patient’s own two times', async () => {
    const { author, doses } = await tailoredBy(ownTimes);

    await author.editAndPublish(tabletWith(onceADay));

    expect(await doses()).toEqual(keptDoses);
  });

  it('never asks for a patient’s own dose more often than before', async () => {
    const { author, doses } = await tailoredBy(
      tabletChange('amend_task', { instructions: 'Three tablets.' })
    );

    await author.editAndPublish(tabletWith({ times: timesAt('11:00', '15:00', '20:00') }));

    expect(await doses()).toEqual([
      ['11:00', 'Three tablets.'],
      ['20:00', 'Three tablets.'],
    ]);
  });

  it.each([
    { frequency: 'chosen_days', daysOfWeek: [5] },
    { frequency: 'as_needed', times: undefined },
  ])('keeps a patient with their own times off the frequency $frequency', async (fields) => {
    const { author, doses } = await tailoredBy(ownTimes);

    await author.editAndPublish(tabletWith({ ...fields, instructions: 'Seven tablets.' }));

    expect(await doses()).toEqual(keptDoses);
  });

  it('tells staff that a patient is kept on the old timing', async () => {
    const { clinic, patient, author } = await tailoredBy(ownTimes);

    await author.editAndPublish(tabletWith(onceADay));

    expect((await planOf(clinic.nurse, patient)).tasks[0].keepsOldRegimen).toBe(true);
  });

  it('reaches the patient once the change is taken back', async () => {
    const { author, undo, doses } = await tailoredBy(ownTimes);
    await author.editAndPublish(tabletWith(onceADay));

    await undo();

    expect(await doses()).toEqual([['11:00', 'Two tablets.']]);
  });

  it('reaches the patient once the change is over', async () => {
    const { clinic, author, doses } = await tailoredBy({ ...ownTimes, until: TODAY });
    await author.editAndPublish(tabletWith(onceADay));

    await clinic.daysLater(1);

    expect(await doses()).toEqual([['11:00', 'Two tablets.']]);
  });
});

describe('the publish review', () => {
  it.each([
    ['altered', tabletWith({ instructions: 'With water.' })],
    ['kept', tabletWith(onceADay)],
    ['removed', { taskTemplates: [ice] }],
  ])('names a patient whose changed task would be %s', async (effect, edit) => {
    const { author } = await tailoredBy(ownTimes);

    await author.edit(edit);

    expect(await tailoredPatientsOf(author)).toMatchObject({
      total: 1,
      patients: [{ name: 'Margaret Okafor', tasks: [{ title: 'Water tablet', effect }] }],
    });
  });

  it('names nobody for an edit to another task', async () => {
    const { author } = await tailoredBy(ownTimes);

    await author.edit({ taskTemplates: [waterTablet, ice] });

    expect(await tailoredPatientsOf(author)).toEqual({ total: 0, patients: [] });
  });

  it.each([
    ['was taken back', ({ undo }) => undo()],
    ['is over', ({ clinic }) => clinic.daysLater(1)],
    ['belongs to a discharged patient', ({ clinic, patient }) => clinic.nurse.discharge(patient)],
  ])('leaves out a change that %s', async (_case, end) => {
    const ward = await tailoredBy({ ...ownTimes, until: TODAY });
    await end(ward);
    const author = await addAuthor(ward.clinic);

    await author.edit(tabletWith(onceADay));

    expect((await tailoredPatientsOf(author)).total).toBe(0);
  });

  it('names fifty patients, and counts them all', async () => {
    const { clinic, author } = await tailoredBy(ownTimes);
    for (let added = 0; added < 50; added++) {
      await clinic.nurse.decide(await clinic.patient({ name: `Patient ${added}` }), ownTimes);
    }
    await author.edit(tabletWith(onceADay));

    const { total, patients } = await tailoredPatientsOf(author);

    expect([total, patients.length]).toEqual([51, 50]);
  });

  it('logs that the administrator saw each name', async () => {
    const { patient, author } = await tailoredBy(ownTimes);
    await author.edit(tabletWith(onceADay));

    await tailoredPatientsOf(author);

    const logged = await server.sql(
      `select from audit_log where enrolment_id = $1 and subject = 'worklist'`,
      [patient.enrolmentId]
    );
    expect(logged).toHaveLength(1);
  });
});

it('refuses a dose that was written before a publish changed how often it is taken', async () => {
  const clinic = await openClinic(server, { pathway: tabletPathway });
  const patient = await clinic.patient();
  const seen = await planOf(clinic.nurse, patient);
  const author = await addAuthor(clinic);
  await author.editAndPublish(tabletWith({ times: timesAt('11:00', '15:00', '19:00', '23:00') }));

  const { body } = await clinic.nurse.post(`/enrolments/${patient.enrolmentId}/plan/changes`, {
    seenRevision: seen.revision,
    seenVersionId: seen.versionId,
    decision: tabletChange('amend_task', { instructions: 'Two tablets.' }),
  });

  expect(body.code).toBe('plan_changed_meanwhile');
});

it('never gives a dose that was written for twice a day at four times', async () => {
  const { clinic, patient } = await tailoredBy(
    tabletChange('amend_task', { instructions: 'Two tablets.', from: '2027-03-02' })
  );
  const author = await addAuthor(clinic);
  await author.editAndPublish(tabletWith({ times: timesAt('11:00', '15:00', '19:00', '23:00') }));
  const times = timesAt('12:00', '16:00', '20:00', '23:30');
  await clinic.nurse.decide(patient, tabletChange('amend_task', { times }));

  await clinic.daysLater(1);

  const { tasks } = await patient.today();
  expect(tasks.map(({ instructions }) => instructions)).toEqual(Array(4).fill('One tablet.'));
});
