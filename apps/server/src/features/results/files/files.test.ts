import { describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { resultsFile } from '#dev/people/results';
import { openClinic } from '#dev/testing/clinic';
import { kneeAnswers, kneeSurvey, surveyPathway } from '#dev/testing/scoredSurvey';
import { serverForTests } from '#dev/testing/serverForTests';
import { PATIENTS_A_BATCH } from './files.service';

const server = serverForTests();

async function clinicWithAdmin(pathway = surveyPathway) {
  const clinic = await openClinic(server, { pathway });
  const admin = await clinic.addStaff({ role: 'admin', name: 'Alma Reyes' });
  return { clinic, admin, download: (file) => resultsFile(admin, clinic.pathwayId, file) };
}

describe('Programme results as CSV', () => {
  it.each(['figures', 'patients'])('mark the file of %s as UTF-8, for Excel', async (file) => {
    const { download } = await clinicWithAdmin();

    expect((await download(file))[0]).toBe('\ufeff');
  });

  it.each(['figures', 'patients'])('let no title become a formula among the %s', async (file) => {
    const assessments = [{ ...kneeSurvey, title: '=1+1' }];
    const { download } = await clinicWithAdmin({ ...surveyPathway, assessments });

    const text = await download(file);

    expect(text).toContain(`"'=1+1 · First days`);
    expect(text).not.toContain('"=');
  });

  it('keep a name from becoming a formula', async () => {
    const { clinic, download } = await clinicWithAdmin();
    await clinic.invite({ name: '@Ann "Nan" Lee, Jr' });

    expect(await download('patients')).toContain(`\r\n"'@Ann ""Nan"" Lee, Jr",`);
  });

  it.each(['00417', '485 777 3456'])('give the record number %s as it is', async (recordNumber) => {
    const { clinic, download } = await clinicWithAdmin();
    await clinic.invite({ recordNumber });

    expect(await download('patients')).toContain(`,"${recordNumber}",`);
  });

  it('keep a record number from becoming a formula', async () => {
    const { clinic, download } = await clinicWithAdmin();
    await clinic.invite({ recordNumber: '-A1' });

    expect(await download('patients')).toContain(`,"'-A1",`);
  });

  it('give each scale its columns, and leave a fall as a number', async () => {
    const { clinic } = await clinicWithAdmin();
    const patient = await clinic.patient();
    await patient.answer('Knee survey', kneeAnswers(4));
    await clinic.daysLater(4);
    await patient.answer('Knee survey', kneeAnswers(1));

    const admin = await clinic.addStaff({ role: 'admin' });
    const file = await resultsFile(admin, clinic.pathwayId, 'patients');

    expect(file).toContain('"Knee survey · Stiffness · First week · Change"');
    expect(file).toContain('"90","30","1","-3"');
  });

  it('are in the language of the reader', async () => {
    const { clinic, admin } = await clinicWithAdmin();
    const inSpanish = admin.withHeaders({ 'accept-language': 'es' });

    expect(await resultsFile(inSpanish, clinic.pathwayId, 'patients')).toContain(
      '"Fecha de inicio"'
    );
  });

  it('hold every patient once, however many batches that takes', async () => {
    const { clinic, download } = await clinicWithAdmin();
    await clinic.invite();
    await server.sql(
      `with patients as (
         insert into users (provider_id, role, status, name, email, date_of_birth, language, created_at)
         select $1, 'patient', 'invited', 'Patient ' || number, number || '@example.test', '1950-01-01', 'en', now()
         from generate_series(1, $2) as number returning id
       )
       insert into enrolments (provider_id, patient_id, pathway_id, assigned_staff_id, status, start_date, created_at,
                               planned_through)
       select $1, patients.id, pathway_id, assigned_staff_id, status, start_date, created_at, planned_through
       from patients, enrolments`,
      [clinic.providerId, PATIENTS_A_BATCH]
    );

    const rows = (await download('patients')).split('\r\n').slice(1);

    expect([rows.length, new Set(rows).size]).toEqual([PATIENTS_A_BATCH + 1, PATIENTS_A_BATCH + 1]);
  });
});

describe('Programme results, in the audit log,', () => {
  it('show each patient that their row was exported', async () => {
    const { clinic, download } = await clinicWithAdmin();
    const patient = await clinic.patient();

    await download('patients');

    const { items } = await bodyOf(patient.get('/account/viewers'));
    expect(items[0]).toMatchObject({
      actorName: 'Alma Reyes',
      activities: [{ action: 'read', subject: 'export', deed: 'exportedRow' }],
    });
  });

  it('show an export of the figures under the administrator, and in no record', async () => {
    const { clinic, admin, download } = await clinicWithAdmin();
    await clinic.patient();

    await download('figures');

    const { items } = await bodyOf(admin.get(`/audit/staff/${admin.id}`));
    expect(items).toMatchObject([{ deed: 'exportedFigures', patientName: null }]);
  });

  it('keep the figures apart from what was done in a purged record', async () => {
    const { clinic, admin, download } = await clinicWithAdmin();
    const patient = await clinic.patient();
    await download('patients');
    await download('figures');
    await bodyOf(patient.requestDeletion());
    await clinic.daysLater(28);

    const colleague = await clinic.addStaff({ role: 'admin' });
    const { items } = await bodyOf(colleague.get(`/audit/staff/${admin.id}`));

    expect(new Set(items.map(({ visitId }) => visitId)).size).toBe(2);
  });
});
