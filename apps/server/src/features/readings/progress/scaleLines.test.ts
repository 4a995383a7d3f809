import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { kneeAnswers, kneeSurvey, surveyPathway } from '#dev/testing/scoredSurvey';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

let clinic, patient;

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: surveyPathway });
  patient = await clinic.patient();
});

const answer = (level) => patient.answer('Knee survey', kneeAnswers(level));
const progress = () => bodyOf(clinic.nurse.get('/progress', { enrolmentId: patient.enrolmentId }));

async function painPoints() {
  const [pain] = (await progress()).scores;
  return pain.points.map(({ timePoint, date, mean }) => [timePoint, date, mean]);
}

it('has a line for each scale, with its range and which way is better', async () => {
  await answer(6);

  expect((await progress()).scores).toMatchObject([
    {
      title: 'Knee survey: Pain',
      isHigherBetter: true,
      range: { min: 0, max: 100 },
      points: [{ last: 40 }],
    },
    {
      title: 'Knee survey: Stiffness',
      isHigherBetter: false,
      range: { min: 0, max: 10 },
      points: [{ last: 6 }],
    },
  ]);
});

it('starts a new line only for the scale whose scoring changed', async () => {
  await answer(6);
  const [pain, stiffness] = kneeSurvey.scales;
  const scales = [pain, { ...stiffness, transform: { times: 10, plus: 0 } }];
  await (await addAuthor(clinic)).editAndPublish({ assessments: [{ ...kneeSurvey, scales }] });
  await clinic.daysLater(4);
  await answer(2);

  expect(await progress()).toMatchObject({
    scores: [{ points: [{ last: 40 }, { last: 80 }] }, { points: [{ last: 20 }] }],
    earlierScores: [{ scaleId: stiffness.id, points: [{ last: 6 }] }],
  });
});

it('charts a scale by day where there are no time points', async () => {
  const daily = { ...kneeSurvey, timePoints: [], repeat: { every: 'day', lastDay: 7 } };
  await (await addAuthor(clinic)).editAndPublish({ assessments: [daily] });
  await answer(6);

  expect(await painPoints()).toEqual([[undefined, '2027-03-01', 40]]);
});

describe('at time points', () => {
  it('keeps each point’s name and date, long after it was answered', async () => {
    await answer(6);
    await clinic.daysLater(4);
    await answer(2);
    await server.setClock('2027-10-01T10:00:00-04:00');
    await clinic.signNurseIn();

    expect(await painPoints()).toEqual([
      ['First days', '2027-03-01', 40],
      ['First week', '2027-03-05', 80],
    ]);
  });

  it.each([
    ['a second answer in one window', 1, { timePoint: { name: 'First days' }, isRepeat: true }],
    ['an answer outside every window', 2, { timePoint: null }],
  ])('leaves out %s, and tells staff so', async (_what, days, placement) => {
    const asked = await patient.assessment('Knee survey');
    await answer(6);
    await clinic.daysLater(days);
    await patient.sync(await patient.responseRecord(asked, kneeAnswers(0)));

    expect(await painPoints()).toEqual([['First days', '2027-03-01', 40]]);
    expect((await clinic.nurse.responsesOf(patient))[0]).toMatchObject({ placement });
  });

  it('follows a corrected start date', async () => {
    await answer(6);

    await bodyOf(clinic.nurse.changeStartDate(patient, '2027-02-24'));

    expect(await painPoints()).toEqual([['First week', '2027-03-01', 40]]);
  });
});
