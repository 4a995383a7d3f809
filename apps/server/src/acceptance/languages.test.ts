import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { adviceOf } from '#dev/people/advice';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { educationOf, libraryOf, markRecord, sendMark } from '#dev/people/reading';
import { progressOf } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { liveWholeDay, originalsIn, spanish, withSpanish } from '#dev/testing/languages';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';
import { chestPain, fever, reportSymptoms, symptomCheck, symptomRule } from '#dev/testing/symptoms';
import { tabletChange, tabletPathway, timesAt, waterTablet } from '#dev/testing/tailoring';
import {
  contentItem,
  firstWeek,
  pain,
  painCheck,
  painRule,
  testPathway,
} from '#dev/testing/testPathway';
import { VersionsRepository } from '#features/pathways/versions.repository';

const server = serverForTests();

const NAME = 'Knee replacement';
const wound = contentItem('Your wound', { body: 'Keep it dry.' });
const english = {
  ...testPathway,
  contentItems: [wound],
  assessments: [painCheck, symptomCheck(fever, chestPain)],
  alertRules: [painRule, symptomRule],
  targets: [{ id: randomUUID(), label: 'Dry weight', field: 'weight', defaultValue: 70 }],
};
const bilingual = withSpanish(english);

let clinic, patient;

async function follow(pathway, language = 'es') {
  clinic = await openClinic(server, { pathway });
  patient = await clinic.patient({ language });
}

async function publish(definition) {
  await server.advance({ minutes: 1 });
  const { app, database, clock } = server.running;
  await app
    .get(VersionsRepository)
    .publish(database, clinic.pathwayId, definition, clock.now(), [wound.id]);
}

const readIn = (person, language) => person.put('/account/preferences', { language });
const askingIn = (language) => clinic.nurse.withHeaders({ 'accept-language': language });
const adviceTexts = async () => (await adviceOf(patient)).map(({ rule }) => rule.advice);
const withAdvice = (advice) => ({ ...english, alertRules: [{ ...painRule, advice }] });

describe('a Spanish reader', () => {
  it('gets no English in a whole day', async () => {
    await follow(bilingual);

    const replies = await liveWholeDay(patient);

    expect(await adviceTexts()).toHaveLength(2);
    expect(originalsIn(replies, NAME, bilingual)).toEqual([]);
  });

  it('gets no English on the day that the translation is published', async () => {
    await follow(english);
    await patient.complete('Ankle pumps');
    await patient.answer('Pain check', pain(9));

    await publish(bilingual);

    expect(originalsIn(await liveWholeDay(patient), NAME, bilingual)).toEqual([]);
  });

  it('gets the original of a text that has no translation', async () => {
    const translations = bilingual.translations.filter(({ original }) => original !== wound.body);
    const partial = { ...english, translations };
    await follow(partial);

    expect(originalsIn(await liveWholeDay(patient), NAME, partial)).toEqual([wound.body]);
  });

  it('shares a space with a carer who reads English', async () => {
    await follow(bilingual);
    const carer = await clinic.carer(patient);

    await readIn(carer, 'en');

    expect((await carer.today()).stage.name).toBe('First week');
    expect((await patient.today()).stage.name).toBe(spanish('First week'));
  });

  it('has the same line of scores as in English, though a unit is translated', async () => {
    const question = {
      id: randomUUID(),
      type: 'number',
      text: 'How many pillows?',
      required: true,
      weight: 1,
      unit: 'pillows',
      min: 0,
      max: 9,
    };
    await follow(
      withSpanish({
        ...english,
        alertRules: [],
        assessments: [{ ...painCheck, questions: [question] }],
      })
    );
    await patient.answer(spanish('Pain check'), { [question.id]: 3 });
    const [{ scoringId }] = (await progressOf(patient)).scores;

    await readIn(patient, 'en');

    expect((await progressOf(patient)).scores).toMatchObject([{ scoringId, title: 'Pain check' }]);
  });

  it('is kept on an earlier dose in Spanish', async () => {
    await follow(withSpanish(tabletPathway));
    await clinic.nurse.decide(
      patient,
      tabletChange('amend_task', { times: timesAt('12:00', '21:00') })
    );
    const onceADay = { ...waterTablet, instructions: 'Two tablets.', times: timesAt('11:00') };

    await publish(withSpanish({ ...tabletPathway, taskTemplates: [onceADay] }));

    const instructions = (await patient.today()).tasks.map((task) => task.instructions);
    expect(instructions).toEqual([spanish('One tablet.'), spanish('One tablet.')]);
  });
});

describe('standing advice', () => {
  async function reportPain(pathway) {
    await follow(pathway);
    const [assessment] = (await patient.today()).assessments;
    await patient.sync(await patient.responseRecord(assessment, pain(9)));
  }

  it('keeps the translation of its own words once the rule is reworded', async () => {
    await reportPain(bilingual);

    await publish(withSpanish(withAdvice('Rest at home.')));

    expect(await adviceTexts()).toEqual([spanish(painRule.advice)]);
  });

  it('stays translated once the rule is removed', async () => {
    await reportPain(bilingual);

    await publish(withSpanish({ ...english, alertRules: [] }));

    expect(await adviceTexts()).toEqual([spanish(painRule.advice)]);
  });

  it('stays in English where only later words were translated', async () => {
    await reportPain(english);

    await publish(withSpanish(withAdvice('Rest at home.')));

    expect(await adviceTexts()).toEqual([painRule.advice]);
  });

  it('loses a translation that the provider has taken back', async () => {
    await reportPain(bilingual);

    await publish(english);

    expect(await adviceTexts()).toEqual([painRule.advice]);
  });
});

