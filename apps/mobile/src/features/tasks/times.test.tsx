import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { aspirinAt, march, pathwayOf, timesAt } from '@mendalong/server/dev/testing/doses';
import { contentItem, taskTemplate } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, press, select, tick } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let clinic, patient, phone;

async function join(...templates) {
  clinic = await openClinic(server, { pathway: pathwayOf(...templates) });
  patient = await clinic.patient();
}

async function openAt(instant) {
  await server.travelTo(instant);
  phone = await openApp(server, patient);
  await phone.untilStored('/plan');
}

/** The phone has no signal from here on, and its open screen sees the time move. */
async function offlineAt(instant) {
  await phone.setReception('none');
  phone.setClock(instant);
  phone.returnToApp();
}

async function reconnectAt(instant) {
  await server.travelTo(instant);
  await clinic.signNurseIn();
  await phone.setReception('good');
}

/** The phone shows times by its own zone, which is that of whoever runs the tests. */
function clock(time) {
  const style = { hour: 'numeric', minute: '2-digit' };
  return new Date(march(1, time)).toLocaleTimeString('en-US', style).replace(/\s/g, '\\s');
}
const dose = (time, rest = '') => new RegExp(`^Aspirin, ${clock(time)}${rest}`);
const statesToday = async () => (await patient.today()).tasks.map(({ state }) => state);
const takenDoses = async () =>
  (await clinic.nurse.tasksOf(patient)).filter(({ state }) => state === 'done');

describe('with doses at 11:00, 15:00 and 19:00, first opened at 19:34', () => {
  beforeEach(async () => {
    await join(aspirinAt('11:00', '15:00', '19:00'));
    await openAt(march(1, '19:34'));
  });

  it('offers only the last', async () => {
    expect(await screen.findByRole('checkbox')).toHaveAccessibleName(dose('19:00'));
  });

  it('records an earlier one as already taken, and names it', async () => {
    await press(dose('15:00', ', Time passed'));

    await press('Already taken');

    expect(await screen.findByText(new RegExp(`^Taken: Aspirin, ${clock('15:00')}`))).toBeTruthy();
    await waitFor(async () => expect(await statesToday()).toEqual(['due', 'done', 'due']));
  });

  it('skips the time that is chosen on the task’s screen', async () => {
    await press('Aspirin');
    await select('Which one', new RegExp(clock('11:00')));

    await press('Skip');
    await choose('Too tired');
    await press('Skip this task');

    await waitFor(async () => expect(await statesToday()).toEqual(['skipped', 'due', 'due']));
  });
});

it('says on Today how much the next dose is, once staff have changed it', async () => {
  const aspirin = aspirinAt('11:00', '15:00');
  await join(aspirin);
  await patient.sync(await patient.taskRecord(await patient.task('Aspirin')));
  const change = { action: 'amend_task', templateId: aspirin.id, from: '2027-03-01', until: null };
  await clinic.nurse.decide(patient, { ...change, instructions: 'Half a tablet.' });

  await openAt(march(1, '14:30'));

  expect(await screen.findByText('Half a tablet.')).toBeOnTheScreen();
});

it('stops offering a dose as time passes with the screen open', async () => {
  await join(aspirinAt('11:00', '15:00'));
  await openAt(march(1, '12:50'));
  await screen.findByRole('checkbox', { name: dose('11:00') });

  await offlineAt(march(1, '13:01'));

  await screen.findByRole('button', { name: dose('11:00', ', Time passed') });
  expect(screen.queryByRole('checkbox')).toBeNull();
});

describe('a bedtime dose at 23:30', () => {
  const lastNights = dose('23:30', ', last night');
  beforeEach(() => join(aspirinAt('23:30')));

  async function expectMondaysTaken() {
    await waitFor(async () =>
      expect(await takenDoses()).toMatchObject([{ dueDate: '2027-03-01' }])
    );
  }

  it('stays in view, ticked, when it is ticked at 00:20', async () => {
    await openAt(march(2, '00:20'));
    await clinic.signNurseIn();

    await tick(lastNights);

    await expectMondaysTaken();
    expect(await screen.findByRole('checkbox', { name: lastNights, checked: true })).toBeTruthy();
  });

  it('is still Monday’s on its own screen, left open past midnight with no signal', async () => {
    await openAt(march(1, '23:50'));
    await press('Aspirin');
    await offlineAt(march(2, '00:20'));
    await screen.findByText(/^Last night · /);

    await press('Taken');
    await screen.findByText(/^Taken: Aspirin/);
    await reconnectAt(march(2, '00:20'));

    await expectMondaysTaken();
  });

  it('can no longer be ticked on a screen left open until 04:00', async () => {
    await openAt(march(1, '23:50'));
    await press('Aspirin');

    await offlineAt(march(2, '04:00'));

    await screen.findByText(/^This was for an earlier day/);
    expect(screen.queryByRole('button', { name: /taken$/i })).toBeNull();
  });
});

