import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { choose, press, pullToRefresh, tick } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { TaskCardView } from '#features/tasks/components/TaskCard.tsx';
import { DoneCountView, TaskListView } from './components/TaskList';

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

it('re-renders a ticked task’s card and the day’s count, and not the list', async () => {
  const { phone } = await openToday();
  await phone.untilStored('/today');
  await phone.setReception('stalled');
  phone.relaunch();
  await screen.findByText('0 of 2 done');
  // A view gets a new props object each time that the component around it renders.
  const propsOfViews = () => ({
    list: screen.UNSAFE_getByType(TaskListView).props,
    count: screen.UNSAFE_getByType(DoneCountView).props,
    tickedCard: screen.UNSAFE_getAllByType(TaskCardView)[0].props,
    otherCard: screen.UNSAFE_getAllByType(TaskCardView)[1].props,
  });
  const before = propsOfViews();

  await tick('Ankle pumps');
  await screen.findByText('1 of 2 done');

  const after = propsOfViews();
  expect(Object.keys(after).filter((view) => after[view] !== before[view])).toEqual([
    'count',
    'tickedCard',
  ]);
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
