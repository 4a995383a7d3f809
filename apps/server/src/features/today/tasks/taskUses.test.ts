import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { recordUse, taskUseRecord, usesOf } from '#dev/people/taskUses';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';
import { gettingStronger, taskTemplate, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const limits = { leastGapMinutes: 240, mostIn24Hours: 4 };
const painRelief = taskTemplate('Pain relief', {
  kind: 'medicine',
  instructions: 'One tablet.',
  frequency: 'as_needed',
  limits,
});
const fromToday = { templateId: painRelief.id, from: '2027-03-01', until: null };
// It is 10:00 at the clinic.
const AT_SIX = '2027-03-01T11:00:00.000Z';
const AT_NINE = '2027-03-01T14:00:00.000Z';

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: { ...testPathway, taskTemplates: [painRelief] } });
  patient = await clinic.patient();
});

const addCarer = () => clinic.carer(patient, { canCompleteTasks: true });
const unanswered = () => clinic.nurse.dashboard({ tile: 'unanswered' });
const undo = (use) => recordUse(patient, { id: use.id, isUndone: true });

describe('an as-needed task', () => {
  it('is on offer on each of its days, also in the plan for the week ahead', async () => {
    const days = [await patient.today(), ...(await patient.plan()).days];

    expect(days[0].asNeeded).toMatchObject([{ title: 'Pain relief', limits }]);
    expect(days.map((day) => day.asNeeded.length)).toEqual([1, 1, 1, 1, 1, 1, 1, 0]);
  });

  it('is never due, missed or part of adherence', async () => {
    await recordUse(patient);
    await clinic.daysLater(2);

    expect(await clinic.nurse.tasksOf(patient)).toEqual([]);
    expect((await patient.today()).adherencePct).toBeNull();
  });

  it('is not on offer during a pause', async () => {
    await clinic.nurse.pause(patient);

    expect((await patient.today()).asNeeded).toEqual([]);
  });

  it('is named in the preview of a stage move that stops it', async () => {
    const path = `/enrolments/${patient.enrolmentId}/stage/preview`;

    const { body } = await clinic.nurse.get(path, { stageId: gettingStronger.id });

    expect(body.stops).toContainEqual(expect.objectContaining({ title: 'Pain relief' }));
  });

  it('is not on offer once staff have stopped it', async () => {
    await clinic.nurse.decide(patient, { action: 'stop_task', ...fromToday });

    expect((await patient.today()).asNeeded).toEqual([]);
  });
});

describe('a use', () => {
  it('is seen by the whole circle, with its time and author', async () => {
    const [carer, follower] = [await addCarer(), await clinic.carer(patient)];

    const { id } = await recordUse(carer, { usedAt: AT_NINE });

    for (const member of [patient, follower]) {
      const [use] = (await member.today()).uses;
      expect(use).toMatchObject({ id, author: { id: carer.id } });
      expect(Date.parse(use.usedAt)).toBe(Date.parse(AT_NINE));
    }
  });

  it('is refused from a carer who only follows', async () => {
    const follower = await clinic.carer(patient);

    expect(await follower.sync(await taskUseRecord(follower))).toMatchObject([
      { status: 'refused' },
    ]);
  });

  it('is refused for a task that the plan never had', async () => {
    const record = await taskUseRecord(patient, { templateId: randomUUID() });

    expect(await patient.sync(record)).toMatchObject([{ code: 'task_not_in_plan' }]);
  });

  it('stays undone when the undo arrives before it', async () => {
    const use = await taskUseRecord(patient);

    await undo(use);
    await patient.sync(use);

    expect((await patient.today()).uses).toEqual([]);
  });

  it('is dated by the server’s clock when the phone’s is a day slow', async () => {
    const sentAt = '2027-02-28T15:00:00Z';
    const record = await taskUseRecord(patient, {
      changedAt: sentAt,
      usedAt: '2027-02-28T14:00:00Z',
    });

    await patient.post('/sync', { sentAt, records: [record] });

    const [{ usedAt }] = (await patient.today()).uses;
    expect(new Date(usedAt).toISOString()).toMatch(/^2027-03-01T14:00/);
  });

  it('keeps the dose that the phone showed, though staff have since changed and stopped it', async () => {
    const use = await taskUseRecord(patient);
    await clinic.nurse.decide(patient, { action: 'amend_task', ...fromToday, instructions: 'Two' });
    await clinic.nurse.decide(patient, { action: 'stop_task', ...fromToday });

    await patient.sync(use);

    expect(await usesOf(clinic.nurse, patient)).toMatchObject([
      { date: '2027-03-01', task: { instructions: 'One tablet.' } },
    ]);
  });

  it('within the limits waits for nobody', async () => {
    await recordUse(patient, { usedAt: AT_SIX });
    await recordUse(patient);

    expect(await unanswered()).toEqual([]);
  });
});

describe('a use that is too soon', () => {
  async function tooSoon(author = patient) {
    await recordUse(patient, { usedAt: AT_NINE });
    return recordUse(author);
  }

  it('waits for staff among the notes', async () => {
    const { id } = await tooSoon();

    expect(await unanswered()).toHaveLength(1);
    expect(await clinic.nurse.notesOf(patient)).toMatchObject([
      { id, taskTitle: 'Pain relief', isUseTooSoon: true, needsAnswer: true },
    ]);
  });

  it('is the later of two phones’ uses, also when that one arrives first', async () => {
    const later = await recordUse(await addCarer());
    await recordUse(patient, { usedAt: AT_NINE });

    expect(await clinic.nurse.notesOf(patient)).toMatchObject([{ id: later.id }]);
  });

  it('stops waiting when the use before it is undone', async () => {
    const earlier = await recordUse(patient, { usedAt: AT_NINE });
    await recordUse(patient);

    await undo(earlier);

    expect(await unanswered()).toEqual([]);
  });

  it('stops waiting when it is undone', async () => {
    await undo(await tooSoon());

    expect(await unanswered()).toEqual([]);
  });

  it('stops waiting once it is marked as seen', async () => {
    await clinic.nurse.markSeen(patient, await tooSoon());

    expect(await unanswered()).toEqual([]);
    expect(await clinic.nurse.notesOf(patient)).toMatchObject([{ seenByName: 'Nora Lindqvist' }]);
  });

  it('can be answered', async () => {
    const { id } = await tooSoon(await addCarer());

    await clinic.nurse.post(`/enrolments/${patient.enrolmentId}/task-notes/${id}/answer`, {
      clientId: randomUUID(),
      body: 'Please call us about the pain.',
    });

    expect(await unanswered()).toEqual([]);
  });

  it('is marked in the PDF', async () => {
    await tooSoon();

    const text = pagesOf(await summaryOf(clinic.nurse, patient)).join(' ');

    expect(text).toMatch(/9:00\sAM, 10:00\sAM \(too soon\)/);
  });

  it('is marked in the FHIR export', async () => {
    await tooSoon();

    const { entry } = await fhirBundleOf(clinic.nurse, patient);

    const tasks = entry.filter(({ resource }) => resource.resourceType === 'Task');
    expect(tasks.map(({ resource }) => resource.businessStatus.text)).toEqual([
      'as needed',
      'as needed, too soon',
    ]);
  });
});
