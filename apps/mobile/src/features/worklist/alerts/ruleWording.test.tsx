import { openClinic } from '@mendalong/server/dev/testing/clinic';
import {
  painCheck,
  painQuestion,
  painRule,
  testPathway,
} from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { press } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const [mild, severe, unbearable] = ['Mild', 'Severe', 'Unbearable'].map((label, points) => ({
  id: randomUUID(),
  label,
  points,
}));
const question = { ...painQuestion, type: 'single', options: [mild, severe, unbearable] };
const pathway = {
  ...testPathway,
  assessments: [{ ...painCheck, questions: [question] }],
  alertRules: [{ ...painRule, threshold: 0, severity: 'medium' }],
};

async function openPatientInSeverePain() {
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient();
  await patient.answer('Pain check', { [question.id]: severe.id });
  await openAppAt(server, clinic.nurse, recordOf(patient));
}

it('shows in an alert what the patient chose, and not its points', async () => {
  await openPatientInSeverePain();

  // Once on the alert, and once among the latest answers.
  await waitFor(() => expect(screen.getAllByText('Severe')).toHaveLength(2));
  expect(screen.getByText('How bad is your pain?')).toBeOnTheScreen();
});

it('names the choices that would raise an alert for the patient', async () => {
  await openPatientInSeverePain();

  await press('Alert thresholds');

  expect(await screen.findByText(/is “Severe” or “Unbearable”$/)).toBeOnTheScreen();
});
