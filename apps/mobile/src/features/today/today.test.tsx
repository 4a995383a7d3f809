import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, press, pullToRefresh, tick } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { TaskRowView } from '#features/tasks/components/TaskRowView.tsx';
import { StageHero } from './components/StageHero';

const server = serverForTests();

async function openToday(options = {}) {
  const clinic = await openClinic(server);
  const patient = await clinic.patient(options);
  return { patient, phone: await openApp(server, patient) };
}

it('counts down the days before the start', async () => {
  await openToday({ stageDay: -2 });

  expect(await screen.findByText('3 days to go')).toBeOnTheScreen();
});

it('stops the countdown while the plan is paused', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ stageDay: -2 });
  await clinic.nurse.pause(patient);

  await openApp(server, patient);

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
  expect(screen.queryByText('3 days to go')).toBeNull();
});

it('says which date it counts down to', async () => {
  await openToday({ stageDay: -2 });

  expect(await screen.findByText('until Thursday, March 4')).toBeOnTheScreen();
});

it('does not move a paused patient on to the stages after the operation', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ stageDay: 0 });
  await clinic.nurse.pause(patient);
  await server.advance({ days: 2 });

  await openApp(server, patient);

  await screen.findByText('Paused');
  expect(screen.queryByText('First week')).toBeNull();
});

it('re-renders a ticked task’s row, and neither the other rows nor the screen', async () => {
  const { phone } = await openToday();
  await phone.untilStored('/today');
  await phone.setReception('stalled');
  phone.relaunch();
  await screen.findByText('0 of 2 done');
  // A view gets a new props object each time that the component around it renders.
  const propsOfViews = () => ({
    hero: screen.UNSAFE_getByType(StageHero).props,
    tickedRow: screen.UNSAFE_getAllByType(TaskRowView)[0].props,
    otherRow: screen.UNSAFE_getAllByType(TaskRowView)[1].props,
  });
  const before = propsOfViews();

  await tick('Take your medicine');
  await screen.findByText('1 of 2 done');

  const after = propsOfViews();
  expect(Object.keys(after).filter((view) => after[view] !== before[view])).toEqual(['tickedRow']);
});

it('leaves a ticked task in its place for a moment, and then folds it away', async () => {
  await openToday();

  await tick('Ankle pumps');

  await screen.findByRole('checkbox', { name: 'Ankle pumps', checked: true });
  expect(screen.queryByText('Done today')).toBeNull();
  await screen.findByText('Done today');
  expect(screen.queryByText('Ankle pumps')).toBeNull();
});

it('undoes a task that has been folded away', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.sync(await patient.taskRecord(await patient.task('Ankle pumps')));
  await openApp(server, patient);
  await press('Done today');

  await tick('Ankle pumps');

  expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen();
});

describe('finishing the day', () => {
  async function patientWithAllDoneBut(title) {
    const patient = await (await openClinic(server)).patient();
    await patient.answer('Pain check', pain(2));
    const others = (await patient.today()).tasks.filter((task) => task.title !== title);
    for (const task of others) await patient.sync(await patient.taskRecord(task));
    return patient;
  }

  it('is felt at the last tick', async () => {
    const phone = await openApp(server, await patientWithAllDoneBut('Ankle pumps'));

    await tick('Ankle pumps');

    await waitFor(() => expect(phone.device.haptics.successes).toBe(1));
  });

  it('is not felt again when the app is opened later', async () => {
    const phone = await openApp(server, await patientWithAllDoneBut(null));

    await screen.findByText("You're all set for today.");

    expect(phone.device.haptics.successes).toBe(0);
  });
});

it('calls the care team from Get help with no signal', async () => {
  const { phone } = await openToday();
  await phone.setReception('none');

  await press('Get help');
  await press('Call (202) 555-0100');

  expect(phone.device.system.openedUrls).toEqual(['tel:+12025550100']);
});

it('says that the care team has seen what was reported', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.answer('Pain check', pain(9));
  const [alert] = await clinic.nurse.alertsOf(patient);
  await clinic.nurse.acknowledge(patient, alert);

  await openApp(server, patient);

  expect(
    await screen.findByText(/^Your care team has seen the answers from Mar 1, 10:00/)
  ).toBeOnTheScreen();
});

const NOT_MONITORED = 'Nobody is monitoring this plan any more. If you need help, call.';

it('tells a discharged patient on Today that nobody is monitoring', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openApp(server, patient);
  await screen.findByText('Ankle pumps');
  await clinic.nurse.discharge(patient);

  pullToRefresh();

  expect(await screen.findByText(NOT_MONITORED)).toBeOnTheScreen();
  expect(screen.queryByText("You're all set for today.")).toBeNull();
});

it('adds to the advice that nobody is monitoring, for an answer finished after discharge', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const phone = await openApp(server, patient);
  await press('Pain check');
  await choose('9');
  await clinic.nurse.discharge(patient);
  phone.returnToApp();

  await press('Submit');

  expect(await screen.findByText(NOT_MONITORED)).toBeOnTheScreen();
  expect(screen.getByText('Contact your care team today.')).toBeOnTheScreen();
});
