import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { historyOf, log, measurementRecords } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { fastHeartRule, pathwayWatching, weightGainRule } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

const SAVED = { status: 'saved' };
const PAST_CAP = { status: 'refused', code: 'too_many_entries' };
/** On the day of joining, for a patient whose plan starts then. */
const READINGS_AT_FIRST = 9000;

const pulse = (value, fields) => ({ type: 'heart_rate', value, ...fields });

/** A patient who joins on Monday 1 March, and has already sent this many of something. */
async function patientWith(tally, count, pathway) {
  const clinic = await openClinic(server, pathway && { pathway });
  const patient = await clinic.patient();
  await server.sql('insert into sync_tallies values ($1, $2, $3)', [
    patient.enrolmentId,
    tally,
    count,
  ]);
  const send = async (...entries) => patient.sync(...(await measurementRecords(patient, entries)));
  return { nurse: clinic.nurse, patient, send, alerts: () => clinic.nurse.alertsOf(patient) };
}

const withNoRoom = (...rules) =>
  patientWith('measurement', READINGS_AT_FIRST, pathwayWatching(...rules));

describe('A cap', () => {
  it('takes 500 sleeps for one date, and refuses the next', async () => {
    const { send } = await patientWith('task', 1);
    const sleep = {
      type: 'sleep',
      value: 1,
      start: '2027-02-28T12:00:00Z',
      end: '2027-02-28T13:00:00Z',
    };
    for (let batch = 0; batch < 4; batch += 1) await send(...Array(100).fill(sleep));
    await send(...Array(99).fill(sleep));

    expect(await send(sleep, sleep)).toMatchObject([SAVED, PAST_CAP]);
  });

  it('on one type and date holds back no other', async () => {
    const { send } = await patientWith('measurement heart_rate 2027-03-01', 2500);

    const results = await send(pulse(70), pulse(70, { start: '2027-02-28T12:00:00Z' }), {
      type: 'weight',
      value: 70,
    });

    expect(results).toMatchObject([PAST_CAP, SAVED, SAVED]);
  });

  it('on an episode is not escaped by choosing other dates', async () => {
    const { send } = await withNoRoom();

    expect(await send(pulse(70, { start: '1999-01-01T12:00:00Z' }))).toMatchObject([PAST_CAP]);
  });

  it('on an episode has room for a refused entry the next day', async () => {
    const { patient } = await withNoRoom();
    const [record] = await measurementRecords(patient, [pulse(70)]);
    await patient.sync(record);
    await server.advance({ days: 1 });

    expect(await patient.sync(record)).toMatchObject([SAVED]);
  });

  it('on imports leaves room for what a person enters', async () => {
    const { send } = await patientWith('import', READINGS_AT_FIRST);

    expect(await send(pulse(70, { source: 'health_store' }), pulse(70))).toMatchObject([
      PAST_CAP,
      SAVED,
    ]);
  });

  it('counts a record that is sent again once', async () => {
    const { patient, send } = await patientWith('measurement', READINGS_AT_FIRST - 2);
    const [record] = await log(patient, pulse(70));
    await patient.sync(record);

    expect(await send(pulse(71), pulse(72))).toMatchObject([SAVED, PAST_CAP]);
  });

  it('keeps no count of what was refused', async () => {
    const { patient, send } = await withNoRoom();

    await send(pulse(70), pulse(71));

    expect(
      await server.sql('select name, count from sync_tallies where enrolment_id = $1', [
        patient.enrolmentId,
      ])
    ).toEqual([{ name: 'measurement', count: READINGS_AT_FIRST }]);
  });

  it('on notes holds back no tick', async () => {
    const { patient } = await patientWith('task_note 2027-03-01', 200);
    const task = await patient.task('Ankle pumps');

    const results = await patient.sync(
      await patient.noteRecord(task, 'Sore'),
      await patient.taskRecord(task)
    );

    expect(results).toMatchObject([PAST_CAP, SAVED]);
  });
});

