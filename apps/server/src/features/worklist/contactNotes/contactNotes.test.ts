import { PAGE_SIZE } from '@mendalong/shared/contracts/paging';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

// It is 10:00 on 1 March at the clinic, which is five hours behind Greenwich.
let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

async function summary() {
  const { body } = await nurse.get(`/enrolments/${patient.enrolmentId}/contact-notes/summary`);
  return body;
}

async function noteWith(followUp) {
  await nurse.noteContact(patient, { followUp });
  return (await summary()).latest;
}

describe('Contact notes', () => {
  it('say how it went and who wrote them, the newest first', async () => {
    await nurse.noteContact(patient, { outcome: 'left_message' });
    await nurse.noteContact(patient, { outcome: 'spoke', words: 'Walking well.' });

    expect(await nurse.contactNotesOf(patient)).toMatchObject([
      { outcome: 'spoke', words: 'Walking well.', authorName: nurse.name, followUp: null },
      { outcome: 'left_message', words: '' },
    ]);
  });

  it('can be written before the patient has joined', async () => {
    const invited = await clinic.invite({ name: 'Ada Byron' });

    await nurse.noteContact(invited);

    expect(await nurse.contactNotesOf(invited)).toHaveLength(1);
  });

  it.each([
    ['a discharge', () => nurse.discharge(patient)],
    ['a request for deletion', () => patient.requestDeletion()],
  ])('can be written after %s', async (_ending, end) => {
    await end();

    await nurse.noteContact(patient);

    expect(await nurse.contactNotesOf(patient)).toHaveLength(1);
  });

  it('are stored once when sent again, even after the time to follow up', async () => {
    const note = { id: randomUUID(), followUp: { date: '2027-03-01', time: '10:30' } };
    await nurse.noteContact(patient, note);
    await server.advance({ minutes: 60 });

    const reply = await nurse.noteContact(patient, note);

    expect(reply.status).toBe(204);
    expect(await nurse.contactNotesOf(patient)).toHaveLength(1);
  });

  it.each(['spoke', 'no_answer', 'left_message'])('close no alert: %s', async (outcome) => {
    await patient.answer('Pain check', pain(9));

    await nurse.noteContact(patient, { outcome });

    expect(await nurse.alertsOf(patient)).toMatchObject([{ state: 'open' }]);
  });

  it('refresh a colleague’s open app', async () => {
    const phone = await LiveClient.connect(await clinic.addStaff({ name: 'Priya Raman' }));

    await nurse.noteContact(patient);

    expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
  });
});

describe('Contact note with a follow-up', () => {
  it.each([
    ['in_two_hours', '2027-03-01', '12:00', '2027-03-01T17:00'],
    ['tomorrow_morning', '2027-03-02', '09:00', '2027-03-02T14:00'],
    [{ date: '2027-03-15', time: '22:30' }, '2027-03-15', '22:30', '2027-03-16T02:30'],
  ])('is due by the clinic’s clock: %j', async (asked, date, time, inGreenwich) => {
    const { followUp } = await noteWith(asked);

    expect(followUp).toMatchObject({ date, time, doneAt: null });
    expect(new Date(followUp.dueAt).toISOString()).toContain(inGreenwich);
  });

  it('is refused for a time that has passed', async () => {
    const followUp = { date: '2027-03-01', time: '09:59' };

    const { body } = await nurse.noteContact(patient, { followUp });

    expect(body.fields).toMatchObject([
      { path: 'followUp', reason: 'That time has passed at the clinic. Choose a later one.' },
    ]);
  });

  it('stays in the summary under a page of later notes', async () => {
    const { id } = await noteWith('in_two_hours');

    for (let count = 0; count < PAGE_SIZE; count++) await nurse.noteContact(patient);

    expect((await summary()).toFollowUp).toMatchObject([{ id }]);
  });

  it('is completed only by a later note that names it', async () => {
    const named = await noteWith('in_two_hours');
    const other = await noteWith('tomorrow_morning');

    await nurse.noteContact(patient, { outcome: 'spoke', followsUp: [named.id] });

    expect((await summary()).toFollowUp).toMatchObject([{ id: other.id }]);
  });

  it('is not completed by a note on another patient', async () => {
    const { id } = await noteWith('in_two_hours');

    await nurse.noteContact(await clinic.invite({ name: 'Ada Byron' }), { followsUp: [id] });

    expect((await summary()).toFollowUp).toHaveLength(1);
  });

  it('keeps the name of the first who marked it as done', async () => {
    const note = await noteWith('in_two_hours');
    const colleague = await clinic.addStaff({ name: 'Priya Raman' });
    await colleague.markFollowedUp(patient, note);

    const reply = await nurse.markFollowedUp(patient, note);

    expect(reply.status).toBe(204);
    expect(await summary()).toMatchObject({
      latest: { followUp: { doneByName: 'Priya Raman' } },
      toFollowUp: [],
    });
  });

  it('is the only kind that can be marked as done', async () => {
    const reply = await nurse.markFollowedUp(patient, await noteWith(undefined));

    expect(reply.status).toBe(404);
  });
});
