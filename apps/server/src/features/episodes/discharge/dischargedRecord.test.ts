import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { educationOf, libraryOf } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { painRule, testPathway } from '#dev/testing/testPathway';
import { addVideoPathway } from '#dev/testing/videoPathway';

const server = serverForTests();

let clinic;
beforeEach(async () => {
  clinic = await openClinic(server);
});

async function dischargedPatient(options = {}) {
  const patient = await clinic.patient({ stageDay: 5, ...options });
  await clinic.nurse.discharge(patient);
  return patient;
}

async function publishRewrite() {
  const author = await addAuthor(clinic);
  const stages = testPathway.stages.map((stage, position) => ({
    ...stage,
    name: `Phase ${position + 1}`,
    startDayOffset: stage.startDayOffset - 4,
  }));
  const contentItems = [{ ...testPathway.contentItems[0], title: 'Day one', body: 'Rest.' }];
  await author.edit(
    { stages, contentItems, alertRules: [{ ...painRule, threshold: 4 }] },
    { name: 'Fast-track knee', treatment: 'Day surgery' }
  );
  await bodyOf(author.publish());
}

async function summaryText(patient) {
  const text = pagesOf(await summaryOf(patient, patient)).join(' ');
  return text.replace(/Exported by .*? Times are/, '');
}

const fhirEntries = async (patient) => (await fhirBundleOf(patient, patient)).entry;

describe('a later publication', () => {
  it.each([
    ['Patient Detail', (patient) => clinic.nurse.detailOf(patient)],
    ['row on the dashboard', () => clinic.nurse.dashboard({ scope: 'discharged' })],
    ['history', (patient) => clinic.nurse.historyOf(patient)],
    ['education', (patient) => educationOf(clinic.nurse, patient)],
    [
      'thresholds',
      ({ enrolmentId }) => bodyOf(clinic.nurse.get(`/enrolments/${enrolmentId}/thresholds`)),
    ],
    ['own profile', (patient) => bodyOf(patient.get('/profile'))],
    ['own Today', (patient) => bodyOf(patient.get('/today'))],
    ['own Library', libraryOf],
    ['summary', summaryText],
    ['FHIR bundle', fhirEntries],
  ])('leaves a discharged patient’s %s as it was', async (_part, read) => {
    const patient = await dischargedPatient();
    const before = await read(patient);

    await publishRewrite();

    expect(await read(patient)).toEqual(before);
  });

  it('leaves a discharged patient the video that it removes', async () => {
    const pathwayId = await addVideoPathway(clinic);
    const patient = await dischargedPatient({ pathwayId });
    const [{ file_name }] = await server.sql('select file_name from media');
    const author = new PathwayAuthor(await clinic.addStaff({ role: 'admin' }), pathwayId);

    await author.editAndPublish(testPathway);

    expect((await patient.get(`/videos/${file_name}`)).status).toBe(200);
  });

  it('gives its new name to a patient who is still on the pathway', async () => {
    const patient = await clinic.patient();

    await publishRewrite();

    expect((await clinic.nurse.detailOf(patient)).pathwayName).toBe('Fast-track knee');
  });
});
