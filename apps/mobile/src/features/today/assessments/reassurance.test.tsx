import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain, painCheck, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { act, screen, waitFor } from '@testing-library/react-native';
import { choose, gone, press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const WORDS = 'You are in the green zone.';

let patient;
beforeEach(async () => {
  const assessments = [{ ...painCheck, reassurance: WORDS }];
  const clinic = await openClinic(server, { pathway: { ...testPathway, assessments } });
  patient = await clinic.patient();
});

async function answerWithNoSignal(level) {
  const phone = await openApp(server, patient);
  await phone.untilStored('/plan');
  await phone.setReception('none');
  await press('Pain check');
  await choose(level);
  await press('Submit');
  await screen.findByText('Back to Today');
  return phone;
}

it('says the pathway’s words, and that they are no diagnosis, with no signal', async () => {
  await answerWithNoSignal('2');

  expect(screen.getByText(WORDS)).toBeOnTheScreen();
  expect(screen.getByText(/not a diagnosis/)).toBeOnTheScreen();
});

it('keeps them on the result when Today hears of the answers before their reply comes', async () => {
  const phone = await openApp(server, patient);
  await phone.untilStored('/plan');
  phone.signal.lostRequest = 'POST /sync';
  await press('Pain check');
  await choose('2');
  await press('Submit');
  await waitFor(async () => expect((await patient.today()).assessments).toEqual([]));

  const asked = phone.signal.untilRequest('GET /today');
  phone.returnToApp();
  await asked;
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  expect(screen.getByText(WORDS)).toBeOnTheScreen();
});

it('does not say them when a rule is broken', async () => {
  await answerWithNoSignal('9');

  expect(screen.queryByText(WORDS)).toBeNull();
});

it('keeps them on Today', async () => {
  await patient.answer('Pain check', pain(2));

  await openApp(server, patient);

  expect(await screen.findByText(WORDS)).toBeOnTheScreen();
});

it('drops them when the day turns with the answers still unsent', async () => {
  const phone = await answerWithNoSignal('2');
  await press('Back to Today');
  const nextMorning = () => {
    phone.setClock('2027-03-02T14:00:00Z');
    phone.returnToApp();
  };

  expect(await gone(WORDS, { after: nextMorning })).toBeNull();
});
