import { beforeEach, describe, expect, it } from 'vitest';
import { adviceOf, dismiss } from '#dev/people/advice';
import { log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painRule } from '#dev/testing/testPathway';

const server = serverForTests();
let clinic, nurse, colleague, patient, painCheck;

beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  colleague = await clinic.addStaff({ name: 'Sam Reyes' });
  patient = await clinic.patient();
  painCheck = await patient.assessment('Pain check');
});

const theAlert = async () => (await nurse.alertsOf(patient))[0];
const steps = async () => (await theAlert()).history.map(({ kind, name }) => [kind, name]);

async function reportPain(level) {
  await patient.sync(await patient.responseRecord(painCheck, pain(level)));
  return theAlert();
}

const addNote = (staff, alert, note) =>
  staff.post(`/enrolments/${patient.enrolmentId}/alerts/${alert.id}/notes`, { note });

describe('an alert’s history', () => {
  it('keeps one nurse’s acknowledgement when another resolves it', async () => {
    const alert = await reportPain(9);
    await nurse.acknowledge(patient, alert);
    const [acknowledgement] = (await theAlert()).history;
    await server.advance({ minutes: 90 });

    await colleague.resolve(patient, alert, 'Phoned.');

    expect((await theAlert()).history).toMatchObject([
      { kind: 'acknowledged', name: 'Nora Lindqvist', at: acknowledgement.at },
      { kind: 'resolved', name: 'Sam Reyes', note: 'Phoned.' },
    ]);
  });

  it('keeps the acknowledgements before and after a reopening', async () => {
    await nurse.acknowledge(patient, await reportPain(9));

    await nurse.acknowledge(patient, await reportPain(10));

    expect(await steps()).toEqual([
      ['acknowledged', 'Nora Lindqvist'],
      ['reopened', null],
      ['acknowledged', 'Nora Lindqvist'],
    ]);
  });

  it('has no reopening for a further breach of an open alert', async () => {
    await reportPain(9);

    await reportPain(10);

    expect(await steps()).toEqual([]);
  });

  it('names both nurses who acknowledged it', async () => {
    const alert = await reportPain(9);
    await nurse.acknowledge(patient, alert);

    await colleague.acknowledge(patient, alert);

    expect(await steps()).toEqual([
      ['acknowledged', 'Nora Lindqvist'],
      ['acknowledged', 'Sam Reyes'],
    ]);
  });

  it.each([
    [true, [['called', 'Margaret Okafor']]],
    [false, []],
  ])('lists dismissed advice only with "I have called" (%s)', async (hasCalled, expected) => {
    await reportPain(9);
    const [advice] = await adviceOf(patient);

    await dismiss(patient, advice, { hasCalled });

    expect(await steps()).toEqual(expected);
  });
});

describe('a second try after a lost reply', () => {
  it.each([
    ['acknowledged', (alert) => nurse.acknowledge(patient, alert)],
    ['resolved', (alert) => nurse.resolve(patient, alert)],
    ['noted', (alert) => addNote(nurse, alert, 'Phoned too.')],
  ])('succeeds, and is %s once', async (kind, send) => {
    const alert = await reportPain(9);
    await send(alert);

    const reply = await send(alert);

    expect(reply.status).toBe(204);
    expect(await steps()).toEqual([[kind, 'Nora Lindqvist']]);
  });

  it('does not claim to have kept other words than the first', async () => {
    const alert = await reportPain(9);
    await nurse.resolve(patient, alert, 'Phoned.');

    const reply = await nurse.resolve(patient, alert, 'Phoned, and changed the dose.');

    expect(reply.body.code).toBe('alert_resolved');
  });
});

describe('once a colleague has resolved it', () => {
  let alert;

  beforeEach(async () => {
    alert = await reportPain(9);
    await colleague.resolve(patient, alert, 'Phoned.');
  });

  it('refuses to resolve it again, even in the same words', async () => {
    expect((await nurse.resolve(patient, alert, 'Phoned.')).body.code).toBe('alert_resolved');
  });

  it('adds the nurse’s note after theirs', async () => {
    await addNote(nurse, alert, 'Spoke to her son.');

    expect(await theAlert()).toMatchObject({
      handledByName: 'Sam Reyes',
      note: 'Phoned.',
      history: [{ note: 'Phoned.' }, { name: 'Nora Lindqvist', note: 'Spoke to her son.' }],
    });
  });
});

describe('a breach', () => {
  it('has the threshold that it broke', async () => {
    await reportPain(9);
    await nurse.put(`/enrolments/${patient.enrolmentId}/thresholds/${painRule.id}`, {
      threshold: 4,
    });

    const { breaches } = await reportPain(5);

    expect(breaches).toMatchObject([
      { value: 5, threshold: 4 },
      { value: 9, threshold: 7 },
    ]);
  });

  it('keeps both numbers of a blood pressure that is edited afterwards', async () => {
    const [reading] = await log(patient, { type: 'blood_pressure', value: 190, value2: 100 });

    await revise(patient, reading, { value: 130, value2: 80 });

    expect((await theAlert()).breaches).toMatchObject([
      { value: 190, pressure: { systolic: 190, diastolic: 100 } },
    ]);
  });
});
