import { beforeEach, expect, it } from 'vitest';
import { feedOf, sendReply, updateRequest } from '#dev/people/correspondence';
import { redeem } from '#dev/people/invitee';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { firstWeek } from '#dev/testing/testPathway';

const server = serverForTests();
let clinic, newPatient, laterPatient;

beforeEach(async () => {
  clinic = await openClinic(server);
  newPatient = await clinic.patient({ stageDay: 2 });
  laterPatient = await clinic.patient({ stageDay: 10 });
});

const toBoth = (fields = {}) => ({ ...updateRequest(), filter: {}, patients: 2, ...fields });
const broadcast = (request) => clinic.nurse.post('/broadcasts', request);
const updateCount = async (patient) => (await feedOf(patient, patient)).length;

it('reaches the filtered list and nobody else', async () => {
  await broadcast(toBoth({ filter: { stageId: firstWeek.id }, patients: 1 }));

  expect([await updateCount(newPatient), await updateCount(laterPatient)]).toEqual([1, 0]);
});

it('never reaches another provider’s patients', async () => {
  const stranger = await (await openClinic(server)).patient();

  await broadcast(toBoth());

  expect([await updateCount(newPatient), await updateCount(stranger)]).toEqual([1, 0]);
});

it('leaves out a discharged patient whom the list shows', async () => {
  await clinic.nurse.discharge(laterPatient);

  const { body } = await clinic.nurse.get('/broadcasts/reach', { search: 'Margaret' });

  expect(body).toEqual({ patients: 1, notJoined: 0 });
});

it('says how many of the list have not joined', async () => {
  await clinic.invite();

  const { body } = await clinic.nurse.get('/broadcasts/reach');

  expect(body).toEqual({ patients: 3, notJoined: 1 });
});

it('says how many cannot read what was sent', async () => {
  await clinic.invite();

  const { body } = await broadcast(toBoth({ patients: 3 }));

  expect(body).toEqual({ patients: 3, notJoined: 1 });
});

it('is there for a patient who joins afterwards', async () => {
  const invitation = await clinic.invite();
  await broadcast(toBoth({ patients: 3 }));

  const latecomer = await (await redeem(server.url, invitation)).consent();

  expect(await updateCount(latecomer)).toBe(1);
});

it('keeps one patient’s reply from the others', async () => {
  await broadcast(toBoth());
  const [update] = await feedOf(newPatient, newPatient);

  await sendReply(newPatient, update);

  expect(await feedOf(laterPatient, laterPatient)).toMatchObject([{ replies: [] }]);
});

it('tells each patient once when the request arrives three times at once', async () => {
  const request = toBoth();

  await Promise.all([broadcast(request), broadcast(request), broadcast(request)]);

  expect(await updateCount(newPatient)).toBe(1);
  expect(await server.messagesTo(newPatient.id)).toHaveLength(1);
});

it('does not reach a patient who joined the list before a repeat', async () => {
  const request = toBoth();
  await broadcast(request);
  const newcomer = await clinic.patient();

  const repeat = await broadcast({ ...request, patients: 3 });

  expect(repeat.body).toEqual({ patients: 2, notJoined: 0 });
  expect(await updateCount(newcomer)).toBe(0);
});

it('logs one change in each patient’s record, however often it is repeated', async () => {
  const request = toBoth();

  await Promise.all([broadcast(request), broadcast(request)]);

  const logged = await server.sql(
    "select enrolment_id as id from audit_log where subject = 'updates' and action = 'change'"
  );
  expect(logged.map(({ id }) => id).sort()).toEqual(
    [newPatient.enrolmentId, laterPatient.enrolmentId].sort()
  );
});

it('sends nothing when the list has grown since the sender confirmed it', async () => {
  const reply = await broadcast(toBoth({ patients: 1 }));

  expect(reply.body.code).toBe('list_changed');
  expect(await updateCount(newPatient)).toBe(0);
});

it('refuses more than 10,000 patients', async () => {
  const reply = await broadcast(toBoth({ patients: 10_001 }));

  expect(reply.body.code).toBe('list_too_long');
});