describe('Past a cap', () => {
  it('a dangerous reading is not stored, but its alert reaches the nurse', async () => {
    const { nurse, patient, send, alerts } = await withNoRoom();

    await send(pulse(180));

    expect(await historyOf(nurse, patient)).toEqual([]);
    expect(await alerts()).toMatchObject([{ state: 'open', breaches: [{ value: 180 }] }]);
    expect(await server.messagesTo(nurse.id)).toHaveLength(1);
  });

  it('a worse edit reopens the alert that the entry had raised', async () => {
    const { nurse, patient, send, alerts } = await patientWith(
      'measurement',
      READINGS_AT_FIRST - 1
    );
    const [{ id }] = await log(patient, pulse(140));
    await nurse.acknowledge(patient, (await alerts())[0]);

    await send(pulse(190, { id }));

    expect(await alerts()).toMatchObject([{ state: 'open', breachCount: 2 }]);
  });

  it('a rise is counted from the stored readings', async () => {
    const { patient, send, alerts } = await patientWith(
      'measurement',
      READINGS_AT_FIRST - 1,
      pathwayWatching(weightGainRule)
    );
    await log(patient, { type: 'weight', value: 70, start: '2027-02-28T12:00:00Z' });

    await send({ type: 'weight', value: 73 });

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 3 }] }]);
  });

  it('one reading is enough for a rule that asks for two in a row', async () => {
    const { send, alerts } = await withNoRoom({ ...fastHeartRule, inARow: 2 });

    await send(pulse(125));

    expect(await alerts()).toMatchObject([{ rule: { inARow: 2 }, breaches: [{ value: 125 }] }]);
  });

  it('a dangerous answer opens its alert', async () => {
    const { patient, alerts } = await patientWith('response 2027-03-01', 200);

    expect(await patient.answer('Pain check', pain(9))).toMatchObject([PAST_CAP]);
    expect(await alerts()).toMatchObject([{ state: 'open', breaches: [{ value: 9 }] }]);
  });

  it('a dangerous answer is stored when it is sent again with room for it', async () => {
    const { patient } = await patientWith('response', 900);
    const record = await patient.answerRecord('Pain check', pain(9));
    expect(await patient.sync(record)).toMatchObject([PAST_CAP]);
    await server.advance({ days: 1 });

    expect(await patient.sync(record)).toMatchObject([SAVED]);
  });

  it('a report of a reading outside the limits opens its alert', async () => {
    const { patient, alerts } = await patientWith('out_of_range 2027-03-01', 100);
    const change = await patient.newChange();

    await patient.sync({
      ...change,
      kind: 'out_of_range',
      id: randomUUID(),
      type: 'glucose',
      meterSays: 'high',
      measuredAt: change.changedAt,
    });

    expect(await alerts()).toMatchObject([{ state: 'open', breaches: [{ valueLabel: 'high' }] }]);
  });

  it('a record that is sent again breaks its rule once', async () => {
    const { patient, alerts } = await withNoRoom();
    const [record] = await measurementRecords(patient, [pulse(180)]);

    await patient.sync(record);
    await patient.sync(record);

    expect(await alerts()).toMatchObject([{ breachCount: 1 }]);
  });
});

describe('An alert that 501 refused readings have broken', () => {
  async function flooded() {
    const scene = await withNoRoom();
    await scene.send(pulse(240, { start: '2027-03-01T00:00:00Z' }));
    for (let batch = 0; batch < 5; batch += 1) await scene.send(...Array(100).fill(pulse(150)));
    const [alert] = await scene.alerts();
    return { ...scene, alert };
  }

  it('counts them all, and lists the latest 200 and the worst', async () => {
    const { alert } = await flooded();

    expect(alert.breachCount).toBe(501);
    expect(alert.breaches.map(({ value }) => value)).toEqual([...Array(200).fill(150), 240]);
  });

  it('stores only the listed ones and the last batch', async () => {
    const { alert } = await flooded();

    const stored = await server.sql('select from alert_breaches where alert_id = $1', [alert.id]);

    expect(stored).toHaveLength(301);
  });

  it('is not acknowledged by a nurse who has not seen its next breach', async () => {
    const { nurse, patient, send, alert } = await flooded();
    await send(pulse(160));

    const reply = await nurse.post(
      `/enrolments/${patient.enrolmentId}/alerts/${alert.id}/acknowledge`,
      { seenBreaches: 201, seenBreachCount: 501 }
    );

    expect(reply.status).toBe(409);
  });

  it('can be acknowledged from an app that counts only what is listed', async () => {
    const { nurse, patient, alert, alerts } = await flooded();

    await nurse.acknowledge(patient, alert);

    expect(await alerts()).toMatchObject([{ state: 'acknowledged' }]);
  });
});

it('keeps a breach in the timeline once its alert no longer lists it', async () => {
  const { nurse, patient, send } = await patientWith('measurement', 1);
  await send(pulse(150, { start: '2027-02-27T12:00:00Z' }));
  await send(pulse(140), pulse(160));
  for (let batch = 0; batch < 2; batch += 1) await send(...Array(100).fill(pulse(150)));

  const { body } = await nurse.get(`/enrolments/${patient.enrolmentId}/timeline`);

  const days = body.items.filter(({ kind }) => kind === 'breach').map(({ date }) => date);
  expect(days).toEqual(['2027-03-01', '2027-02-27']);
});
