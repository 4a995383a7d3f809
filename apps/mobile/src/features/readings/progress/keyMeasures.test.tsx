import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import {
  pain,
  painCheck,
  painQuestion,
  testPathway,
} from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, press } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const keyPain = {
  id: randomUUID(),
  kind: 'question',
  name: 'Pain',
  questions: [{ assessmentId: painCheck.id, questionId: painQuestion.id }],
};
const yesterday = '2027-02-28T12:00:00Z';
let clinic, patient;

async function enrolWith(keyMeasures) {
  clinic = await openClinic(server, { pathway: { ...testPathway, keyMeasures } });
  patient = await clinic.patient();
}

describe('a key question', () => {
  beforeEach(() => enrolWith([keyPain]));

  it('has a sentence that compares it with an earlier answer', async () => {
    await patient.answer('Pain check', pain(6));
    await clinic.daysLater(5);
    await patient.answer('Pain check', pain(3));

    await openAppAt(server, patient, ['Progress']);

    expect(await screen.findByText('Pain is 3 out of 10, down from 6 on Mar 1.')).toBeOnTheScreen();
  });

  it('gives its limit in words', async () => {
    await patient.answer('Pain check', pain(6));

    await openAppAt(server, patient, ['Progress']);

    expect(await screen.findByText('Above 7')).toBeOnTheScreen();
  });

  it('includes a first answer that is still waiting to be sent', async () => {
    const phone = await openApp(server, patient);
    await phone.untilStored('/progress');
    await press(/^Pain check/);
    await phone.setReception('none');
    await choose('2');
    await press('Submit');
    await phone.untilStored('outbox');

    phone.relaunch();
    await press(/^Progress/);

    expect(await screen.findByText('Pain is 2 out of 10.')).toBeOnTheScreen();
  });

  it('opens its whole chart for a nurse', async () => {
    await patient.answer('Pain check', pain(6));
    await openAppAt(server, clinic.nurse, recordOf(patient, 'PatientProgress'));

    await press(/^Pain is 6/);

    expect(await screen.findByText('Day by day')).toBeOnTheScreen();
  });
});

describe('a measure that is not key', () => {
  beforeEach(async () => {
    await enrolWith([keyPain]);
    await patient.answer('Pain check', pain(6));
    await log(
      patient,
      { type: 'steps', value: 1200, start: yesterday },
      { type: 'steps', value: 300 }
    );
    await openAppAt(server, patient, ['Progress']);
  });

  it('is a row with its latest value, and no chart', async () => {
    expect(await screen.findByRole('button', { name: '300 steps' })).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Chart of Steps/ })).toBeNull();
  });

  it('opens its chart, where today’s count is not compared with a whole day', async () => {
    await press(/^Steps/);

    expect(
      await screen.findByText('The total was 1,200 steps yesterday. Today so far: 300 steps.')
    ).toBeOnTheScreen();
  });
});

it('leads with a score where the pathway marks no key measure', async () => {
  await enrolWith([]);
  await patient.answer('Pain check', pain(6));

  await openAppAt(server, patient, ['Progress']);

  expect(await screen.findByText('The score is 6 out of 10.')).toBeOnTheScreen();
});

it('begins the chart on the day that its sentence calls a week ago', async () => {
  await enrolWith([]);
  const weekAgo = { type: 'heart_rate', value: 80, start: '2027-02-22T15:00:00Z' };
  await log(patient, weekAgo, { type: 'heart_rate', value: 70 });

  await openAppAt(server, patient, ['Progress']);

  await screen.findByText(/down from 80 bpm a week ago/);
  expect(screen.getByRole('img', { name: /Feb 22, 2027 to Mar 1, 2027/ })).toBeOnTheScreen();
});
