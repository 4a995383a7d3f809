import { StandInHealthStore } from '#dev/standIns/healthStore.ts';
import { findNews } from './findNews';

let store, known;

beforeEach(() => {
  store = new StandInHealthStore();
  known = [];
});

/** On the phone's clock, in March 2027. */
const at = (day, time) => Date.parse(`2027-03-${String(day).padStart(2, '0')}T${time}`);

/** The episode began on 1 March. */
async function importAt(now, firstDate = '2027-03-01') {
  const search = { enrolmentId: 'knee', firstDate, types: store.allowed, known, now };
  const findings = await findNews(store, search);
  known = findings.known;
  return findings.news;
}

const valuesOf = (entries) => entries.map(({ value }) => value);

function wearWatch(from, to) {
  for (let time = from; time < to; time += 10_000) {
    store.measure('heart_rate', time, 60 + ((time / 10_000) % 21));
  }
}

describe('steps', () => {
  it('Steps counted twice: a later total replaces the same entry', async () => {
    store.walk(at(1, '09:00'), 4200);
    const [first] = await importAt(at(1, '10:00'));
    store.walk(at(1, '15:00'), 1800);

    expect(await importAt(at(1, '16:00'))).toMatchObject([{ id: first.id, value: 6000 }]);
  });

  it('leaves out a day with none, and goes on to the next', async () => {
    store.walk(at(1, '09:00'), 900);
    store.walk(at(3, '09:00'), 1100);

    expect(await importAt(at(3, '10:00'))).toMatchObject([
      { date: '2027-03-01' },
      { date: '2027-03-03' },
    ]);
  });

  it('follows the calendar when the clocks change', async () => {
    store.walk(at(14, '23:30'), 100);
    store.walk(at(15, '00:30'), 200);

    expect(valuesOf(await importAt(at(15, '10:00')))).toEqual([100, 200]);
  });

  it('sends a total once more when its day is over, and then never again', async () => {
    store.walk(at(1, '09:00'), 300);
    await importAt(at(1, '20:00'));

    expect(valuesOf(await importAt(at(2, '08:00')))).toEqual([300]);
    expect(await importAt(at(3, '08:00'))).toEqual([]);
  });

  it('passes over a total beyond the limit, and keeps the other days', async () => {
    store.walk(at(1, '09:00'), 100_001);
    store.walk(at(2, '09:00'), 500);

    expect(valuesOf(await importAt(at(2, '10:00')))).toEqual([500]);
  });

  it('does not ask an empty store about every day', async () => {
    jest.spyOn(store, 'stepsDuring');

    await importAt(at(31, '10:00'));

    expect(store.stepsDuring).toHaveBeenCalledTimes(2);
  });
});

describe('sleep', () => {
  it('Sleep counted twice: two sources for one night make 7.5 hours on the waking day', async () => {
    store.sleep(at(1, '23:30'), at(2, '06:30'));
    store.sleep(at(1, '23:00'), at(2, '06:00'));

    expect(await importAt(at(2, '07:00'))).toMatchObject([{ value: 7.5, date: '2027-03-02' }]);
  });

  it('makes one entry of a broken night, without the time awake', async () => {
    store.sleep(at(1, '22:00'), at(1, '23:30'));
    store.sleep(at(2, '01:00'), at(2, '06:00'));

    expect(await importAt(at(2, '07:00'))).toMatchObject([{ value: 6.5, date: '2027-03-02' }]);
  });

  it('keeps a nap apart from the night', async () => {
    store.sleep(at(1, '23:00'), at(2, '06:00'));
    store.sleep(at(2, '14:00'), at(2, '15:00'));

    expect(valuesOf(await importAt(at(2, '16:00')))).toEqual([7, 1]);
  });

  it('revises the same entry when a late source lengthens the night', async () => {
    store.sleep(at(1, '23:30'), at(2, '06:30'));
    const [first] = await importAt(at(2, '07:00'));
    store.sleep(at(1, '23:00'), at(2, '06:00'));

    expect(await importAt(at(2, '09:00'))).toMatchObject([{ id: first.id, value: 7.5 }]);
  });

  it('holds back half a night from someone who looks at the phone at 3:00', async () => {
    store.sleep(at(1, '23:00'), at(2, '02:45'));

    expect(await importAt(at(2, '03:00'))).toEqual([]);
  });
});

