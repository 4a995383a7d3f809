import { describe, expect, it, vi } from 'vitest';
import { Queryable } from '#database/database';
import { historyOf, log, measurementRecords, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { fastHeartRule, pathwayWatching, weightGainRule } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

async function joinedPatient() {
  const clinic = await openClinic(server, {
    pathway: pathwayWatching(fastHeartRule, weightGainRule),
  });
  return { clinic, patient: await clinic.patient() };
}

async function send(member, ...entries) {
  return member.sync(...(await measurementRecords(member, entries)));
}

it('shows staff each reading with its source', async () => {
  const { clinic, patient } = await joinedPatient();
  const reading = { type: 'blood_pressure', value: 122, value2: 80, source: 'device' };

  await log(patient, reading);

  expect(await historyOf(clinic.nurse, patient)).toMatchObject([reading]);
});

it('refuses a vital sign outside the limits, with advice to measure again and call', async () => {
  const { patient } = await joinedPatient();

  const [result] = await send(patient, { type: 'heart_rate', value: 251 });

  expect(result).toMatchObject({
    status: 'refused',
    reason: expect.stringMatching(/measure again.*call/),
  });
});

it('saves the rest of a batch that holds a reading from next week', async () => {
  const { patient } = await joinedPatient();

  const results = await send(
    patient,
    { type: 'weight', value: 70, start: '2027-03-08T12:00:00Z' },
    { type: 'weight', value: 71 }
  );

  expect(results).toMatchObject([{ code: 'measured_in_future' }, { status: 'saved' }]);
});

it('dates a reading no later than its arrival, when the cuff’s clock is hours fast', async () => {
  const { patient } = await joinedPatient();

  await log(patient, {
    type: 'heart_rate',
    value: 80,
    start: '2027-03-02T06:00:00Z',
    source: 'device',
  });

  expect(await historyOf(patient, patient)).toMatchObject([
    { date: '2027-03-01', start: expect.stringMatching(/^2027-03-01T15:0/) },
  ]);
});

it('keeps the date of a reading from Tokyo, on a phone that is a few seconds fast', async () => {
  const { patient } = await joinedPatient();
  const start = new Date(Date.parse(await patient.serverTime()) + 15_000).toISOString();

  await log(patient, { type: 'weight', value: 70, start, date: '2027-03-02' });

  expect(await historyOf(patient, patient)).toMatchObject([{ date: '2027-03-02' }]);
});

it('spends as many statements on 20 breaching readings as on 2', async () => {
  const { clinic } = await joinedPatient();
  async function statementsFor(count) {
    const patient = await clinic.patient();
    const records = await measurementRecords(
      patient,
      Array(count).fill({ type: 'heart_rate', value: 140 })
    );
    const query = vi.spyOn(Queryable.prototype, 'query');
    await patient.sync(...records);
    const { calls, contexts } = query.mock;
    const transaction =
      contexts[calls.findIndex(([sql]) => sql.includes('insert into measurements'))];
    const statements = contexts.filter((context) => context === transaction).length;
    query.mockRestore();
    return statements;
  }

  const forTwo = await statementsFor(2);

  expect(forTwo).toBeGreaterThan(0);
  expect(await statementsFor(20)).toBe(forTwo);
});

describe('changes to one entry', () => {
  it('keeps the later edit when the earlier one arrives after it', async () => {
    const { patient } = await joinedPatient();
    const [weight] = await log(patient, { type: 'weight', value: 71 });

    await revise(patient, weight, { value: 17, changedAt: '2027-03-01T14:00:00Z' });

    expect(await historyOf(patient, patient)).toMatchObject([{ value: 71 }]);
  });

  it('applies an edit that moves the time of measuring back', async () => {
    const { patient } = await joinedPatient();
    const [weight] = await log(patient, { type: 'weight', value: 71 });

    await revise(patient, weight, { start: '2027-02-27T12:00:00Z', date: '2027-02-27' });

    expect(await historyOf(patient, patient)).toMatchObject([{ date: '2027-02-27' }]);
  });

  it('takes an entry and its edit in one batch', async () => {
    const { patient } = await joinedPatient();
    const id = crypto.randomUUID();

    await log(patient, { id, type: 'weight', value: 17 }, { id, type: 'weight', value: 71 });

    expect(await historyOf(patient, patient)).toMatchObject([{ value: 71 }]);
  });

  it('keeps an entry deleted when its deletion arrives before it does', async () => {
    const { patient } = await joinedPatient();
    const [weight] = await measurementRecords(patient, [{ type: 'weight', value: 71 }]);
    await revise(patient, weight, { isDeleted: true });

    await patient.sync(weight);

    expect(await historyOf(patient, patient)).toEqual([]);
  });

  it('does not revive a deleted reading when the device sends it again', async () => {
    const { patient } = await joinedPatient();
    const [weight] = await log(patient, { type: 'weight', value: 95, source: 'device' });
    await revise(patient, weight, { isDeleted: true });

    await revise(patient, weight);

    expect(await historyOf(patient, patient)).toEqual([]);
  });
});

describe('access', () => {
  it('refuses a reading from a carer without task permission', async () => {
    const { clinic, patient } = await joinedPatient();

    const [result] = await send(await clinic.carer(patient), { type: 'weight', value: 71 });

    expect(result.code).toBe('no_task_permission');
  });

  it('refuses steps from a carer’s health store', async () => {
    const { clinic, patient } = await joinedPatient();
    const carer = await clinic.carer(patient, { canCompleteTasks: true });

    const [result] = await send(carer, { type: 'steps', value: 9000, source: 'health_store' });

    expect(result.code).toBe('not_the_patients_phone');
  });

  it('lets a carer delete what the patient’s health store sent', async () => {
    const { clinic, patient } = await joinedPatient();
    const carer = await clinic.carer(patient, { canCompleteTasks: true });
    const [weight] = await log(patient, { type: 'weight', value: 171, source: 'health_store' });

    await revise(carer, weight, { isDeleted: true });

    expect(await historyOf(patient, patient)).toEqual([]);
  });

  it('names the carer who entered a reading', async () => {
    const { clinic, patient } = await joinedPatient();
    const carer = await clinic.carer(patient, { canCompleteTasks: true });

    await log(carer, { type: 'weight', value: 71 });

    expect(await historyOf(clinic.nurse, patient)).toMatchObject([{ carerName: carer.name }]);
  });

  it('hides the readings from another patient', async () => {
    const { clinic, patient } = await joinedPatient();
    const other = await clinic.patient();

    const reply = await other.get(`/enrolments/${patient.enrolmentId}/measurements`);

    expect(reply.status).toBe(404);
  });
});
