import { beforeEach, describe, expect, it } from 'vitest';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { openClinic } from '#dev/testing/clinic';
import { aspirinAt, march, pathwayOf, timesAt } from '#dev/testing/doses';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const aspirin = aspirinAt('08:00', '16:00');

let clinic;
let patient;
let morning;
let afternoon;
beforeEach(async () => {
  await server.setClock(march(1, '07:30'));
  clinic = await openClinic(server, { pathway: pathwayOf(aspirin) });
  patient = await clinic.patient();
  [morning, afternoon] = (await patient.today()).tasks;
  await server.travelTo(march(1, '08:05'));
  await patient.sync(await patient.taskRecord(morning));
});

const instantOf = (text) => new Date(text).toISOString();
const skip = async (task, note) =>
  patient.sync(await patient.taskRecord(task, { state: 'skipped', note }));

function amend(fields) {
  const change = { action: 'amend_task', templateId: aspirin.id, from: '2027-03-01', until: null };
  return clinic.nurse.decide(patient, { ...change, ...fields });
}

it('keeps a dose ticked when staff move its time, and moves the other', async () => {
  await server.travelTo(march(1, '15:00'));

  await amend({ times: timesAt('09:00', '17:50') });

  const { tasks } = await patient.today();
  expect(tasks.map(({ state, dueAt }) => [state, instantOf(dueAt)])).toEqual([
    ['done', march(1, '08:00')],
    ['due', march(1, '17:50')],
  ]);
});

it('saves a tick that is hours early', async () => {
  const results = await patient.sync(await patient.taskRecord(afternoon));

  expect(results).toMatchObject([{ status: 'saved' }]);
});

it('tells staff which time a note is about', async () => {
  await skip(afternoon, 'I ran out');

  const [note] = await clinic.nurse.notesOf(patient);

  expect(instantOf(note.dueAt)).toBe(march(1, '16:00'));
});

it('charts one of two doses as half of the day', async () => {
  const { body } = await patient.get('/progress', { enrolmentId: patient.enrolmentId });

  expect(body.completion).toMatchObject([{ date: '2027-03-01', mean: 50 }]);
});

describe('the summary', () => {
  async function summaryText() {
    return pagesOf(await summaryOf(clinic.nurse, patient))
      .join(' ')
      .replace(/\s+/g, ' ');
  }

  it('counts each time, and names them', async () => {
    await skip(afternoon, 'I ran out');

    expect(await summaryText()).toContain(
      'Mar 1, 2027 1 1 0 50% Aspirin Every day at 8:00 AM and 4:00 PM'
    );
  });

  it('gives a dose that staff changed a row of its own', async () => {
    await amend({ instructions: 'Two tablets.' });
    await skip((await patient.today()).tasks[1], 'I ran out');

    expect(await summaryText()).toMatch(
      /1 0 0 100% Aspirin [^.]+ One tablet\..* 0 1 0 0% Aspirin [^.]+ Two tablets\./
    );
  });

  it('prints a note with the time that it is about', async () => {
    await skip(afternoon, 'I ran out');

    expect(await summaryText()).toMatch(/Aspirin Due Mar 1, 2027, 4:00 PM .* I ran out/);
  });
});

describe('the FHIR export', () => {
  async function exported(resourceType) {
    const { entry } = await fhirBundleOf(clinic.nurse, patient);
    return entry.map(({ resource }) => resource).filter((one) => one.resourceType === resourceType);
  }

  it('has a Task for each time, due at that time', async () => {
    const tasks = await exported('Task');

    expect(new Set(tasks.map(({ id }) => id)).size).toBe(2);
    expect(tasks.map(({ restriction }) => instantOf(restriction.period.start))).toEqual([
      march(1, '08:00'),
      march(1, '16:00'),
    ]);
  });

  it('says that it is a medicine, and when it was ticked', async () => {
    const [task] = await exported('Task');

    expect(task.input).toMatchObject([{ valueCode: 'medicine' }]);
    expect(instantOf(task.executionPeriod.end)).toContain('2027-03-01T13:05');
  });

  it('points a note at the Task of its own time', async () => {
    await skip(afternoon, 'I ran out');

    const [[, task], [note]] = [await exported('Task'), await exported('Communication')];

    expect(note.about).toEqual([{ reference: `Task/${task.id}` }]);
  });
});
