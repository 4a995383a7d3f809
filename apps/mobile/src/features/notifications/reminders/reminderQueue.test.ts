import { addDays, datesFromTo } from '@mendalong/shared/rules/calendar';
import { calendarDateOf, clockTimeOf, momentAt } from '#localization/localDates.ts';
import { reminderQueue } from './reminderQueue';

// The phone and the clinic are both in New York.
const MONDAY = '2027-03-01';
const instant = (date, time) => momentAt(date, time).toISOString();

const dose = (time) => ({ time, kind: 'medicine' });
const exercise = (time) => ({ time, kind: 'exercise' });

function day(date, ...tasks) {
  return {
    date,
    startsAt: instant(date, '00:00'),
    endsAt: instant(addDays(date, 1), '00:00'),
    dueTasks: tasks.map(({ time, ...task }) => ({
      ...task,
      dueAt: time ? instant(date, time) : null,
    })),
    hasCheckIn: false,
  };
}

const plan = (...days) => ({ role: 'patient', days, appointments: [] });
const week = (tasks) =>
  plan(...datesFromTo(MONDAY, '2027-03-08').map((date) => day(date, ...tasks)));

function queueOf(plans, { setting, ...phone } = {}) {
  return reminderQueue(
    plans,
    { isOn: true, hour: 9, minute: 0, isTimedOn: true, isOnAsCarer: false, ...setting },
    { now: momentAt(MONDAY, '00:00').getTime(), skewMs: 0, limit: 64, ...phone }
  );
}

/** Such as "03-01 08:00 due". */
function ringsOf(plans, options) {
  return queueOf(plans, options).map(({ kind, at }) => {
    const moment = new Date(at);
    return `${calendarDateOf(moment).slice(5)} ${clockTimeOf(moment)} ${kind}`;
  });
}

const workRingsOf = (plans, options) =>
  ringsOf(plans, options).filter((ring) => !ring.endsWith('openApp'));

describe('a time', () => {
  it('rings once for all that is due then, in any space', () => {
    const plans = [plan(day(MONDAY, exercise('08:00'))), plan(day(MONDAY, exercise('08:00')))];

    expect(workRingsOf(plans)).toEqual(['03-01 08:00 due']);
  });

  it('rings again half an hour later for a medicine, across midnight too', () => {
    expect(workRingsOf([plan(day(MONDAY, dose('23:45')))])).toEqual([
      '03-01 23:45 due',
      '03-02 00:15 again',
    ]);
  });

  it('does not ring again after midnight for a medicine that is stopped by then', () => {
    const monday = day(MONDAY, { ...dose('23:45'), templateId: 'aspirin' });
    const tuesday = { ...day('2027-03-02'), nightBefore: { stoppedTemplateIds: ['aspirin'] } };

    expect(workRingsOf([plan(monday, tuesday)])).toEqual(['03-01 23:45 due']);
  });

  it('rings once where a second ring and the daily reminder fall on it', () => {
    const plans = [plan(day(MONDAY, dose('08:30'), exercise('09:00'), exercise()))];

    expect(workRingsOf(plans)).toEqual(['03-01 08:30 due', '03-01 09:00 due']);
  });

  it('rings at the true time on a phone whose clock is ten minutes slow', () => {
    const plans = [plan(day(MONDAY, exercise('08:00')))];

    expect(workRingsOf(plans, { skewMs: 600_000 })).toEqual(['03-01 07:50 due']);
  });

  it('does not ring for a task that asks for a call instead', () => {
    const plans = [plan(day(MONDAY, { ...dose('08:00'), needsCall: true }))];

    expect(workRingsOf(plans)).toEqual(['03-01 09:00 daily']);
  });

  it('is dropped once it has long passed', () => {
    const now = momentAt(MONDAY, '12:00').getTime();

    expect(workRingsOf([plan(day(MONDAY, dose('08:00')))], { now })).toEqual([]);
  });
});

describe('a second ring comes 30 real minutes later', () => {
  const instantsOf = (date) =>
    queueOf([plan(day(date, dose('01:45')))])
      .slice(0, 2)
      .map(({ at }) => new Date(at).toISOString());

  it('when the clocks go forward', () => {
    expect(instantsOf('2027-03-14')).toEqual([
      '2027-03-14T06:45:00.000Z',
      '2027-03-14T07:15:00.000Z',
    ]);
  });

  it('when the clocks go back', () => {
    expect(instantsOf('2027-11-07')).toEqual([
      '2027-11-07T05:45:00.000Z',
      '2027-11-07T06:15:00.000Z',
    ]);
  });
});

describe('the switches', () => {
  const mixedDay = plan(day(MONDAY, exercise('08:00'), exercise()));
  const asCarer = { ...plan(day(MONDAY, exercise('15:00'))), role: 'carer' };

  it('leave the times ringing when the daily reminder is off', () => {
    expect(workRingsOf([mixedDay], { setting: { isOn: false } })).toEqual(['03-01 08:00 due']);
  });

  it('leave the daily reminder when the times are off', () => {
    expect(workRingsOf([mixedDay], { setting: { isTimedOn: false } })).toEqual([
      '03-01 09:00 daily',
    ]);
  });

  it('leave nothing when both are off', () => {
    expect(ringsOf([mixedDay], { setting: { isOn: false, isTimedOn: false } })).toEqual([]);
  });

  it('remind a patient who is also a carer only of their own plan', () => {
    expect(workRingsOf([mixedDay, asCarer])).toEqual(['03-01 08:00 due', '03-01 09:00 daily']);
  });

  it('remind a carer who has chosen it', () => {
    expect(workRingsOf([asCarer], { setting: { isOnAsCarer: true } })).toEqual(['03-01 15:00 due']);
  });
});

describe.each([
  ['iOS', 64],
  ['Android', 50],
])('Reminders stop after 64, so on %s', (_phone, limit) => {
  const fourTimes = ['08:00', '12:00', '16:00', '20:00'].map(dose);
  const fiveMedicines = week(Array(5).fill(fourTimes).flat());

  it('the queue fits', () => {
    expect(ringsOf([fiveMedicines], { limit })).toHaveLength(limit);
  });

  it('the last dose of day 7 rings', () => {
    expect(ringsOf([fiveMedicines], { limit })).toContain('03-07 20:00 due');
  });

  it('the nearest second rings take the room that is left', () => {
    const rings = ringsOf([fiveMedicines], { limit });

    expect(rings).toContain('03-01 08:30 again');
    expect(rings).not.toContain('03-08 20:30 again');
  });
});

describe('the queue ends by asking for the app to be opened', () => {
  it('at the first time that does not fit', () => {
    expect(ringsOf([week([dose('08:00')])], { limit: 3 })).toEqual([
      '03-01 08:00 due',
      '03-02 08:00 due',
      '03-03 08:00 openApp',
    ]);
  });

  it('at the time of the first dose after the held days', () => {
    expect(ringsOf([week([dose('06:00')])]).at(-1)).toBe('03-09 06:00 openApp');
  });

  it('at the daily reminder’s time after held days with no times', () => {
    expect(ringsOf([week([exercise()])]).at(-1)).toBe('03-09 09:00 openApp');
  });
});

it('rings on the evening before an appointment, during a pause too', () => {
  const paused = { ...plan(), appointments: [{ startsAt: instant('2027-03-15', '07:30') }] };

  expect(ringsOf([paused])).toEqual(['03-14 18:00 appointment']);
});
