import { beforeEach, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();
const BY_TEXT = { channel: 'sms', email: '', phone: '+12025550143' };

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

const detail = () => clinic.nurse.detailOf(patient);

it('gives the number of a carer who has joined', async () => {
  await clinic.carer(patient, BY_TEXT);

  expect((await detail()).carers).toMatchObject([{ name: 'Grace Okafor', phone: BY_TEXT.phone }]);
});

it('leaves out a carer who has only been invited, since the number may not be theirs', async () => {
  await clinic.carerInvite(patient, BY_TEXT);

  expect((await detail()).carers).toEqual([]);
});

it('names an assessment until it is answered', async () => {
  expect((await detail()).unansweredAssessments).toEqual(['Pain check']);

  await patient.answer('Pain check', pain(2));

  expect((await detail()).unansweredAssessments).toEqual([]);
});

it('counts the days of a silence', async () => {
  await clinic.daysLater(4);

  expect((await detail()).silentDays).toBe(4);
});
