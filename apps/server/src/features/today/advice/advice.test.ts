import { describe, expect, it } from 'vitest';
import { adviceOf, dismiss } from '#dev/people/advice';
import { LiveClient } from '#dev/people/liveClient';
import { log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { fastHeartRule, pathwayWatching } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painRule } from '#dev/testing/testPathway';

const server = serverForTests();
let clinic, patient;

const CALLED = { hasCalled: true };
const emergencyRule = { ...fastHeartRule, action: 'emergency' };
const selfCareRule = { ...fastHeartRule, threshold: 100, severity: 'low', action: 'self_care' };

async function follow(...rules) {
  clinic = await openClinic(server, { pathway: pathwayWatching(...rules) });
  patient = await clinic.patient();
}

const addCarer = () => clinic.carer(patient, { canCompleteTasks: true });
const pulse = (value) => ({ type: 'heart_rate', value });
const theAlert = async () => (await clinic.nurse.alertsOf(patient))[0];

async function adviceOnPulse(member, value) {
  await log(member, pulse(value));
  return (await adviceOf(member))[0];
}

describe('advice on Today', () => {
  it('names the rule and the entry that broke it', async () => {
    await follow(painRule);
    const response = await patient.answerRecord('Pain check', pain(9));

    await patient.sync(response);

    expect(await adviceOf(patient)).toEqual([
      {
        rule: painRule,
        entryId: response.clientId,
        value: 9,
        occurredAt: expect.any(String),
        enteredAt: expect.any(String),
        isCorrected: false,
        isSeen: false,
      },
    ]);
  });

  it('is given once for a rule, on its latest entry', async () => {
    await follow(fastHeartRule);
    await log(patient, pulse(150));

    await log(patient, pulse(125));

    expect(await adviceOf(patient)).toMatchObject([{ value: 125 }]);
  });

  it('has the most urgent first', async () => {
    await follow({ ...painRule, action: 'call_today' }, emergencyRule);
    await patient.answer('Pain check', pain(9));

    await log(patient, pulse(150));

    expect(await adviceOf(patient)).toMatchObject([{ value: 150 }, { value: 9 }]);
  });

  it('is not given by a rule with no advice', async () => {
    await follow({ ...painRule, advice: '' });

    await patient.answer('Pain check', pain(9));

    expect(await adviceOf(patient)).toEqual([]);
  });

  it('is not given by a breach whose rule was never recorded', async () => {
    await follow(painRule);
    await patient.answer('Pain check', pain(9));

    await server.sql('update alert_breaches set rule = null, entered_by = null, entered_at = null');

    expect(await adviceOf(patient)).toEqual([]);
  });

  it.each([
    ['midnight', () => clinic.daysLater(1)],
    ['a pause', () => clinic.nurse.pause(patient)],
    [
      'the removal of its rule',
      async () => (await addAuthor(clinic)).editAndPublish({ alertRules: [] }),
    ],
  ])('outlasts %s', async (_event, happen) => {
    await follow(painRule);
    await patient.answer('Pain check', pain(9));

    await happen();

    expect(await adviceOf(patient)).toMatchObject([{ rule: painRule }]);
  });

  it('stays, marked, when its reading is deleted', async () => {
    await follow(fastHeartRule);
    const [reading] = await log(patient, pulse(150));

    await revise(patient, reading, { isDeleted: true });

    expect(await adviceOf(patient)).toMatchObject([{ isCorrected: true }]);
  });

  it('stays, as seen, when staff acknowledge the alert', async () => {
    await follow(fastHeartRule);
    await log(patient, pulse(150));

    await clinic.nurse.acknowledge(patient, await theAlert());

    expect(await adviceOf(patient)).toMatchObject([{ isSeen: true }]);
  });

  it('is unseen for an earlier reading that arrives after the acknowledgement', async () => {
    await follow(selfCareRule);
    const start = await patient.serverTime();
    await log(patient, pulse(110));
    await clinic.nurse.acknowledge(patient, await theAlert());

    await log(patient, { ...pulse(115), start });

    expect(await adviceOf(patient)).toMatchObject([{ value: 115, isSeen: false }]);
  });

  it('ends when staff resolve the alert', async () => {
    await follow(fastHeartRule);
    await log(patient, pulse(150));

    await clinic.nurse.resolve(patient, await theAlert());

    expect(await adviceOf(patient)).toEqual([]);
  });
});

describe('a carer', () => {
  it('sees the advice on their own entry', async () => {
    await follow(emergencyRule);
    const carer = await addCarer();

    await log(carer, pulse(150));

    expect(await carer.today()).toMatchObject({
      advice: [{ value: 150 }],
      hasEmergencyAdvice: false,
    });
  });

  it('is told of emergency advice on someone else’s entry, without its cause', async () => {
    await follow(emergencyRule);
    const carer = await addCarer();

    await log(patient, pulse(150));

    expect(await carer.today()).toMatchObject({ advice: [], hasEmergencyAdvice: true });
  });

  it('is told nothing of lesser advice on someone else’s entry', async () => {
    await follow({ ...fastHeartRule, action: 'call_now' });
    const carer = await addCarer();

    await log(patient, pulse(150));

    expect(await carer.today()).toMatchObject({ advice: [], hasEmergencyAdvice: false });
  });

  it('dismisses advice for themselves', async () => {
    await follow(emergencyRule);
    const carer = await addCarer();

    await dismiss(carer, await adviceOnPulse(carer, 150), CALLED);

    expect(await carer.today()).toMatchObject({ advice: [], hasEmergencyAdvice: false });
  });

  it('cannot dismiss advice for the patient', async () => {
    await follow(emergencyRule);
    const carer = await addCarer();

    await dismiss(carer, await adviceOnPulse(carer, 150), CALLED);

    expect(await adviceOf(patient)).toMatchObject([{ value: 150 }]);
  });

  it('sees no more of a rule’s advice once the patient has dismissed it', async () => {
    await follow(emergencyRule);
    const carer = await addCarer();
    await log(carer, pulse(150));

    await dismiss(patient, await adviceOnPulse(patient, 160), CALLED);

    expect(await carer.today()).toMatchObject({ advice: [], hasEmergencyAdvice: false });
  });

  it('has their open app refreshed when a reading brings advice', async () => {
    await follow(emergencyRule);
    const phone = await LiveClient.connect(await addCarer());

    await log(patient, pulse(150));

    expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
  });

  it('has their open app refreshed when the patient dismisses advice', async () => {
    await follow(emergencyRule);
    const advice = await adviceOnPulse(patient, 150);
    const phone = await LiveClient.connect(await addCarer());

    await dismiss(patient, advice, CALLED);

    expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
  });
});
