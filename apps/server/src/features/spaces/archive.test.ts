import { beforeEach, expect, it } from 'vitest';
import { acceptAsCarer } from '#dev/people/circle';
import { signIn } from '#dev/people/client';
import { Member } from '#dev/people/member';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
let patient, husband;

async function signInAgain({ email, enrolmentId }) {
  return new Member(server.url, await signIn(server.url, email, PASSWORD), enrolmentId);
}

// Her carer is a patient too, so that the role of his account keeps him from no route.
beforeEach(async () => {
  const clinic = await openClinic(server);
  const margaret = await clinic.patient();
  const walter = await acceptAsCarer(
    await clinic.patient({ name: 'Walter Okafor' }),
    await clinic.carerInvite(margaret)
  );
  await clinic.nurse.discharge(margaret);
  await server.advance({ days: 90 });
  patient = await signInAgain(margaret);
  husband = await signInAgain(walter);
});

async function statusesFor(reader, routes) {
  const replies = await Promise.all(
    routes.map((route) => reader.get(`/enrolments/${patient.enrolmentId}/${route}`))
  );
  return replies.map(({ status }) => status);
}

it('lists an archived episode apart from the patient’s spaces', () => {
  expect(patient.signedIn.profile).toMatchObject({
    spaces: [],
    archivedSpaces: [{ enrolmentId: patient.enrolmentId, pathwayName: 'Knee replacement' }],
  });
});

it('lets the patient take both copies of an archived episode', async () => {
  expect(await statusesFor(patient, ['summary', 'fhir'])).toEqual([200, 200]);
});

it('logs a copy of an archived episode', async () => {
  await statusesFor(patient, ['fhir']);

  const logged = await server.sql(`select actor_id as id from audit_log where subject = 'export'`);
  expect(logged).toEqual([{ id: patient.id }]);
});

it('opens nothing else of the archive to the patient', async () => {
  expect(await statusesFor(patient, ['updates', 'circle', 'devices'])).toEqual([404, 404, 404]);
});

it('shows her carer no sign of the archive', async () => {
  expect(husband.signedIn.profile.archivedSpaces).toEqual([]);
  expect(await statusesFor(husband, ['summary', 'fhir'])).toEqual([404, 404]);
});
