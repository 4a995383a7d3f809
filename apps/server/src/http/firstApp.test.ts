import { APP_VERSION_HEADER, OLDEST_APP_VERSION } from '@mendalong/shared/contracts/appVersion';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { openClinic } from '#dev/testing/clinic';
import { aspirinAt, timesAt } from '#dev/testing/doses';
import { serverForTests } from '#dev/testing/serverForTests';
import { taskTemplate, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();
const NEWER_KINDS = /temperature|oxygen/;
const version = { [APP_VERSION_HEADER]: OLDEST_APP_VERSION };

it.each([
  ['leaves out', 'no version', {}, false],
  ['lists', 'its version', version, true],
])(
  '%s the newer limits of a patient for an app that sends %s',
  async (_does, _sent, headers, isListed) => {
    const clinic = await openClinic(server);
    const { enrolmentId } = await clinic.patient();

    const { body } = await clinic.nurse
      .withHeaders(headers)
      .get(`/enrolments/${enrolmentId}/thresholds`);

    expect(body.some(({ rule }) => rule.watch.field === 'oxygen')).toBe(isListed);
  }
);

it('names no newer kind of reading in a new draft, for an app that sends no version', async () => {
  const clinic = await openClinic(server);
  const author = await PathwayAuthor.create(await clinic.addStaff({ role: 'admin' }));

  expect(JSON.stringify(await author.draft())).not.toMatch(NEWER_KINDS);
});

it('lists no key measure among a draft’s changes, for an app that sends no version', async () => {
  const clinic = await openClinic(server);
  const author = await PathwayAuthor.create(await clinic.addStaff({ role: 'admin' }));

  await author.edit({ keyMeasures: [{ id: randomUUID(), kind: 'reading', type: 'weight' }] });

  expect((await author.draft()).changes.map(({ kind }) => kind)).not.toContain('keyMeasure');
});

describe.each([
  ['no version', {}, 'enrolment'],
  ['its version', version, 'contacts'],
])('a view of contact notes, for an app that sends %s', (_sent, headers, subject) => {
  async function viewNotes() {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await clinic.nurse.contactNotesOf(patient);
    return { clinic, patient };
  }

  it(`is shown to the patient as ${subject}`, async () => {
    const { patient } = await viewNotes();

    const { body } = await patient.withHeaders(headers).get('/account/viewers');

    expect(body.items).toMatchObject([{ subjects: [subject] }]);
  });

  it(`is in the audit log as ${subject}`, async () => {
    const { clinic, patient } = await viewNotes();
    const admin = await clinic.addStaff({ role: 'admin' });

    const { body } = await admin.withHeaders(headers).get(`/audit/patients/${patient.id}`);

    expect(body.items).toContainEqual(expect.objectContaining({ action: 'read', subject }));
  });
});

describe('a draft that is saved with no version', () => {
  const aspirin = aspirinAt('08:00', '20:00');
  const bareAspirin = taskTemplate('Aspirin', { id: aspirin.id });

  async function saveOver(storedTask, sentTask) {
    const clinic = await openClinic(server);
    const author = await PathwayAuthor.create(await clinic.addStaff({ role: 'admin' }));
    const draft = await author.edit({ ...testPathway, taskTemplates: [storedTask] });
    const definition = { ...draft.definition, taskTemplates: [sentTask] };
    const reply = await author.admin.put(`${author.path}/draft`, { ...draft, definition });
    return { reply, tasks: (await author.draft()).definition.taskTemplates };
  }

  it('is refused where a medicine would lose its times', async () => {
    const { reply, tasks } = await saveOver(aspirin, bareAspirin);

    expect([reply.body.code, tasks]).toEqual(['draft_needs_newer_app', [aspirin]]);
  });

  it('is saved where the pathway uses nothing new', async () => {
    const { tasks } = await saveOver(bareAspirin, { ...bareAspirin, dayTo: 9 });

    expect(tasks[0].dayTo).toBe(9);
  });

  it('is saved where the caller sends the newer fields back', async () => {
    const { tasks } = await saveOver(aspirin, { ...aspirin, times: timesAt('09:00') });

    expect(tasks[0].times).toEqual(timesAt('09:00'));
  });
});
