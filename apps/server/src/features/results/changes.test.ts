import { describe, expect, it } from 'vitest';
import { resultsOf, setMeaningfulChange } from '#dev/people/results';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { checkAtPoints, pathwayAsking } from '#dev/testing/questionnaires';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painQuestion } from '#dev/testing/testPathway';

const server = serverForTests();

const total = { assessmentId: checkAtPoints.id, scaleId: null };
const weighted = (weight) => ({ ...checkAtPoints, questions: [{ ...painQuestion, weight }] });

function clinicAsking(assessment = checkAtPoints) {
  return openClinic(server, { pathway: { ...pathwayAsking(assessment, []), taskTemplates: [] } });
}

/** Each pair is one patient's pain at the two time points. Null is no answer. */
async function answerBoth(clinic, pairs, inBetween = async () => {}) {
  const patients = [];
  for (const [before] of pairs) {
    const patient = await clinic.patient({ stageDay: 2 });
    if (before !== null) await patient.answer('Pain check', pain(before));
    patients.push(patient);
  }
  await inBetween();
  await clinic.daysLater(4);
  for (const [position, [, after]] of pairs.entries()) {
    if (after !== null) await patients[position].answer('Pain check', pain(after));
  }
}

async function setChange(clinic, change, score = total) {
  const admin = await clinic.addStaff({ role: 'admin' });
  return setMeaningfulChange(admin, clinic.pathwayId, { ...score, change });
}

async function changeAt(clinic) {
  const { questionnaires } = await resultsOf(clinic.nurse, clinic.pathwayId);
  return questionnaires[0].scores[0].changes[0];
}

describe('Programme results for a change in score', () => {
  it('take the means among those who answered both points', async () => {
    const clinic = await clinicAsking();

    await answerBoth(clinic, [
      [8, 3],
      [5, 5],
      [10, null],
      [null, 0],
    ]);

    expect(await changeAt(clinic)).toMatchObject({
      meanBefore: 6.5,
      meanAfter: 4,
      meanChange: { value: -2.5, of: 2 },
      reached: null,
    });
  });

  it('count a fall of the wanted amount or more, and no rise', async () => {
    const clinic = await clinicAsking();
    await answerBoth(clinic, [
      [8, 3],
      [8, 5],
      [8, 6],
      [2, 8],
    ]);

    await setChange(clinic, -3);

    expect((await changeAt(clinic)).reached).toEqual({ count: 2, of: 4 });
  });

  it('count 0.1 to 0.3 as reaching 0.2', async () => {
    const clinic = await clinicAsking(weighted(0.1));
    await answerBoth(clinic, [[1, 3]]);

    await setChange(clinic, 0.2);

    expect((await changeAt(clinic)).reached).toEqual({ count: 1, of: 1 });
  });

  it('compare no scores that were worked out in different ways', async () => {
    const clinic = await clinicAsking();
    const author = await addAuthor(clinic);

    await answerBoth(clinic, [[4, 4]], () =>
      author.editAndPublish({ assessments: [weighted(10)] })
    );

    expect((await changeAt(clinic)).meanChange).toEqual({ value: null, of: 0 });
  });

  it('compare scores across a publish that changed only words', async () => {
    const clinic = await clinicAsking();
    const author = await addAuthor(clinic);
    const reworded = { ...checkAtPoints, questions: [{ ...painQuestion, text: 'How sore?' }] };

    await answerBoth(clinic, [[4, 3]], () => author.editAndPublish({ assessments: [reworded] }));

    expect((await changeAt(clinic)).meanChange).toEqual({ value: -1, of: 1 });
  });
});

describe('Programme results, when the meaningful change is set,', () => {
  it('keep the latest amount', async () => {
    const clinic = await clinicAsking();
    await setChange(clinic, -2);

    await setChange(clinic, -3);

    const { questionnaires } = await resultsOf(clinic.nurse, clinic.pathwayId);
    expect(questionnaires[0].scores[0].meaningfulChange).toBe(-3);
  });

  it('give no share once it is removed', async () => {
    const clinic = await clinicAsking();
    await setChange(clinic, -2);

    await setChange(clinic, null);

    expect((await changeAt(clinic)).reached).toBeNull();
  });

  it('refuse an amount of 0', async () => {
    const reply = await setChange(await clinicAsking(), 0);

    expect(reply.body.reason).toBe('A meaningful change cannot be 0.');
  });

  it('refuse a score that the pathway does not have', async () => {
    const reply = await setChange(await clinicAsking(), 2, { ...total, scaleId: painQuestion.id });

    expect(reply.body.code).toBe('score_removed');
  });
});