describe('vital signs', () => {
  it('makes 9 entries of a watch’s 8,640 samples in a day', async () => {
    wearWatch(at(1, '00:00'), at(2, '00:00'));

    expect(await importAt(at(2, '08:00'))).toHaveLength(9);
  });

  it.each([31, 187])('keeps a single %i among thousands', async (extreme) => {
    wearWatch(at(1, '00:00'), at(2, '00:00'));
    store.measure('heart_rate', at(1, '14:07:03'), extreme);

    expect(valuesOf(await importAt(at(2, '08:00')))).toContain(extreme);
  });

  it('makes a new entry of a new peak, so that it can alert again', async () => {
    wearWatch(at(1, '06:00'), at(1, '12:00'));
    store.measure('heart_rate', at(1, '07:00:01'), 125);
    const earlier = await importAt(at(1, '08:00'));
    store.measure('heart_rate', at(1, '09:00:01'), 170);

    const [peak] = await importAt(at(1, '10:00'));

    expect(peak.value).toBe(170);
    expect(earlier.map(({ id }) => id)).not.toContain(peak.id);
  });

  it('has a watch’s latest sample as its latest entry', async () => {
    wearWatch(at(1, '06:00'), at(1, '09:00'));
    store.measure('heart_rate', at(1, '07:00:01'), 125);
    store.measure('heart_rate', at(1, '09:00'), 66);

    expect(valuesOf(await importAt(at(1, '09:05'))).at(-1)).toBe(66);
  });

  it('revises one entry when a later opening finds only ordinary samples', async () => {
    wearWatch(at(1, '06:00'), at(1, '12:00'));
    const earlier = await importAt(at(1, '08:00'));

    const news = await importAt(at(1, '10:00'));

    expect(news).toMatchObject([{ id: earlier.at(-1).id }]);
  });

  it('counts each sample once, though an earlier opening stored some of them', async () => {
    const pulses = [62, 64, 66, 60, 63, 113, 61, 62, 64, 65];
    pulses.forEach((pulse, minute) => store.measure('heart_rate', at(1, `07:0${minute}`), pulse));
    await importAt(at(1, '07:02:30'));

    await importAt(at(1, '08:00'));

    const counted = known.flatMap(({ value, standsFor }) =>
      Array(standsFor?.count ?? 1).fill(standsFor?.mean ?? value)
    );
    expect(counted).toHaveLength(10);
    expect(counted.reduce((sum, pulse) => sum + pulse)).toBe(680);
  });

  it('lets no glitch outside the limits hide a real extreme', async () => {
    wearWatch(at(1, '06:00'), at(1, '07:00'));
    store.measure('heart_rate', at(1, '06:10:01'), 255);
    store.measure('heart_rate', at(1, '06:20:01'), 150);

    expect(valuesOf(await importAt(at(1, '08:00')))).toEqual(expect.arrayContaining([150, 255]));
  });

  it('takes a zero for no reading at all', async () => {
    store.measure('heart_rate', at(1, '07:00'), 0);

    expect(await importAt(at(1, '08:00'))).toEqual([]);
  });

  it('keeps all of three pressures taken in a row', async () => {
    store.measure('blood_pressure', at(1, '07:00'), 140, 90);
    store.measure('blood_pressure', at(1, '07:02'), 134, 86);
    store.measure('blood_pressure', at(1, '07:04'), 130, 84);

    expect(valuesOf(await importAt(at(1, '08:00')))).toEqual([140, 134, 130]);
  });

  it('keeps the highest bottom number of a monitor’s many pressures', async () => {
    for (let minute = 10; minute < 30; minute++) {
      store.measure(
        'blood_pressure',
        at(1, `07:${minute}`),
        130 + minute,
        minute === 20 ? 118 : 80
      );
    }

    expect(await importAt(at(1, '08:00'))).toContainEqual(expect.objectContaining({ value2: 118 }));
  });

  it('rounds away the error of a store’s unit conversion', async () => {
    store.measure('glucose', at(1, '07:00'), 120.00000000000001);

    expect(valuesOf(await importAt(at(1, '08:00')))).toEqual([120]);
  });
});

describe('the days that are read', () => {
  it('begin with the episode’s first', async () => {
    for (const day of [4, 5]) {
      store.walk(at(day, '12:00'), 1000);
      store.sleep(at(day - 1, '23:00'), at(day, '06:00'));
      store.measure('weight', at(day, '07:00'), 70);
    }

    const news = await importAt(at(5, '18:00'), '2027-03-05');

    expect(news.map(({ date }) => date)).toEqual(['2027-03-05', '2027-03-05', '2027-03-05']);
  });

  it('are none while the episode has not begun', async () => {
    store.measure('weight', at(1, '07:00'), 70);

    expect(await importAt(at(1, '08:00'), '2027-03-05')).toEqual([]);
  });

  it('stop where the store’s history does', async () => {
    store.daysOfHistory = 29;
    store.measure('weight', at(1, '07:00'), 70);
    store.measure('weight', at(2, '07:00'), 71);

    expect(valuesOf(await importAt(at(31, '08:00')))).toEqual([71]);
  });

  it('give nothing twice', async () => {
    for (let day = 2; day <= 20; day++) {
      store.walk(at(day, '07:30'), 1000);
      store.sleep(at(day - 1, '23:00'), at(day, '06:00'));
      wearWatch(at(day, '07:00'), at(day, '07:05'));
    }
    await importAt(at(20, '08:00'));

    expect(await importAt(at(20, '09:00'))).toEqual([]);
  });

  it('include one that a scale hands over days late', async () => {
    store.measure('weight', at(9, '07:00'), 70);
    await importAt(at(9, '08:00'));
    store.measure('weight', at(5, '07:00'), 68);

    expect(valuesOf(await importAt(at(10, '08:00')))).toEqual([68]);
  });

  it('go back to the first for a type that is allowed weeks later', async () => {
    store.measure('weight', at(1, '07:00'), 70);
    store.walk(at(20, '07:00'), 1000);
    store.allowed = ['steps'];
    await importAt(at(20, '08:00'));
    store.allowed.push('weight');

    expect(valuesOf(await importAt(at(20, '09:00')))).toEqual([70]);
  });

  it('are read again for a type that failed, which holds up no other', async () => {
    store.walk(at(1, '07:00'), 1000);
    store.measure('weight', at(1, '07:00'), 70);
    jest.spyOn(store, 'stepsDuring').mockRejectedValueOnce(new Error('The phone is locked'));

    expect(valuesOf(await importAt(at(1, '08:00')))).toEqual([70]);
    expect(valuesOf(await importAt(at(1, '09:00')))).toEqual([1000]);
  });
});
