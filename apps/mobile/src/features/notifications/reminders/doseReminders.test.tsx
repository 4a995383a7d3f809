import { book, cancel } from '@mendalong/server/dev/people/appointments';
import { bodyOf } from '@mendalong/server/dev/people/client';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pathwayOf } from '@mendalong/server/dev/testing/doses';
import { taskTemplate } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { press, tick, type } from '#dev/testing/actions.ts';
import { newPhone, openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const TODAY = '2027-03-01';
let clinic, patient, phone, templateId;

const timesAt = (...times) => times.map((at, slot) => ({ slot, at }));

async function giveMedicine(times, from = TODAY, until = from) {
  templateId = randomUUID();
  const words = { title: 'Heart tablet', instructions: 'One, with water.', kind: 'medicine' };
  const decision = { action: 'add_task', ...words, frequency: 'daily', times, from, until };
  const path = `/enrolments/${patient.enrolmentId}/plan/changes`;
  await bodyOf(clinic.nurse.post(path, { clientId: templateId, decision }));
}

function expectRings(title, instants) {
  return waitFor(() => expect(phone.device.reminders.titled(title)).toEqual(instants));
}

async function joinAt(instant) {
  await server.setClock(instant);
  clinic = await openClinic(server);
  patient = await clinic.patient();
}

it.each([
  ['forward', '2027-03-13', '2027-03-14', ['2027-03-13T13:00', '2027-03-14T12:00']],
  ['back', '2027-11-06', '2027-11-07', ['2027-11-06T12:00', '2027-11-07T13:00']],
])('rings a dose at eight when the clocks go %s', async (_way, saturday, sunday, instants) => {
  await joinAt(`${saturday}T10:00:00Z`);
  await giveMedicine(timesAt('08:00'), saturday, sunday);

  phone = await openApp(server, patient);

  await expectRings(
    'It is time',
    instants.map((instant) => `${instant}:00.000Z`)
  );
});

it('keeps the second ring of a late dose when Today is fetched after midnight', async () => {
  await joinAt('2027-03-01T23:30:00-05:00');
  await giveMedicine(timesAt('23:45'), TODAY, '2027-03-02');
  await server.advance({ minutes: 35 });

  phone = await openApp(server, patient);

  await expectRings('Second reminder', ['2027-03-02T05:15:00.000Z', '2027-03-03T05:15:00.000Z']);
});

describe('with doses at 08:00 and 16:00', () => {
  const BOTH_DOSES = ['2027-03-01T13:00:00.000Z', '2027-03-01T21:00:00.000Z'];

  beforeEach(async () => {
    await joinAt('2027-03-01T07:30:00-05:00');
    await giveMedicine(timesAt('08:00', '16:00'));
  });

  async function openWithBothDoses() {
    phone = await openApp(server, patient);
    await expectRings('It is time', BOTH_DOSES);
  }

  it('names no medicine', async () => {
    await openWithBothDoses();

    expect(JSON.stringify([...phone.device.reminders.byId])).not.toMatch(/tablet|medicine|dose/i);
  });

  it('takes back both rings of a dose that is ticked with no signal', async () => {
    await openWithBothDoses();
    await phone.setReception('none');

    await tick(/Heart tablet.*8:00/);

    await expectRings('It is time', ['2027-03-01T21:00:00.000Z']);
    await expectRings('Second reminder', ['2027-03-01T21:30:00.000Z']);
  });

  it('A moved dose rings twice: only its new time rings, and a ticked one stays silent', async () => {
    await openWithBothDoses();
    const morning = (await patient.today()).tasks.find((task) => task.templateId === templateId);
    await patient.sync(await patient.taskRecord(morning));
    phone.kill();
    await server.advance({ minutes: 450 });
    phone.setClock(await server.visitor.serverTime());

    const times = timesAt('09:00', '17:50');
    const move = { action: 'amend_task', templateId, from: TODAY, until: null, times };
    await bodyOf(clinic.nurse.decide(patient, move));
    phone.launch();

    await expectRings('It is time', ['2027-03-01T22:50:00.000Z']);
  });

  it('takes back the rings of a medicine that staff stop', async () => {
    await openWithBothDoses();

    const stop = { action: 'stop_task', templateId, from: TODAY, until: null };
    await clinic.nurse.decide(patient, stop);
    phone.returnToApp();

    await expectRings('It is time', []);
  });

  it('leaves a carer’s off until they choose them', async () => {
    phone = await openApp(server, await clinic.carer(patient, { canCompleteTasks: true }));
    await press('Account');
    await press(/^Notifications/);
    await phone.untilStored('/plan');
    expect(phone.device.reminders.byId.size).toBe(0);

    await tick('Remind me as a carer');

    await expectRings('It is time', BOTH_DOSES);
  });

  describe('where Android allows no exact alarm', () => {
    beforeEach(async () => {
      phone = await newPhone(server, patient);
      phone.device.reminders.allowsExact = false;
      phone.launch();
      await screen.findByText(/^Reminders may come late/);
    });

    it('leads from Today to the setting', async () => {
      await press('Allow in Settings');

      expect(phone.device.reminders.hasOpenedSettings).toBe(true);
    });

    it('stops saying so once they are allowed', async () => {
      phone.device.reminders.allowsExact = true;

      phone.returnToApp();

      await waitFor(() =>
        expect(screen.queryByText(/^Reminders may come late/)).not.toBeOnTheScreen()
      );
    });
  });
});

it('takes back the reminder of a cancelled appointment', async () => {
  await joinAt('2027-03-01T10:00:00-05:00');
  const booking = await book(clinic.nurse, patient, { date: '2027-03-05', time: '10:30' });
  phone = await openApp(server, patient);
  await expectRings('Appointment tomorrow', ['2027-03-04T23:00:00.000Z']);

  await cancel(clinic.nurse, patient, booking);
  phone.returnToApp();

  await expectRings('Appointment tomorrow', []);
});

it('takes back the reminder of a reading that is made with no signal', async () => {
  const fields = { kind: 'reading', reading: 'weight', dayTo: 1, times: timesAt('10:30', '20:00') };
  clinic = await openClinic(server, { pathway: pathwayOf(taskTemplate('Weigh yourself', fields)) });
  phone = await openApp(server, await clinic.patient());
  await expectRings('It is time', ['2027-03-01T15:30:00.000Z', '2027-03-02T01:00:00.000Z']);
  await phone.setReception('none');

  await press('Weigh yourself');
  await type(/^Weight \(/, '150');
  await press('Save entry');

  await expectRings('It is time', ['2027-03-02T01:00:00.000Z']);
});
