import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

let clinic, admin, patient, other;

// Three members of staff viewed three patients twice on each of the last 20 days, and the clinic's
// nurse enrolled them today, when one joined. So no page of 50 visits ends where a day does.
beforeEach(async () => {
  clinic = await openClinic(server);
  admin = await clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
  await clinic.addStaff({ name: 'Priya Raman' });
  patient = await clinic.patient();
  other = await clinic.invite({ name: 'Walter Brandt' });
  await clinic.invite({ name: 'Rosa Jiménez' });
  await server.sql(
    `insert into audit_log (provider_id, actor_id, enrolment_id, action, subject, occurred_at)
     select staff.provider_id, staff.id, enrolment.id, 'read', 'tasks', day + hours * interval '1 hour'
     from generate_series(timestamptz '2027-02-09 00:30-05', '2027-02-28 00:30-05', '1 day') day,
          unnest(array[0, 23]) hours, users staff, enrolments enrolment
     where staff.role in ('staff', 'admin') order by day, hours`
  );
});

async function addVisits() {
  await admin.tasksOf(patient);
  await clinic.nurse.tasksOf(other);
  await clinic.invite({ name: 'Amir Haddad' });
}

describe.each([
  ['a patient’s log', 62, () => [admin, `/audit/patients/${patient.id}`]],
  ['a nurse’s log', 63, () => [admin, `/audit/staff/${clinic.nurse.id}`]],
  ['“Who has viewed it”', 61, () => [patient, '/account/viewers']],
])('%s', (_log, visitCount, open) => {
  it('has each visit on exactly one page, though it grows between them', async () => {
    const [reader, path] = open();
    const { body: first } = await reader.get(path);
    await addVisits();

    const { body: second } = await reader.get(path, { offset: first.nextOffset });

    const visits = [...first.items, ...second.items].map(
      ({ date, actorName, patientName }) => `${date} ${actorName} ${patientName}`
    );
    expect(visits).toHaveLength(visitCount);
    expect(new Set(visits).size).toBe(visitCount);
    expect(second.nextOffset).toBeNull();
  });
});
