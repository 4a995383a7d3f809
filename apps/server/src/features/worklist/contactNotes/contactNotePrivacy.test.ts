import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const WORDS = 'Grace Okafor sounded worried.';

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = await clinic.addStaff({ name: 'Priya Raman' });
  patient = await clinic.patient();
  await nurse.noteContact(patient, { outcome: 'spoke', words: WORDS, followUp: 'in_two_hours' });
});

const pdfTextFor = async (reader) => pagesOf(await summaryOf(reader, patient)).join(' ');

describe('Contact notes', () => {
  it('go into the staff’s PDF, with their follow-up', async () => {
    const text = await pdfTextFor(nurse);

    for (const part of ['Spoke', WORDS, 'Mar 1, 2027, 12:00 PM', 'Not done yet']) {
      expect(text).toContain(part);
    }
  });

  it('stay out of the patient’s PDF', async () => {
    expect(await pdfTextFor(patient)).not.toMatch(/Contact notes|worried/);
  });

  it('stay out of the FHIR copy', async () => {
    expect(JSON.stringify(await fhirBundleOf(patient, patient))).not.toContain('worried');
  });

  it('show in “Who has viewed it” as what was done, without their words', async () => {
    const [note] = await nurse.contactNotesOf(patient);
    await nurse.markFollowedUp(patient, note);

    const { items } = await bodyOf(patient.get('/account/viewers'));

    expect(items.find(({ actorName }) => actorName === nurse.name).activities).toMatchObject([
      { deed: 'wroteContactNote' },
      { action: 'read', subject: 'contacts' },
      { deed: 'markedFollowedUp' },
    ]);
    expect(JSON.stringify(items)).not.toContain('worried');
  });

  it('lose the name of a carer who is purged', async () => {
    const carer = await clinic.carer(patient, { name: 'Grace Okafor' });

    await bodyOf(carer.requestDeletion());
    await clinic.daysLater(28);

    expect(await clinic.nurse.contactNotesOf(patient)).toMatchObject([
      { words: '[…] sounded worried.' },
    ]);
  });
});
