import { NONE_OF_THESE_ID } from '@mendalong/shared/contracts/questions';
import { mostUrgentFirst } from '@mendalong/shared/rules/advice';
import { careTeamLineAt } from '@mendalong/shared/rules/careTeamLine';
import { describe, expect, it } from 'vitest';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { NIGHT_PHONE, setOpeningHours } from '#dev/testing/openingHours';
import { serverForTests } from '#dev/testing/serverForTests';
import { choiceIds, idOf } from './parts';
import { starters } from './starters';

const server = serverForTests();

const question = (key) => idOf('question', key);
const choice = (key) => idOf('choice', key);

// The test clock stands at 10:00 on 1 March 2027, in New York.
async function patientOn(pathway, enrolment = {}) {
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient(enrolment);
  const actions = async () =>
    mostUrgentFirst(await clinic.nurse.alertsOf(patient)).map(({ rule }) => rule.action);
  return { patient, actions };
}

describe('the knee starter', () => {
  it.each([
    ['chest pain', ['emergency'], choiceIds('chest')],
    ['a fever and a painful calf', ['call_now'], choiceIds('fever', 'calf')],
    ['no warning sign', [], [NONE_OF_THESE_ID]],
  ])('answers %s with %j', async (_name, expected, chosenIds) => {
    const { patient, actions } = await patientOn(starters.kneeReplacement);

    await patient.answer('First days check-in', {
      [question('pain')]: 2,
      [question('wound')]: choice('clean'),
      [question('signs')]: chosenIds,
    });

    expect(await actions()).toEqual(expected);
  });

  it('says to call about a wound that is getting redder, as its article does', async () => {
    const { patient, actions } = await patientOn(starters.kneeReplacement);

    await patient.answer('First days check-in', {
      [question('pain')]: 2,
      [question('wound')]: choice('redder'),
      [question('signs')]: [NONE_OF_THESE_ID],
    });

    expect(await actions()).toEqual(['call_today']);
  });

  it.each([
    [[37.9], []],
    [[37.9, 38], ['call_today']],
    [[38.3], ['call_now']],
  ])('answers temperatures of %j with %j', async (values, expected) => {
    const { patient, actions } = await patientOn(starters.kneeReplacement);

    for (const value of values) await log(patient, { type: 'temperature', value });

    expect(await actions()).toEqual(expected);
  });
});

describe('the heart starter', () => {
  it.each([
    ['breathing', 'moving'],
    ['swelling', 'littleMore'],
    ['swelling', 'muchMore'],
    ['energy', 'tired'],
    ['energy', 'exhausted'],
  ])('says to call about worse %s alone (%s), as its article does', async (sign, answer) => {
    const { patient, actions } = await patientOn(starters.heartFailure);

    await patient.answer('First week check-in', {
      [question('signs')]: [NONE_OF_THESE_ID],
      [question('breathing')]: choice('usualBreathing'),
      [question('swelling')]: choice('usualSwelling'),
      [question('energy')]: choice('usualEnergy'),
      [question(sign)]: choice(answer),
    });

    expect(await actions()).toEqual(['call_today']);
  });

  it.each([
    [81.8, ['call_today']],
    [81.7, []],
    [78.2, ['call_today']],
  ])('answers %d kg, with a dry weight of 80, with %j', async (value, expected) => {
    const { patient, actions } = await patientOn(starters.heartFailure, {
      targets: { weight: 80 },
    });

    await log(patient, { type: 'weight', value });

    expect(await actions()).toEqual(expected);
  });
});

describe('the colonoscopy starter', () => {
  it('counts the last steps back from a test at 15:30', async () => {
    const { patient } = await patientOn(starters.colonoscopy, { startTime: '15:30' });

    const { tasks } = await patient.today();

    expect(tasks.map(({ title, dueAt }) => [title, new Date(dueAt).toISOString()])).toEqual([
      ['Drink the second half of your preparation', '2027-03-01T15:30:00.000Z'],
      ['Stop drinking', '2027-03-01T18:30:00.000Z'],
      ['Arrive for your test', '2027-03-01T19:30:00.000Z'],
    ]);
  });

  it('catches a blood thinner with no plan while the options are unanswered', async () => {
    const { patient, actions } = await patientOn(starters.colonoscopy, { startDate: '2027-03-09' });

    await patient.answer('Your medicines and health', {
      [question('needsPlan')]: choiceIds('bloodThinner'),
      [question('hasPlan')]: choice('noPlan'),
    });

    expect(await actions()).toEqual(['call_today']);
  });
});

it('Out of hours: a heart patient who is breathless at night reaches the colleague on call', async () => {
  const night = '2027-03-02T02:00:00Z';
  const clinic = await openClinic(server, { pathway: starters.heartFailure });
  const onCall = await clinic.addStaff({ role: 'admin' });
  const patient = await clinic.patient();
  await setOpeningHours(onCall, { onCallId: onCall.id });
  const { provider } = (await patient.get('/profile')).body;
  await server.travelTo(night);

  await patient.answer('First week check-in', {
    [question('signs')]: [NONE_OF_THESE_ID],
    [question('breathing')]: choice('lyingFlat'),
    [question('swelling')]: choice('usualSwelling'),
    [question('energy')]: choice('usualEnergy'),
  });

  expect(await server.messagesTo(onCall.id)).toMatchObject([{ title: 'High alert' }]);
  expect(careTeamLineAt(provider, Date.parse(night)).phone).toBe(NIGHT_PHONE);
});
