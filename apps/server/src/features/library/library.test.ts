import { describe, expect, it } from 'vitest';
import { answerQuestion, educationOf, libraryOf, markRecord, sendMark } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { gettingReady, testPathway } from '#dev/testing/testPathway';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();
const [firstDays, woundCare] = testPathway.contentItems;

async function withPatient() {
  const clinic = await openClinic(server);
  return { clinic, nurse: clinic.nurse, patient: await clinic.patient() };
}

async function asStaffSeeIt(nurse, patient) {
  return (await educationOf(nurse, patient)).find(({ id }) => id === firstDays.id);
}

describe('the library', () => {
  it('still notes an opening after a discharge, so that the item stops being new', async () => {
    const { nurse, patient } = await withPatient();
    await nurse.discharge(patient);
    await server.advance({ minutes: 1 });

    await sendMark(patient, firstDays, 'opened');

    expect(await libraryOf(patient)).toMatchObject([{ isRead: true }]);
  });

  it('takes no question after a discharge', async () => {
    const { nurse, patient } = await withPatient();
    await nurse.discharge(patient);
    await server.advance({ minutes: 1 });

    expect(await sendMark(patient, firstDays, 'question')).toMatchObject({ code: 'episode_ended' });
  });

  it('keeps what was released when the patient is moved back a stage', async () => {
    const { nurse, patient } = await withPatient();

    await nurse.moveStage(patient, gettingReady.id);

    expect(titlesOf(await libraryOf(patient))).toEqual(['Your first days']);
  });

  it('hides what was withdrawn with a postponed operation', async () => {
    const { nurse, patient } = await withPatient();

    await nurse.changeStartDate(patient, '2027-03-20');

    expect(await libraryOf(patient)).toEqual([]);
  });
});

describe('marks', () => {
  it('start as not opened', async () => {
    const { nurse, patient } = await withPatient();

    expect((await asStaffSeeIt(nurse, patient)).status).toBe('not_opened');
  });

  it.each(['opened', 'understood', 'question'])('show staff "%s"', async (status) => {
    const { nurse, patient } = await withPatient();

    await sendMark(patient, firstDays, status);

    expect((await asStaffSeeIt(nurse, patient)).status).toBe(status);
  });

  it('are refused for an item that is not released', async () => {
    const { patient } = await withPatient();

    const result = await sendMark(patient, woundCare, 'understood');

    expect(result.code).toBe('content_not_released');
  });

  it('stay understood when the item is opened again', async () => {
    const { nurse, patient } = await withPatient();
    await sendMark(patient, firstDays, 'understood');

    await sendMark(patient, firstDays, 'opened');

    expect((await asStaffSeeIt(nurse, patient)).status).toBe('understood');
  });

  it('do not let a late "I understand" overrule a question asked after it', async () => {
    const { nurse, patient } = await withPatient();
    const earlier = await markRecord(patient, firstDays, 'understood');
    await server.advance({ minutes: 5 });
    const question = await sendMark(patient, firstDays, 'question');
    await answerQuestion(nurse, patient, { id: question.clientId });

    await patient.sync(earlier);

    expect((await asStaffSeeIt(nurse, patient)).status).toBe('opened');
  });
});

describe('a carer', () => {
  it("has read marks of their own, which are not the patient's", async () => {
    const { clinic, nurse, patient } = await withPatient();
    const carer = await clinic.carer(patient);

    await sendMark(carer, firstDays, 'opened');

    expect(await libraryOf(carer)).toMatchObject([{ isRead: true }]);
    expect(await libraryOf(patient)).toMatchObject([{ isRead: false }]);
    expect(await asStaffSeeIt(nurse, patient)).toMatchObject({
      status: 'not_opened',
      openedByCarers: [carer.name],
    });
  });

  it('cannot understand for the patient, even with task permission', async () => {
    const { clinic, patient } = await withPatient();
    const carer = await clinic.carer(patient, { canCompleteTasks: true });

    expect((await sendMark(carer, firstDays, 'understood')).code).toBe('patients_own_word');
  });

  it("does not see the patient's questions", async () => {
    const { clinic, patient } = await withPatient();
    await sendMark(patient, firstDays, 'question');

    expect(await libraryOf(await clinic.carer(patient))).toMatchObject([{ questions: [] }]);
  });
});
