import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

/** Straight into the table, as a database from before the caps may hold them. */
async function patientWithPulses(count) {
  const patient = await (await openClinic(server)).patient();
  await server.sql(
    `insert into measurements (enrolment_id, id, type, value, started_at, date, source, changed_at)
     select $1, gen_random_uuid(), 'heart_rate', 70, '2027-02-28T12:00Z', '2027-02-28', 'manual', now()
     from generate_series(1, $2)`,
    [patient.enrolmentId, count]
  );
  return patient;
}

it('exports each reading once, where readings of one instant fill several pages', async () => {
  const patient = await patientWithPulses(1201);

  const { entry } = await fhirBundleOf(patient, patient);

  const ids = entry
    .filter(({ resource }) => resource.resourceType === 'Observation')
    .map(({ resource }) => resource.id);
  expect([ids.length, new Set(ids).size]).toEqual([1201, 1201]);
});

it('holds no transaction and no named file for a phone that has yet to read its export', async () => {
  const patient = await patientWithPulses(20_000);

  const { body } = await patient.request('GET', `/enrolments/${patient.enrolmentId}/fhir`, {
    responseType: 'stream',
  });

  const readers = await server.sql(
    `select from pg_stat_activity where datname = current_database() and query like 'fetch %'`
  );
  const files = await readdir(server.running.mediaDir, { withFileTypes: true });
  body.destroy();
  expect(readers).toEqual([]);
  expect(files.filter((file) => file.isFile())).toEqual([]);
});

it('prints the latest 500 notes on tasks, and says so', async () => {
  const patient = await (await openClinic(server)).patient();
  await patient.sync(await patient.noteRecord(await patient.task('Ankle pumps'), 'The first note'));
  await server.sql(
    `insert into task_notes (enrolment_id, id, due_date, template_id, slot, words, written_at, needs_answer)
     select enrolment_id, gen_random_uuid(), due_date, template_id, slot, 'Sore', written_at + interval '1 minute', false
     from task_notes, generate_series(1, 500) where enrolment_id = $1`,
    [patient.enrolmentId]
  );

  const text = pagesOf(await summaryOf(patient, patient)).join(' ');

  expect(text).toContain('These are the latest 500 notes.');
  expect(text).not.toContain('The first note');
});
