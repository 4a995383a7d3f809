import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor, ice } from '@mendalong/server/dev/testing/publishing';
import { painCheck, painQuestion, painRule } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const newRule = {
  ...painRule,
  watch: { kind: 'score', assessmentId: painCheck.id },
  threshold: 3.5,
  advice: 'Lie down and call us.',
};
const outOfFive = { ...painCheck, questions: [{ ...painQuestion, weight: 0.5 }] };

let author, phone;
beforeEach(async () => {
  const clinic = await openClinic(server);
  author = await addAuthor(clinic);
  phone = await openApp(server, await clinic.patient());
  await phone.untilStored('/plan');
  await waitFor(() => expect(phone.signal.requests).toContain('GET /live'));
});

async function publishToPhone(lists) {
  await author.editAndPublish({ ...lists, taskTemplates: [ice] });
  await screen.findByText(ice.title, { includeHiddenElements: true });
}

it('advises by a rule on the same scale that arrives during the check-in', async () => {
  await press(/^Pain check/);
  await publishToPhone({ alertRules: [newRule] });
  await phone.setReception('none');

  await choose('4');
  await press('Submit');

  expect(await screen.findByText(newRule.advice)).toBeOnTheScreen();
});

it('advises by the old scale’s rule when only Today, not the days ahead, got the new one', async () => {
  phone.signal.lostRequest = 'GET /plan';
  await publishToPhone({ assessments: [outOfFive], alertRules: [newRule] });
  await phone.setReception('none');
  phone.setClock('2027-03-02T15:00:00Z');
  phone.relaunch();
  await press(/^Pain check/);

  await choose('8');
  await press('Submit');

  expect(await screen.findByText(painRule.advice)).toBeOnTheScreen();
  expect(screen.queryByText(newRule.advice)).toBeNull();
});
