import { describe, expect, it } from 'vitest';
import { removeCarer } from '../../../dev/people/circle';
import { answerQuestion, educationOf, libraryOf, markRecord } from '../../../dev/people/reading';
import { openClinic } from '../../../dev/testing/clinic';
import { serverForTests } from '../../../dev/testing/serverForTests';
import { gettingReady, testPathway } from '../../../dev/testing/testPathway';
import { addVideoPathway } from '../../../dev/testing/videoPathway';
import { VersionsRepository } from '../pathways/versions.repository';

const server = serverForTests();
const [firstDays, woundCare] = testPathway.contentItems;

const titlesOf = (items) => items.map(({ title }) => title);

async function withPatient(options = {}) {
  const clinic = await openClinic(server);
  return { clinic, nurse: clinic.nurse, patient: await clinic.patient(options) };
}

/** Marks "Your first days", and returns the server's answer. */
async function mark(member, kind, words = '') {
  const [result] = await member.sync(await markRecord(member, firstDays, kind, words));
  return result;
}

async function ask(patient, words = 'May I shower?') {
  return { id: (await mark(patient, 'question', words)).clientId };
}

async function asStaffSeeIt(nurse, patient) {
  return (await educationOf(nurse, patient)).find(({ id }) => id === firstDays.id);
}

async function publishWithoutContent({ pathwayId }) {
  const { app, database, clock } = server.running;
  const definition = { ...testPathway, contentItems: [] };
  await app.get(VersionsRepository).publish(database, pathwayId, definition, clock.now());
}

