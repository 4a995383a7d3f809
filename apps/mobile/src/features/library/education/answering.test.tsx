import { answerQuestion, sendMark } from '@mendalong/server/dev/people/reading';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { testPathway } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { press, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

it('sends a nurse’s words as an update when a colleague has answered the question first', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const colleague = await clinic.addStaff({ name: 'Sam Reyes' });
  const [article] = testPathway.contentItems;
  const { clientId: id } = await sendMark(patient, article, 'question', 'May I shower?');
  await openAppAt(server, clinic.nurse, recordOf(patient, 'PatientEducation'));
  await press('Answer');
  await type('Answer for the patient (optional)', 'Pat it dry afterwards.');
  await answerQuestion(colleague, patient, { id }, 'From day 3.');
  await screen.findByText('Send as an update');

  await press('Send as an update');
  await screen.findByText('Update sent');

  expect(await server.sql('select audience, body from updates')).toEqual([
    { audience: 'patient', body: 'Pat it dry afterwards.' },
  ]);
});
