import { sendUpdate } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { PICKER_LABELS } from '#dev/standIns/TypedDatePicker.tsx';
import { press, tick, type } from '#dev/testing/actions.ts';
import { requestDeletion, signOut } from '#dev/testing/journeys.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let clinic, patient, phone;

// New York's clocks go forward on Sunday 14 March.
const NINE_ON_SATURDAY = '2027-03-13T14:00:00.000Z';
const NINE_ON_SUNDAY = '2027-03-14T13:00:00.000Z';

function expectReminders(instants) {
  return waitFor(() => expect(phone.device.reminders.titled('Daily reminder')).toEqual(instants));
}

function expectNoneOfAnyKind() {
  return waitFor(() => expect(phone.device.reminders.byId.size).toBe(0));
}

// It is 08:00 on Saturday. The plan has one task today, one on Sunday and none after that.
beforeEach(async () => {
  await server.setClock('2027-03-13T08:00:00-05:00');
  clinic = await openClinic(server);
  patient = await clinic.patient({ stageDay: 20 });
  phone = await openApp(server, patient);
  await waitFor(() => expect(phone.device.reminders.titled('Daily reminder')).toHaveLength(2));
});

async function openSettings() {
  await press('Account');
  await press(/^Notifications/);
}

describe('reminders', () => {
  it('come at nine on each day with work, across a clock change', async () => {
    await expectReminders([NINE_ON_SATURDAY, NINE_ON_SUNDAY]);
  });

  it('skip a day once it is done, with no signal too', async () => {
    await phone.setReception('none');

    await tick('Walk outside');

    await expectReminders([NINE_ON_SUNDAY]);
  });

  it('do not outlive signing out', async () => {
    await signOut();

    await expectNoneOfAnyKind();
  });

  it('do not outlive a deletion request', async () => {
    await press('Account');
    await requestDeletion();

    await expectNoneOfAnyKind();
  });

  it('do not outlive a discharge', async () => {
    await clinic.nurse.discharge(patient);

    phone.returnToApp();

    await expectNoneOfAnyKind();
  });

  it('stop at a death, with no push and no return to the app', async () => {
    await clinic.nurse.discharge(patient, 'died');

    await expectNoneOfAnyKind();
  });

  it('do not outlive an expired sign-in', async () => {
    await server.sql('delete from sessions where user_id = $1', [patient.id]);

    phone.returnToApp();

    await expectNoneOfAnyKind();
  });
});

describe('notification settings', () => {
  it('move the reminders to a chosen time, which outlasts a restart', async () => {
    await openSettings();
    await press(/^Time, /);
    await type(PICKER_LABELS.time, '07:30');
    await screen.findByText(/^7:30/);

    phone.kill();
    phone.device.reminders.byId.clear();
    phone.launch();

    await expectReminders(['2027-03-14T11:30:00.000Z']);
  });

  it('turn the reminders off, with no signal too', async () => {
    await phone.setReception('none');
    await openSettings();

    await tick('Remind me each day');

    await expectReminders([]);
  });

  it('stop the pushes about updates', async () => {
    await openSettings();

    await tick('Tell me when the care team writes');
    await screen.findByRole('switch', { name: /care team writes/, checked: false });

    await sendUpdate(clinic.nurse, patient);
    expect(await server.messagesTo(patient.id)).toEqual([]);
  });

  it('lead to the phone’s settings when it refuses notifications', async () => {
    phone.device.notifications.isAllowed = false;
    phone.returnToApp();
    await openSettings();

    await press('Turn on in Settings');

    expect(phone.device.system.hasOpenedSettings).toBe(true);
  });
});
