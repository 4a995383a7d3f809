import { circleSeenBy } from '@mendalong/server/dev/people/circle';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { gone, press, tick } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let mother, daughter;

beforeEach(async () => {
  const clinic = await openClinic(server);
  mother = await clinic.patient();
  daughter = await clinic.carer(mother, { canCompleteTasks: true });
});

async function openCircle() {
  await press('Account');
  await press(/Care Circle/);
}

async function phoneWithUnsentTick() {
  const phone = await openApp(server, daughter);
  phone.signal.forbiddenWords = 'POST /sync';
  await tick('Ankle pumps');
  await openCircle();
  return phone;
}

describe('a carer who leaves', () => {
  it('keeps nothing of the patient on the phone, not even a warning', async () => {
    const phone = await openApp(server, daughter);
    await openCircle();

    await press('Leave this circle');
    await press('Yes, leave');

    await screen.findByText('You have left Margaret’s care circle');
    expect(phone.storedNames()).not.toContain(mother.enrolmentId);
    expect(screen.queryByText(/no longer see Margaret/)).toBeNull();
  });

  it('sends what was waiting first', async () => {
    const phone = await phoneWithUnsentTick();
    phone.signal.forbiddenWords = undefined;

    await press('Leave this circle');
    await press('Yes, leave');

    await screen.findByText('You have left Margaret’s care circle');
    expect((await mother.task('Ankle pumps')).state).toBe('done');
  });

  it('is warned of what cannot be sent, while she is still in the circle', async () => {
    await phoneWithUnsentTick();

    await press('Leave this circle');

    await screen.findByText(/1 entry has not reached the care team/);
    expect(await circleSeenBy(mother, mother)).toHaveLength(1);
  });

  it('is shown what she left unsent, to pass it on', async () => {
    await phoneWithUnsentTick();

    await press('Leave this circle');
    await press('Leave without sending');

    await press(/no longer see Margaret/);
    expect(await screen.findByText(/Ankle pumps/)).toBeOnTheScreen();
  });
});

it('lets the patient remove a carer whose account is closed', async () => {
  await daughter.requestDeletion();
  await openAppAt(server, mother, ['Account', 'CareCircle']);
  await screen.findByText('Account closed');

  await press('Remove from circle');
  expect(await gone('Account closed', { after: () => press('Yes, remove') })).toBeNull();
});
