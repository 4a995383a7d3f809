import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import { pain, painCheck, painQuestion } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let clinic, patient, phone;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  phone = await openApp(server, patient);
  await phone.untilStored('/plan');
  await press('Pain check');
  await choose('3');
});

// Today lies beneath the check-in, and shows when a change has reached the phone.
const onToday = (text) => screen.queryByText(text, { includeHiddenElements: true });

const expectResponses = (responses) =>
  waitFor(async () => expect(await clinic.nurse.responsesOf(patient)).toMatchObject(responses));

it('files a check-in that was left open overnight under the day on which it is sent', async () => {
  await phone.returnNextDay(server);

  await press('Submit');

  await waitFor(async () =>
    expect(await server.sql('select due_date as date, score from assessment_responses')).toEqual([
      { date: '2027-03-02', score: 3 },
    ])
  );
});

it('keeps the questions and the answers of an open check-in across a publish', async () => {
  const question = { ...painQuestion, id: randomUUID(), text: 'How stiff is your knee?' };
  const author = await addAuthor(clinic);
  await author.editAndPublish({
    assessments: [{ ...painCheck, title: 'Knee check', questions: [question] }],
    alertRules: [],
  });
  phone.returnToApp();
  await waitFor(() => expect(onToday('Knee check')).not.toBeNull());

  await press('Submit');

  await expectResponses([{ title: 'Pain check', answers: pain(3) }]);
});

it('sends an open check-in’s answers beside those that a carer gave meanwhile', async () => {
  const carer = await clinic.carer(patient, { canCompleteTasks: true });
  await carer.answer('Pain check', pain(5));
  phone.returnToApp();
  await waitFor(() => expect(onToday('1 question')).not.toBeOnTheScreen());

  await press('Submit');

  await expectResponses([{ score: 3 }, { score: 5 }]);
});
