import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { NONE_OF_THESE_ID } from '@mendalong/shared/contracts/questions';
import { beforeEach, describe, expect, it } from 'vitest';
import { summaryOf } from '#dev/people/exports';
import { uploadLogo } from '#dev/people/logos';
import { libraryOf, markRecord } from '#dev/people/reading';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  gettingStronger,
  pain,
  painCheck,
  painQuestion,
  painRule,
  testPathway,
} from '#dev/testing/testPathway';

const server = serverForTests();

const logo = await readFile(new URL('../../../../dev/demo/riverside.png', import.meta.url));

let clinic;
let patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

async function summaryText(reader = clinic.nurse) {
  return pagesOf(await summaryOf(reader, patient)).join(' ');
}

async function resolveHighPain(note) {
  await patient.answer('Pain check', pain(9));
  const [alert] = await clinic.nurse.alertsOf(patient);
  await clinic.nurse.resolve(patient, alert, note);
}

describe('Episode summary', () => {
  it.each(['Nguyễn Thị Hạnh', 'Łukasz Żółć', 'Ольга Йорданова'])(
    'prints the name %s',
    async (name) => {
      patient = await clinic.patient({ name: name.normalize('NFD') });

      expect(await summaryText()).toContain(`Patient ${name} Date of birth Apr 17, 1952`);
    }
  );

  it('draws a Hebrew name from right to left', async () => {
    const name = 'שרה כהן';
    patient = await clinic.patient({ name });

    expect(await summaryText()).toContain(`${[...name].reverse().join('')} · born`);
  });

  it.each(['王秀英', '김민준', 'فاطمة الزهراء'])(
    'warns that %s may be misprinted',
    async (name) => {
      patient = await clinic.patient({ name });

      expect(await summaryText()).toContain('may print as boxes or out of order');
    }
  );

  it('gives no warning when every letter prints', async () => {
    patient = await clinic.patient({ name: 'Ольга Nguyễn' });

    expect(await summaryText()).not.toContain('may print as boxes');
  });

  it('carries the record number that a hospital files it under', async () => {
    patient = await clinic.patient({ recordNumber: 'RH-20417' });

    expect(await summaryText()).toContain('born Apr 17, 1952 · RH-20417 Page 1');
  });

  it('is headed by the provider’s name and logo', async () => {
    await uploadLogo(await clinic.addStaff({ role: 'admin' }), logo);

    const pdf = await summaryOf(patient, patient);

    expect(pagesOf(pdf)[0]).toMatch(/^Alder Clinic Episode summary/);
    expect(pdf.includes('/Subtype /Image')).toBe(true);
  });

  it('does without a logo that has gone from the disk', async () => {
    await uploadLogo(await clinic.addStaff({ role: 'admin' }), logo);
    await rm(join(server.running.mediaDir, 'logos'), { recursive: true });

    expect(await summaryText()).toMatch(/^Alder Clinic Episode summary/);
  });

  it('says that there is nothing, rather than 0%, for a patient who has not joined', async () => {
    patient = await clinic.invite();

    const text = await summaryText();

    expect(text).toContain('— Adherence, whole episode');
    expect(text).toContain('Readings None recorded.');
  });

  it('counts adherence by stage and by task, leaving out what is still due', async () => {
    await patient.complete('Ankle pumps');
    await clinic.daysLater(1);
    await patient.skip('Ankle pumps');

    const text = await summaryText();

    expect(text).toContain('Since Mar 1, 2027 1 1 1 First week Current stage 33% 1 of 3');
    expect(text).toContain('Ankle pumps Mar 1, 2027 – Mar 2, 2027 1 1 0 50%');
  });

  it('says when staff moved the patient to a stage', async () => {
    await clinic.nurse.moveStage(patient, gettingStronger.id);

    expect(await summaryText()).toContain(
      'Getting stronger Current stage Moved here by staff on Mar 1, 2027'
    );
  });

  it('gives the latest score, and the range of them all', async () => {
    await patient.answer('Pain check', pain(6));
    await clinic.daysLater(1);
    await patient.answer('Pain check', pain(2));

    expect(await summaryText()).toContain('Pain check Latest 2 · Range 2–6 · 2 entries');
  });

  it('gives pressures that were measured as the lowest and the highest', async () => {
    await log(
      patient,
      { type: 'blood_pressure', value: 150, value2: 70 },
      { type: 'blood_pressure', value: 118, value2: 95 }
    );

    expect(await summaryText()).toContain('Lowest 118/95 · Highest 150/70');
  });

  it('keeps today’s steps so far out of their range', async () => {
    await log(
      patient,
      { type: 'steps', value: 4000, start: '2027-02-27T05:00:00Z' },
      { type: 'steps', value: 6000, start: '2027-02-28T05:00:00Z' },
      { type: 'steps', value: 200 }
    );

    expect(await summaryText()).toContain('Today so far 200 · Range 4,000–6,000');
  });

  it('dates a reading to the day, long after discharge', async () => {
    await log(patient, { type: 'blood_pressure', value: 128, value2: 82 });
    await clinic.nurse.discharge(patient);
    await clinic.daysLater(400);

    expect(await summaryText()).toMatch(/Latest 128\/82 · 1 entry [\d ]+ Mar 1, 2027/);
  });

  it('says what raised an alert, who resolved it and what they did', async () => {
    await resolveHighPain('Phoned, and changed the dose.');

    const text = await summaryText();

    expect(text).toContain('“How bad is your pain?” is above 7 Value: 9 · Mar 1, 2027');
    expect(text).toMatch(
      /Resolved by Nora Lindqvist Mar 1, 2027, .* “Phoned, and changed the dose\.”/
    );
  });

  it('tells the patient who resolved an alert, without the nurse’s note', async () => {
    await resolveHighPain('Suspect that she is not taking the tablets.');

    const text = await summaryText(patient);

    expect(text).toContain('Resolved by Nora Lindqvist');
    expect(text).not.toContain('Suspect');
  });

  it('prints the whole of a note that is longer than a page', async () => {
    await resolveHighPain('WWWWWWWWWWWW '.repeat(150));

    expect((await summaryText()).match(/W{12}/g)).toHaveLength(150);
  });

  it('names the patient on every page, and numbers it', async () => {
    await resolveHighPain('Phoned the patient again. '.repeat(20));

    const pages = pagesOf(await summaryOf(clinic.nurse, patient));

    expect(pages).toEqual([
      expect.stringContaining('Margaret Okafor · born Apr 17, 1952 Page 1 of 2'),
      expect.stringContaining('Margaret Okafor · born Apr 17, 1952 Page 2 of 2'),
    ]);
  });

  it('lists the education that the patient understood', async () => {
    const [article] = await libraryOf(patient);
    await patient.sync(await markRecord(patient, article, 'understood'));

    const text = await summaryText();

    expect(text).toContain('1 of 1 Education understood');
    expect(text).toContain('Your first days Mar 1, 2027 Understood');
  });

  it('says that it was a rewritten article’s earlier wording that was understood', async () => {
    const [article] = testPathway.contentItems;
    await patient.sync(await markRecord(patient, article, 'understood'));
    await (
      await addAuthor(clinic)
    ).editAndPublish({ contentItems: [{ ...article, title: 'At home' }] });

    const text = await summaryText();

    expect(text).toContain('0 of 1 Education understood');
    expect(text).toContain(
      'At home Mar 1, 2027 Updated wording: Not opened Earlier wording: Understood Your first days'
    );
  });

  it('keeps an understood article that was removed', async () => {
    await patient.sync(await markRecord(patient, testPathway.contentItems[0], 'understood'));
    await (await addAuthor(clinic)).editAndPublish({ contentItems: [] });

    const text = await summaryText();

    expect(text).toContain('1 of 1 Education understood');
    expect(text).toContain('Your first days No longer in the library Understood');
  });

  it('is in the reader’s units, not the patient’s', async () => {
    await log(patient, { type: 'weight', value: 71.4 });
    await server.sql(`update users set units = '{"weightUnit": "lb"}' where id = $1`, [
      clinic.nurse.id,
    ]);

    expect(await summaryText()).toContain('Weight (lb) Latest 157.4');
  });

  it('is in the reader’s language', async () => {
    const text = await summaryText(patient.withHeaders({ 'accept-language': 'es' }));

    expect(text).toContain('Resumen del episodio');
    expect(text).toContain('Fecha de nacimiento 17 abr 1952');
  });

  it('names "None of these" in the reader’s language', async () => {
    const options = ['Breakfast', 'Lunch'].map((label) => ({ id: randomUUID(), label, points: 1 }));
    const assessments = [
      { ...painCheck, questions: [{ ...painQuestion, type: 'multi', options }] },
    ];
    const alertRules = [{ ...painRule, operator: 'lt', threshold: 1 }];
    clinic = await openClinic(server, { pathway: { ...testPathway, assessments, alertRules } });
    patient = await clinic.patient();
    await patient.answer('Pain check', { [painQuestion.id]: [NONE_OF_THESE_ID] });

    const text = await summaryText(clinic.nurse.withHeaders({ 'accept-language': 'es' }));

    expect(text).toContain('Ninguna de estas opciones');
  });
});
