import { beforeEach, describe, expect, it } from 'vitest';
import { historyOf, log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const sampleAt = (time, value) => ({
  type: 'glucose',
  source: 'health_store',
  value,
  start: `2027-03-01T${time}:00Z`,
  standsFor: { count: 12, mean: 90 },
});

describe('the entry for a sensor’s day, whose latest sample was a dangerous 52,', () => {
  let clinic, patient, entry;

  beforeEach(async () => {
    clinic = await openClinic(server);
    patient = await clinic.patient();
    [entry] = await log(patient, sampleAt('11:00', 52));
  });

  const breaches = async () =>
    (await clinic.nurse.alertsOf(patient)).flatMap((alert) => alert.breaches);

  it('alerts again for a later dangerous sample', async () => {
    await revise(patient, entry, sampleAt('12:00', 50));

    expect(await breaches()).toMatchObject([{ value: 50 }, { value: 52 }]);
  });

  it('does not alert again when that sample is sent again', async () => {
    await revise(patient, entry, { standsFor: { count: 13, mean: 91 } });

    expect(await breaches()).toHaveLength(1);
  });

  it('stays deleted when that sample is sent again', async () => {
    await revise(patient, entry, { isDeleted: true });

    await revise(patient, entry);

    expect(await historyOf(clinic.nurse, patient)).toEqual([]);
  });

  it('takes a later sample after that one was deleted', async () => {
    await revise(patient, entry, { isDeleted: true });

    await revise(patient, entry, sampleAt('12:00', 95));

    expect(await historyOf(clinic.nurse, patient)).toMatchObject([{ value: 95 }]);
  });

  it('keeps a later sample when the deletion of that one arrives late', async () => {
    await revise(patient, entry, sampleAt('12:00', 95));

    await revise(patient, entry, { isDeleted: true });

    expect(await historyOf(clinic.nurse, patient)).toMatchObject([{ value: 95 }]);
  });

  it('does not call the 52 deleted when a later sample is', async () => {
    const later = sampleAt('12:00', 95);
    await revise(patient, entry, later);

    await revise(patient, entry, { ...later, isDeleted: true });

    expect(await breaches()).toMatchObject([{ value: 52, entryChange: null }]);
  });
});
