import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { tablesHolding } from '#dev/testing/searchDatabase';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

let clinic, patient, carer;

async function purge(person) {
  await bodyOf(person.requestDeletion());
  await clinic.daysLater(28);
}

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  carer = await clinic.carer(patient, { name: 'Grace Okafor' });
  await clinic.nurse.decide(patient, {
    action: 'set_appointment',
    appointmentId: randomUUID(),
    title: 'Wound check',
    date: '2027-03-09',
    time: '09:00',
    place: 'Home of Grace Okafor',
    note: 'Grace Okafor will let us in',
  });
  await carer.confirmChanges(1);
});

it('keeps a change and its confirmation without the carer’s name', async () => {
  await purge(carer);

  expect(await clinic.nurse.changesOf(patient)).toMatchObject([
    {
      decision: { title: 'Wound check', place: 'Home of […]', note: '[…] will let us in' },
      confirmations: [{ role: 'carer', name: null }],
    },
  ]);
});

it('leaves nothing of a patient’s changes', async () => {
  await purge(patient);

  expect(await tablesHolding(server, ['Wound check', patient.enrolmentId])).toEqual([]);
});
