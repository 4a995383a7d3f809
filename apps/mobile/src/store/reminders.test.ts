import { StandInReminders } from '#dev/standIns/reminders.ts';
import { createReminderStore } from './reminders';

const NOW = Date.parse('2027-03-01T15:00:00Z');
const inHours = (hours) => ({
  id: `due-${hours}`,
  at: NOW + hours * 3_600_000,
  title: 'It is time',
  body: 'Open Mendalong to see what is due now.',
  channel: { id: 'timed', name: 'Reminders at set times' },
});
const [noon, evening, night] = [2, 8, 12].map(inHours);

let phone, now, store;

async function launch(...storedSettings) {
  const vault = {
    readAll: async (_name, schema) => storedSettings.map((one) => schema.parse(one)),
  };
  store = createReminderStore({ reminders: phone, system: { now: () => now } }, vault);
  await store.getState().load('margaret');
}

const schedule = (...wanted) => store.getState().schedule(() => wanted);

beforeEach(async () => {
  phone = new StandInReminders();
  now = NOW;
  await launch();
});

describe('scheduling', () => {
  it('touches only the reminders that have changed', async () => {
    await schedule(noon, evening);
    const [set, cancel] = [jest.spyOn(phone, 'set'), jest.spyOn(phone, 'cancel')];

    await schedule(evening, night);

    expect(cancel.mock.calls).toEqual([[noon.id]]);
    expect(set.mock.calls).toEqual([[night, true]]);
  });

  it('cancels only what is no longer wanted after a restart', async () => {
    await schedule(noon, evening);
    const cancel = jest.spyOn(phone, 'cancel');
    await launch();

    await schedule(evening);

    expect(cancel.mock.calls).toEqual([[noon.id]]);
  });

  it('replaces what release 0.1.0 left pending, even in a full phone', async () => {
    phone.limit = 1;
    await phone.set({ ...noon, id: `reminder-${noon.at}` }, false);

    await schedule(noon);

    expect(await phone.pendingIds()).toEqual([noon.id]);
  });

  it('rewords a reminder in a new language', async () => {
    await schedule(noon);

    await schedule({ ...noon, title: 'Es la hora' });

    expect(phone.titled('Es la hora')).toHaveLength(1);
  });

  it('leaves a late reminder that the phone has yet to ring', async () => {
    await schedule(noon);
    now = noon.at + 1;

    await schedule(noon);

    expect(await phone.pendingIds()).toEqual([noon.id]);
  });

  it('does not ring a reminder again once its time has passed', async () => {
    now = noon.at + 1;

    await schedule(noon);

    expect(await phone.pendingIds()).toEqual([]);
  });

  it('does none of its work before the caller has gone on', () => {
    const listWanted = jest.fn(() => []);

    void store.getState().schedule(listWanted);

    expect(listWanted).not.toHaveBeenCalled();
  });

  it('leaves no reminder when a sign-out overtakes it', async () => {
    void schedule(noon);

    await store.getState().clear();

    expect(await phone.pendingIds()).toEqual([]);
  });

  it('tries again after the phone has refused', async () => {
    jest.spyOn(phone, 'set').mockRejectedValueOnce(new Error('Not allowed'));
    await schedule(noon);

    await schedule(noon);

    expect(await phone.pendingIds()).toEqual([noon.id]);
  });
});

describe('Android 14 drops exact reminders', () => {
  beforeEach(async () => {
    phone.allowsExact = false;
    await schedule(noon);
  });

  it('so an inexact one is set', () => {
    expect(phone.byId.get(noon.id)).toMatchObject({ isExact: false });
  });

  it('so it is set again once the permission is given', async () => {
    phone.allowsExact = true;

    await schedule(noon);

    expect(phone.byId.get(noon.id)).toMatchObject({ isExact: true });
  });
});

describe('the setting', () => {
  it('starts with a carer’s reminders off', () => {
    expect(store.getState().setting.isOnAsCarer).toBe(false);
  });

  it.each([true, false])('keeps a carer’s choice of %s from release 0.1.0', async (isOn) => {
    await launch({ isOn, hour: 7, minute: 30 });

    expect(store.getState().setting).toMatchObject({ isOnAsCarer: isOn, hour: 7, minute: 30 });
  });

  it('has dose reminders on for someone who turned the daily one off in 0.1.0', async () => {
    await launch({ isOn: false, hour: 9, minute: 0 });

    expect(store.getState().setting.isTimedOn).toBe(true);
  });
});
