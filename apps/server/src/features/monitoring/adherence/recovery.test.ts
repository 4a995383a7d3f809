import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();
let clinic, patient;

const CLOSED_BY_ITSELF = {
  state: 'resolved',
  handledAt: null,
  history: [{ kind: 'recovered', name: null }],
};

const alerts = () => clinic.nurse.alertsOf(patient);

async function dipAndRecover() {
  await patient.skip('Ankle pumps');
  await patient.complete('Ankle pumps');
}

describe('a low adherence alert', () => {
  beforeEach(async () => {
    clinic = await openClinic(server);
    patient = await clinic.patient();
  });

  it('closes itself after later ticks', async () => {
    await dipAndRecover();

    expect(await alerts()).toMatchObject([CLOSED_BY_ITSELF]);
  });

  it('leaves the dashboard when it closes itself', async () => {
    await dipAndRecover();

    expect(await clinic.nurse.dashboard()).toMatchObject([{ openAlerts: { low: 0 } }]);
  });

  it('closes itself when an undo leaves nothing settled', async () => {
    await patient.skip('Ankle pumps');

    await patient.undo('Ankle pumps');

    expect(await alerts()).toMatchObject([CLOSED_BY_ITSELF]);
  });

  it('closes itself when yesterday’s ticks arrive late', async () => {
    const { tasks } = await patient.today();
    const ticks = await Promise.all(tasks.map((task) => patient.taskRecord(task)));
    await clinic.daysLater(1);

    await patient.sync(...ticks);

    expect(await alerts()).toMatchObject([CLOSED_BY_ITSELF]);
  });

  it('closes itself when a postponement withdraws the misses', async () => {
    await clinic.daysLater(2);

    await clinic.nurse.changeStartDate(patient, '2027-03-20');

    expect(await alerts()).toMatchObject([CLOSED_BY_ITSELF]);
  });

  it('closes itself at midnight if it was already stale', async () => {
    await patient.skip('Ankle pumps');
    await server.sql(`update task_instances set state = 'done', changed_at = now()`);

    await clinic.daysLater(1);

    expect(await alerts()).toMatchObject([CLOSED_BY_ITSELF]);
  });

  it('stays open when its misses have only grown old', async () => {
    await clinic.daysLater(1);
    await clinic.nurse.pause(patient);

    await clinic.daysLater(14);

    expect(await alerts()).toMatchObject([{ state: 'open', currentAdherencePct: null }]);
  });

  it('stays open while adherence is better but still low', async () => {
    await patient.skip('Ankle pumps');

    await patient.complete('Take your medicine');

    expect(await alerts()).toMatchObject([{ state: 'open', currentAdherencePct: 50 }]);
  });

  it('stays once acknowledged, with today’s figure beside the one that raised it', async () => {
    await patient.skip('Ankle pumps');
    await clinic.nurse.acknowledge(patient, (await alerts())[0]);

    await patient.complete('Ankle pumps');

    expect(await alerts()).toMatchObject([
      { state: 'acknowledged', currentAdherencePct: 100, breaches: [{ value: 0 }] },
    ]);
  });

  it('closes no other alert with it', async () => {
    await patient.answer('Pain check', pain(9));
    await patient.skip('Ankle pumps');

    await patient.undo('Ankle pumps');

    expect(await alerts()).toMatchObject([{ state: 'open' }, CLOSED_BY_ITSELF]);
  });

  it('reopens for another dip on the same day', async () => {
    await dipAndRecover();

    await patient.skip('Take your medicine');

    expect(await alerts()).toMatchObject([
      {
        state: 'open',
        breaches: [{ value: 50 }, { value: 0 }],
        history: [{ kind: 'recovered' }, { kind: 'reopened' }],
      },
    ]);
  });

  it('starts no quiet days by closing itself', async () => {
    await dipAndRecover();
    await patient.complete('Take your medicine');

    await clinic.daysLater(2);

    expect(await alerts()).toMatchObject([{ state: 'open' }, CLOSED_BY_ITSELF]);
  });
});

describe('a pathway’s own high adherence alert', () => {
  const rule = {
    id: randomUUID(),
    watch: { kind: 'adherence' },
    operator: 'lt',
    threshold: 40,
    severity: 'high',
    advice: '',
  };
  const timesTold = async () => (await server.sql('select from dispatches')).length;

  beforeEach(async () => {
    clinic = await openClinic(server, { pathway: { ...testPathway, alertRules: [rule] } });
    patient = await clinic.patient();
  });

  it('does not escalate once it has closed itself', async () => {
    await dipAndRecover();

    await server.advance({ minutes: 16 });

    expect(await timesTold()).toBe(1);
  });

  it('tells the nurse again when it reopens', async () => {
    await dipAndRecover();

    await patient.skip('Ankle pumps');

    expect(await timesTold()).toBe(2);
  });

  it('does not hold up a discharge once it has closed itself', async () => {
    await dipAndRecover();

    expect((await clinic.nurse.discharge(patient)).status).toBe(204);
  });

  it('stays open while the figure breaks a threshold that was raised since', async () => {
    await patient.skip('Ankle pumps');
    await clinic.nurse.put(`/enrolments/${patient.enrolmentId}/thresholds/${rule.id}`, {
      threshold: 80,
    });

    await patient.complete('Take your medicine');

    expect(await alerts()).toMatchObject([{ state: 'open', history: [] }]);
  });
});
