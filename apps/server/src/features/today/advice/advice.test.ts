import { describe, expect, it } from 'vitest';
import { adviceOf, dismiss } from '#dev/people/advice';
import { summaryOf } from '#dev/people/exports';
import { LiveClient } from '#dev/people/liveClient';
import { log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { addAuthor } from '#dev/testing/publishing';
import { fastHeartRule, noWeightRule, pathwayWatching } from '#dev/testing/readingRules';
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

describe('a dismissal', () => {
  it('ends advice on self-care', async () => {
    await follow(selfCareRule);

    await dismiss(patient, await adviceOnPulse(patient, 110));

    expect(await adviceOf(patient)).toEqual([]);
  });

  it('does not end advice to call that staff have not seen', async () => {
    await follow(fastHeartRule);

    await dismiss(patient, await adviceOnPulse(patient, 150));

    expect(await adviceOf(patient)).toHaveLength(1);
  });

  it('that came too early does not count once staff have seen the advice', async () => {
    await follow(fastHeartRule);
    await dismiss(patient, await adviceOnPulse(patient, 150));

    await clinic.nurse.acknowledge(patient, await theAlert());

    expect(await adviceOf(patient)).toHaveLength(1);
  });

  it('ends advice to call that staff have seen', async () => {
    await follow(fastHeartRule);
    const advice = await adviceOnPulse(patient, 150);
    await clinic.nurse.acknowledge(patient, await theAlert());

    await dismiss(patient, advice);

    expect(await adviceOf(patient)).toEqual([]);
  });

  it('ends advice to call with "I have called"', async () => {
    await follow(fastHeartRule);

    await dismiss(patient, await adviceOnPulse(patient, 150), CALLED);

    expect(await adviceOf(patient)).toEqual([]);
  });

  it('leaves the alert open', async () => {
    await follow(fastHeartRule);

    await dismiss(patient, await adviceOnPulse(patient, 150), CALLED);

    expect(await theAlert()).toMatchObject({ state: 'open' });
  });

  it('with "I have called" is in the episode summary', async () => {
    await follow(fastHeartRule);
    await dismiss(patient, await adviceOnPulse(patient, 150), CALLED);

    const pages = pagesOf(await summaryOf(clinic.nurse, patient));

    expect(pages.join(' ')).toContain('Margaret Okafor answered “I have called”');
  });

  it('counts when it arrives before its entry', async () => {
    await follow(painRule);
    const response = await patient.answerRecord('Pain check', pain(9));
    await dismiss(patient, { entryId: response.clientId, rule: painRule, value: 9 }, CALLED);

    await patient.sync(response);

    expect(await adviceOf(patient)).toEqual([]);
  });

  it('does not cover a reading that is entered later, whenever it was measured', async () => {
    await follow(fastHeartRule);
    const start = await patient.serverTime();
    await dismiss(patient, await adviceOnPulse(patient, 150), CALLED);

    await log(patient, { ...pulse(160), start });

    expect(await adviceOf(patient)).toMatchObject([{ value: 160 }]);
  });

  it('does not cover an edit of the reading', async () => {
    await follow(fastHeartRule);
    const [reading] = await log(patient, pulse(150));
    await dismiss(patient, (await adviceOf(patient))[0], CALLED);

    await revise(patient, reading, { value: 170 });

    expect(await adviceOf(patient)).toMatchObject([{ value: 170, isCorrected: false }]);
  });

  it('ends advice on a missing reading', async () => {
    await follow({ ...noWeightRule, advice: 'Please weigh yourself.' });
    await clinic.daysLater(4);
    const [advice] = await adviceOf(patient);

    await dismiss(patient, advice);

    expect(await adviceOf(patient)).toEqual([]);
  });

  it('still works after a discharge', async () => {
    await follow(selfCareRule);
    const advice = await adviceOnPulse(patient, 110);
    await clinic.nurse.discharge(patient);

    await dismiss(patient, advice);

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