describe('the library', () => {
  it('still notes an opening after a discharge, so that the item stops being new', async () => {
    const { nurse, patient } = await withPatient();
    await nurse.discharge(patient);
    await server.advance({ minutes: 1 });

    await mark(patient, 'opened');

    expect(await libraryOf(patient)).toMatchObject([{ isRead: true }]);
  });

  it('takes no question after a discharge', async () => {
    const { nurse, patient } = await withPatient();
    await nurse.discharge(patient);
    await server.advance({ minutes: 1 });

    expect(await mark(patient, 'question')).toMatchObject({ code: 'episode_ended' });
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

  it('is closed to another patient', async () => {
    const { clinic, patient } = await withPatient();
    const stranger = await clinic.patient();

    const reply = await stranger.get('/library', { enrolmentId: patient.enrolmentId });

    expect(reply.status).toBe(404);
  });
});

describe('marks', () => {
  it('start as not opened', async () => {
    const { nurse, patient } = await withPatient();

    expect((await asStaffSeeIt(nurse, patient)).status).toBe('not_opened');
  });

  it.each(['opened', 'understood', 'question'])('show staff "%s"', async (status) => {
    const { nurse, patient } = await withPatient();

    await mark(patient, status);

    expect((await asStaffSeeIt(nurse, patient)).status).toBe(status);
  });

  it('are refused for an item that is not released', async () => {
    const { patient } = await withPatient();

    const [result] = await patient.sync(await markRecord(patient, woundCare, 'understood'));

    expect(result.code).toBe('content_not_released');
  });

  it('stay understood when the item is opened again', async () => {
    const { nurse, patient } = await withPatient();
    await mark(patient, 'understood');

    await mark(patient, 'opened');

    expect((await asStaffSeeIt(nurse, patient)).status).toBe('understood');
  });

  it('do not let a late "I understand" overrule a question asked after it', async () => {
    const { nurse, patient } = await withPatient();
    const earlier = await markRecord(patient, firstDays, 'understood');
    await server.advance({ minutes: 5 });
    await answerQuestion(nurse, patient, await ask(patient));

    await patient.sync(earlier);

    expect((await asStaffSeeIt(nurse, patient)).status).toBe('opened');
  });
});

describe('a carer', () => {
  it("has read marks of their own, which are not the patient's", async () => {
    const { clinic, nurse, patient } = await withPatient();
    const carer = await clinic.carer(patient);

    await mark(carer, 'opened');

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

    expect((await mark(carer, 'understood')).code).toBe('patients_own_word');
  });

  it("does not see the patient's questions", async () => {
    const { clinic, patient } = await withPatient();
    await ask(patient);

    expect(await libraryOf(await clinic.carer(patient))).toMatchObject([{ questions: [] }]);
  });
});

describe('a question', () => {
  const waitingPatients = (nurse) => nurse.dashboard({ tile: 'unanswered' });

  it('reaches staff once, with its words, however often it is sent', async () => {
    const { nurse, patient } = await withPatient();
    const record = await markRecord(patient, firstDays, 'question', 'May I shower?');

    await Promise.all([patient.sync(record), patient.sync(record)]);

    const { questions } = await asStaffSeeIt(nurse, patient);
    expect(questions).toMatchObject([{ words: 'May I shower?', answer: null }]);
  });

  it('still waits after the patient presses "I understand"', async () => {
    const { nurse, patient } = await withPatient();
    await ask(patient);

    await mark(patient, 'understood');

    expect(await waitingPatients(nurse)).toHaveLength(1);
  });

  it('still waits when another about the same item is answered', async () => {
    const { nurse, patient } = await withPatient();
    const first = await ask(patient);
    await ask(patient, 'And a bath?');

    await answerQuestion(nurse, patient, first);

    expect(await waitingPatients(nurse)).toHaveLength(1);
  });

  it('is still listed after its item has left the pathway', async () => {
    const { clinic, nurse, patient } = await withPatient({ stageDay: 5 });
    await publishWithoutContent(clinic);

    await ask(patient);

    expect(await educationOf(nurse, patient)).toMatchObject([
      { title: 'Your first days', isInLibrary: false },
    ]);
  });

  it('leaves the dashboard once answered, without counting as understood', async () => {
    const { nurse, patient } = await withPatient();

    await answerQuestion(nurse, patient, await ask(patient));

    expect(await waitingPatients(nurse)).toEqual([]);
    expect((await asStaffSeeIt(nurse, patient)).status).toBe('opened');
  });

  it('comes back to the patient as unread, with its answer', async () => {
    const { nurse, patient } = await withPatient();
    await mark(patient, 'opened');

    await answerQuestion(nurse, patient, await ask(patient), 'From day 3.');

    expect(await libraryOf(patient)).toMatchObject([
      { isRead: false, questions: [{ answer: { words: 'From day 3.', staffName: nurse.name } }] },
    ]);
  });

  it("keeps a colleague's answer when a second one arrives", async () => {
    const { nurse, patient } = await withPatient();
    const question = await ask(patient);
    await answerQuestion(nurse, patient, question, 'From day 3.');

    const reply = await answerQuestion(nurse, patient, question, 'Not yet.');

    expect(reply.body.code).toBe('already_answered');
  });

  it("cannot be answered by another provider's staff", async () => {
    const { patient } = await withPatient();
    const other = await openClinic(server);

    const reply = await answerQuestion(other.nurse, patient, await ask(patient));

    expect(reply.status).toBe(404);
  });
});

describe('a video', () => {
  async function withVideo(stageDay = 3) {
    const clinic = await openClinic(server);
    const patient = await clinic.patient({ pathwayId: await addVideoPathway(clinic), stageDay });
    const [{ file_name, bytes }] = await server.sql('select file_name, bytes from media');
    return { clinic, patient, bytes, path: `/videos/${file_name}` };
  }

  it('is served in the range that a player asks for', async () => {
    const { patient, path, bytes } = await withVideo();

    const reply = await patient.withHeaders({ range: 'bytes=4-7' }).get(path);

    expect(reply).toMatchObject({
      status: 206,
      body: 'ftyp',
      headers: { 'content-type': 'video/mp4', 'content-range': `bytes 4-7/${bytes}` },
    });
  });

  it('refuses a range beyond its end', async () => {
    const { patient, path, bytes } = await withVideo();

    const reply = await patient.withHeaders({ range: `bytes=${bytes}-` }).get(path);

    expect(reply.status).toBe(416);
  });

  it('may not be kept by a proxy', async () => {
    const { patient, path } = await withVideo();

    expect(await patient.get(path)).toMatchObject({
      status: 200,
      headers: { 'cache-control': 'no-store' },
    });
  });

  it('needs a sign-in', async () => {
    const { path } = await withVideo();

    expect((await server.visitor.get(path)).status).toBe(401);
  });

  it('is refused to a patient before its release', async () => {
    const { patient, path } = await withVideo(2);

    expect((await patient.get(path)).status).toBe(404);
  });

  it("is open to the provider's staff before its release", async () => {
    const { clinic, path } = await withVideo(2);

    expect((await clinic.nurse.get(path)).status).toBe(200);
  });

  it("is refused to another provider's staff", async () => {
    const { path } = await withVideo();
    const other = await openClinic(server);

    expect((await other.nurse.get(path)).status).toBe(404);
  });

  it('is open to a carer only until they are revoked', async () => {
    const { clinic, patient, path } = await withVideo();
    const carer = await clinic.carer(patient);
    const before = await carer.get(path);

    await removeCarer(patient, carer);

    expect([before.status, (await carer.get(path)).status]).toEqual([200, 404]);
  });
});