describe('staff', () => {
  it('read the answers of a Spanish reader in English', async () => {
    await follow(bilingual);

    await liveWholeDay(patient);

    const alerts = await clinic.nurse.alertsOf(patient);
    expect(alerts.find(({ rule }) => rule.id === symptomRule.id)).toMatchObject({
      subject: 'Do you have any of these?',
      rule: { advice: symptomRule.advice },
      breaches: [{ valueLabel: 'Fever; Chest pain' }],
    });
  });

  describe('who read Spanish', () => {
    beforeEach(async () => {
      await follow(english, 'en');
      await reportSymptoms(patient, fever, chestPain);
      await patient.skip('Ankle pumps');
      await sendMark(patient, wound, 'question');
      await publish(bilingual);
      await readIn(clinic.nurse, 'es');
    });

    it('get each chosen answer of an alert in Spanish', async () => {
      const [{ breaches }] = await clinic.nurse.alertsOf(patient);

      expect(breaches[0].valueLabel).toBe(`${spanish('Fever')}; ${spanish('Chest pain')}`);
    });

    it('get no English in a record that was made in English', async () => {
      const { nurse } = clinic;
      const replies = await Promise.all([
        nurse.dashboard(),
        nurse.detailOf(patient),
        nurse.historyOf(patient),
        nurse.alertsOf(patient),
        nurse.tasksOf(patient),
        nurse.notesOf(patient),
        nurse.responsesOf(patient),
        nurse.get(`/enrolments/${patient.enrolmentId}/thresholds`),
      ]);

      expect(replies.at(-1).status).toBe(200);
      expect(originalsIn(replies, NAME, bilingual)).toEqual([]);
    });

    it('get a FHIR bundle in the language of the request', async () => {
      const inSpanish = await fhirBundleOf(askingIn('es'), patient);
      const inEnglish = await fhirBundleOf(askingIn('en'), patient);

      expect(originalsIn(inSpanish, NAME, bilingual)).toEqual([]);
      expect(JSON.stringify(inEnglish)).not.toContain('(ES)');
    });

    it('get a summary with no English', async () => {
      const text = pagesOf(await summaryOf(askingIn('es'), patient)).join(' ');

      const originals = bilingual.translations.map(({ original }) => original);
      expect(text).toContain(spanish(NAME));
      expect(originals.filter((original) => text.includes(original))).toEqual([]);
    });

    it('store a stage move under the original name', async () => {
      await clinic.nurse.moveStage(patient, testPathway.stages[2].id);

      await readIn(clinic.nurse, 'en');

      const names = (await clinic.nurse.historyOf(patient)).flatMap(
        ({ event }) => event.stage?.name ?? []
      );
      expect(names).toEqual([firstWeek.name, 'Getting stronger']);
    });
  });
});

describe('an understood article', () => {
  it('shows staff the Spanish that was read, beside their own language', async () => {
    await follow(bilingual);

    await sendMark(patient, wound, 'understood');

    expect(await educationOf(clinic.nurse, patient)).toMatchObject([
      { body: wound.body, asRead: { body: spanish(wound.body) } },
    ]);
  });

  it('is in the language of the phone’s copy, whatever the account has by then', async () => {
    await follow(bilingual);
    const [{ shownAs }] = await libraryOf(patient);
    await readIn(patient, 'en');

    await patient.sync({ ...(await markRecord(patient, wound, 'understood')), shownAs });

    const [{ asRead }] = await educationOf(clinic.nurse, patient);
    expect(asRead.body).toBe(spanish(wound.body));
  });

  it('never claims a translation that the phone did not have yet', async () => {
    await follow(english);
    const [{ shownAs }] = await libraryOf(patient);
    await publish(bilingual);

    await patient.sync({ ...(await markRecord(patient, wound, 'understood')), shownAs });

    const [item] = await educationOf(clinic.nurse, patient);
    expect([item.body, item.asRead]).toEqual([wound.body, undefined]);
  });

  it('is exported in the words that were read', async () => {
    await follow(bilingual);

    await sendMark(patient, wound, 'understood');

    expect(JSON.stringify(await fhirBundleOf(askingIn('en'), patient))).toContain(
      spanish(wound.body)
    );
  });
});

describe('the hours in Spanish', () => {
  const details = {
    name: 'Alder',
    careTeamPhone: '202 555 0188',
    emergencyPhone: '911',
    monitoringHours: 'Mornings',
  };

  it.each([
    [
      'stay when a program that knows nothing of them saves the same hours',
      'Mornings',
      'Por la mañana',
    ],
    ['go when such a program changes the hours', 'Evenings', ''],
  ])('%s', async (_name, monitoringHours, spanishHours) => {
    const admin = await (await openClinic(server)).addStaff({ role: 'admin' });
    await admin.put('/provider/details', { ...details, spanishHours: 'Por la mañana' });

    const { body } = await admin.put('/provider/details', { ...details, monitoringHours });

    expect(body).toMatchObject({ monitoringHours, spanishHours });
  });
});
