import { describe, expect, it } from 'vitest';
import { adviceOf, dismiss } from '#dev/people/advice';
import { summaryOf } from '#dev/people/exports';
import { log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { fastHeartRule, noWeightRule, pathwayWatching } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painRule } from '#dev/testing/testPathway';

const server = serverForTests();
let clinic, patient;

const CALLED = { hasCalled: true };
const selfCareRule = { ...fastHeartRule, threshold: 100, severity: 'low', action: 'self_care' };

async function follow(...rules) {
  clinic = await openClinic(server, { pathway: pathwayWatching(...rules) });
  patient = await clinic.patient();
}

const pulse = (value) => ({ type: 'heart_rate', value });
const theAlert = async () => (await clinic.nurse.alertsOf(patient))[0];

async function adviceOnPulse(member, value) {
  await log(member, pulse(value));
  return (await adviceOf(member))[0];
}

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
