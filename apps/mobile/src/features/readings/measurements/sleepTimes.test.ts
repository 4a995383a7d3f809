import { datedBedtime } from './sleepTimes';

const at = (dayAndTime) => new Date(`2027-03-${dayAndTime.replace(' ', 'T')}`);
const lastNight = { bedtime: at('09 22:00'), wakeTime: at('10 07:00'), now: at('10 16:00') };

it.each([
  ['23:00 on the evening before', '09 23:00', {}, '09 23:00'],
  ['00:30 on the waking day', '09 00:30', {}, '10 00:30'],
  ['23:30 on the evening before, after 00:30', '10 23:30', { bedtime: at('10 00:30') }, '09 23:30'],
  ['an afternoon’s nap on the waking day', '09 14:00', {}, '10 14:00'],
  ['an hour that has not yet come on the day before', '09 17:00', {}, '09 17:00'],
  [
    'an evening’s nap on the day of its wake time',
    '08 19:00',
    { bedtime: at('08 22:00'), wakeTime: at('09 20:00') },
    '09 19:00',
  ],
  ['any time on a date that the person chose', '05 00:30', { bedtime: at('05 22:00') }, '05 00:30'],
])('puts %s', (_idea, picked, shown, expected) => {
  expect(datedBedtime(at(picked), { ...lastNight, ...shown })).toEqual(at(expected));
});
