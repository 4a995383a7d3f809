import { countedPointOf } from '@mendalong/shared/rules/placement';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { sendMark } from '#dev/people/reading';
import { resultsOf } from '#dev/people/results';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { checkAtPoints, pathwayAsking } from '#dev/testing/questionnaires';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, testPathway } from '#dev/testing/testPathway';

// Results say three rules again in SQL, to be fast enough. Each test here asks both, so they cannot drift apart.

const server = serverForTests();

const figuresAt = (clinic) => resultsOf(clinic.nurse, clinic.pathwayId);

function clinicAsking(assessment, fields = {}) {
  const pathway = { ...pathwayAsking(assessment, []), taskTemplates: [], ...fields };
  return openClinic(server, { pathway });
}

describe('Programme results count information as the dashboard does', () => {
  const [firstDays, woundCare] = testPathway.contentItems;
  const rewritten = [{ ...firstDays, body: 'Rest more.' }, woundCare];

  async function understoodBeforePublishing(contentItems) {
    const clinic = await openClinic(server);
    const patient = await clinic.patient({ stageDay: 5 });
    await sendMark(patient, firstDays, 'understood');
    await (await addAuthor(clinic)).editAndPublish({ contentItems });
    return clinic;
  }

  it.each([
    ['is rewritten', rewritten, { count: 0, of: 2 }],
    ['is removed', [woundCare], { count: 1, of: 2 }],
    ['is put off', [{ ...firstDays, releaseDayOffset: 7 }, woundCare], { count: 1, of: 2 }],
    ['alone is kept', [firstDays], { count: 1, of: 1 }],
  ])('when an understood article %s', async (_case, contentItems, share) => {
    const clinic = await understoodBeforePublishing(contentItems);

    const [{ education }] = await clinic.nurse.dashboard();

    expect(education).toEqual({ understood: share.count, released: share.of });
    expect((await figuresAt(clinic)).understood).toEqual(share);
  });

  it('when a postponement takes an understood article back', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient({ stageDay: 5 });
    await sendMark(patient, woundCare, 'understood');
    await clinic.nurse.changeStartDate(patient, '2027-04-01');

    const [{ education }] = await clinic.nurse.dashboard();

    expect(education.understood).toBe(1);
    expect((await figuresAt(clinic)).understood).toEqual({ count: 1, of: education.released });
  });
});

describe('Programme results ask whom Today asks', () => {
  const stoma = { id: randomUUID(), label: 'Has a stoma' };
  const drain = { id: randomUUID(), label: 'Has a drain' };

  async function limitedTo(match) {
    const onlyFor = { match, optionIds: [stoma.id, drain.id] };
    const clinic = await clinicAsking({ ...checkAtPoints, onlyFor }, { options: [stoma, drain] });
    const patient = await clinic.patient({ stageDay: 2 });
    const answer = (answers) => clinic.nurse.decide(patient, { action: 'answer_options', answers });
    async function asked() {
      const { questionnaires } = await figuresAt(clinic);
      const today = (await patient.today()).assessments.length;
      return { today, results: questionnaires[0].timePoints[0].answered.of };
    }
    return { clinic, patient, answer, asked };
  }

  it.each([
    ['any', [], 0],
    ['any', [[true, null]], 1],
    ['any', [[false, true]], 1],
    ['any', [[false, null]], 0],
    ['none', [], 0],
    ['none', [[false, false]], 1],
    ['none', [[false, null]], 0],
    ['none', [[false, true]], 0],
  ])('for "%s of two options", answered %j', async (match, pairs, count) => {
    const { answer, asked } = await limitedTo(match);

    for (const [hasStoma, hasDrain] of pairs) {
      await answer({ [stoma.id]: hasStoma, [drain.id]: hasDrain });
    }

    expect(await asked()).toEqual({ today: count, results: count });
  });

  it.each([false, null])('after a yes is changed to %s', async (later) => {
    const { answer, asked } = await limitedTo('any');
    await answer({ [stoma.id]: true });

    await answer({ [stoma.id]: later });

    expect(await asked()).toEqual({ today: 0, results: 0 });
  });

  it('after staff try to undo an answer, which can only be replaced', async () => {
    const { clinic, patient, answer, asked } = await limitedTo('any');
    await answer({ [stoma.id]: true });

    const [{ id: changeId }] = await clinic.nurse.changesOf(patient);
    await clinic.nurse.decide(patient, { action: 'undo', changeId });

    expect(await asked()).toEqual({ today: 1, results: 1 });
  });
});

describe('Programme results count the responses that the record counts', () => {
  /** The patient reports a pain of 9 on day 2, and of 4 on day 6. */
  async function scoresAfter(inBetween) {
    const clinic = await clinicAsking(checkAtPoints);
    const patient = await clinic.patient({ stageDay: 2 });
    const unsent = await patient.answerRecord('Pain check', pain(1));
    await server.advance({ minutes: 5 });
    await patient.answer('Pain check', pain(9));
    await server.advance({ minutes: 5 });
    await inBetween({ patient, unsent });
    await clinic.daysLater(4);
    await patient.answer('Pain check', pain(4));

    const counted = (await clinic.nurse.responsesOf(patient)).filter(({ placement }) =>
      countedPointOf(placement)
    );
    const { questionnaires } = await figuresAt(clinic);
    const [{ meanBefore, meanAfter }] = questionnaires[0].scores[0].changes;
    return {
      record: counted.map(({ score }) => score).reverse(),
      results: [meanBefore, meanAfter],
    };
  }

  it('when a second one is made in the same window', async () => {
    const scores = await scoresAfter(async ({ patient, unsent }) =>
      patient.sync({ ...unsent, ...(await patient.newChange()) })
    );

    expect(scores).toEqual({ record: [9, 4], results: [9, 4] });
  });

  it('when an earlier one arrives late from another phone', async () => {
    const scores = await scoresAfter(({ patient, unsent }) => patient.sync(unsent));

    expect(scores).toEqual({ record: [1, 4], results: [1, 4] });
  });
});
