import { beforeEach, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { setOpeningHours } from '#dev/testing/openingHours';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';
import { summaryOf } from '#dev/people/exports';
import { sendUpdate } from '#dev/people/correspondence';

const server = serverForTests();
const BOTH_NUMBERS = '(202) 555-0100 or, out of hours, (202) 555-0177';
let clinic, admin, patient;

beforeEach(async () => {
  clinic = await openClinic(server);
  admin = await clinic.addStaff({ role: 'admin' });
  patient = await clinic.patient();
  await setOpeningHours(admin);
});

const lastEmail = async () => (await server.messagesTo(patient.email)).at(-1).body;

it('Out of hours: a notice about the plan gives both numbers', async () => {
  await clinic.nurse.discharge(patient);
  await server.advance({ minutes: 10 });

  expect(await lastEmail()).toContain(BOTH_NUMBERS);
});

it('Out of hours: the notice of an urgent update gives both numbers', async () => {
  await sendUpdate(clinic.nurse, patient, { isUrgent: true });
  await server.advance({ minutes: 30 });

  expect(await lastEmail()).toContain(BOTH_NUMBERS);
});

it('Out of hours: a notice leaves the other number out while there are no hours', async () => {
  await setOpeningHours(admin, { spans: [] });

  await clinic.nurse.discharge(patient);
  await server.advance({ minutes: 10 });

  expect(await lastEmail()).toContain('call (202) 555-0100, or 911');
});

it('Out of hours: the episode summary gives the other number', async () => {
  const [firstPage] = pagesOf(await summaryOf(patient, patient));

  expect(firstPage).toContain('Out of hours: (202) 555-0177');
});