it('does not say that all is set while the last dose of a course is left from last night', async () => {
  await join({ ...aspirinAt('23:30'), dayTo: 1 });

  await openAt(march(2, '00:20'));

  await screen.findByText('Last night');
  expect(screen.queryByText("You're all set for today.")).toBeNull();
});

it('does not offer last night’s dose, with no signal, once the medicine is stopped', async () => {
  const aspirin = aspirinAt('23:30');
  await join(aspirin);
  const stop = { action: 'stop_task', templateId: aspirin.id, from: '2027-03-02', until: null };
  await clinic.nurse.decide(patient, stop);
  await openAt(march(1, '22:00'));

  await offlineAt(march(2, '00:20'));

  await screen.findByText('Day 2');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('does not move the screen of a medicine with no time on to tomorrow’s dose', async () => {
  await join({ ...aspirinAt(), times: undefined });
  await openAt(march(1, '23:50'));
  await press('Aspirin');

  await offlineAt(march(2, '00:05'));

  await screen.findByText(/^This was for an earlier day/);
  expect(screen.queryByRole('button', { name: 'Taken' })).toBeNull();
});

it('does not offer a stopped medicine when a weak signal brought Today without the week', async () => {
  const aspirin = aspirinAt('11:00');
  await join(aspirin);
  await openAt(march(1, '10:30'));
  phone.signal.lostRequest = 'GET /plan';
  const stop = { action: 'stop_task', templateId: aspirin.id, from: '2027-03-02', until: null };
  await clinic.nurse.decide(patient, stop);
  phone.returnToApp();
  await screen.findByText('I have read this');

  await offlineAt(march(2, '11:00'));

  await screen.findByText('Call first');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('delivers a week of ticks made with no signal, each to its own day and time', async () => {
  await join(aspirinAt('11:00', '23:30'));
  await openAt(march(1, '10:30'));
  const days = [1, 2, 3, 4, 5, 6, 7];
  async function tickAt(instant, name) {
    await offlineAt(instant);
    await screen.findByRole('checkbox', { name, checked: false });
    await tick(name);
    await screen.findByRole('checkbox', { name, checked: true });
  }
  for (const day of days) {
    await tickAt(march(day, '11:05'), dose('11:00'));
    await tickAt(march(day + 1, '00:20'), dose('23:30', ', last night'));
  }

  await reconnectAt(march(8, '00:20'));

  await waitFor(async () => expect(await takenDoses()).toHaveLength(14));
  expect((await takenDoses()).map(({ dueDate, slot }) => `${dueDate}/${slot}`).sort()).toEqual(
    days.flatMap((day) => [`2027-03-0${day}/0`, `2027-03-0${day}/1`])
  );
});

it('marks only the nearest time of an exercise done from its video', async () => {
  const video = contentItem('Heel slides', { kind: 'video', steps: ['Bend your knee'] });
  const slides = taskTemplate('Slides', {
    contentItemId: video.id,
    times: timesAt('11:00', '15:00', '19:00'),
  });
  clinic = await openClinic(server, { pathway: { ...pathwayOf(slides), contentItems: [video] } });
  patient = await clinic.patient();
  await openAt(march(1, '14:00'));
  await press('Heel slides');

  await press('Mark exercise done');

  await waitFor(async () => expect(await statesToday()).toEqual(['due', 'done', 'due']));
});

describe('a step that counts from a procedure with no time', () => {
  beforeEach(async () => {
    const offsets = [{ slot: 0, minutes: -300 }];
    await join(
      taskTemplate('Drink the rest', { frequency: 'once', offsets, dayFrom: 0, dayTo: 1 })
    );
    phone = await openApp(server, patient);
  });

  it('offers a call in place of a tick', async () => {
    await press('Call the care team');

    expect(phone.device.system.openedUrls).toEqual(['tel:+12025550100']);
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('can be recorded as already done', async () => {
    await press('Drink the rest');

    await press('Already done');

    await waitFor(async () => expect(await statesToday()).toEqual(['done']));
  });
});
