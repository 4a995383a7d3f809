import { describe, expect, it } from 'vitest';
import { offerOf } from './taskOffer';

const at = (time, date = '2027-03-01') => `${date}T${time}:00Z`;
const tomorrowAt = (time) => at(time, '2027-03-02');
const dose = (dueAt, fields) => ({
  templateId: 'aspirin',
  kind: 'medicine',
  dueDate: dueAt?.slice(0, 10),
  dueAt,
  ...fields,
});
const offersAt = (now, doses) => doses.map((one) => offerOf(one, doses, Date.parse(now)));

describe('doses at 11:00, 15:00 and 19:00', () => {
  const doses = [at('11:00'), at('15:00'), at('19:00')].map((dueAt) => dose(dueAt));

  it('offers only the last when the app is first opened at 19:34', () => {
    expect(offersAt(at('19:34'), doses)).toEqual(['late', 'late', 'open']);
  });

  it.each([
    ['09:59', 'early'],
    ['10:00', 'open'],
    ['12:59', 'open'],
    ['13:00', 'late'],
  ])('at %s, the first is %s', (time, offer) => {
    expect(offersAt(at(time), doses)[0]).toBe(offer);
  });
});

it('offers a dose only once the one an hour before it is no longer offered', () => {
  const doses = [dose(at('08:00')), dose(at('09:00'))];

  expect(offersAt(at('08:29'), doses)).toEqual(['open', 'early']);
  expect(offersAt(at('08:30'), doses)).toEqual(['late', 'open']);
});

it('stops offering a daily dose halfway to tomorrow’s', () => {
  const doses = [dose(at('08:00')), dose(tomorrowAt('08:00'))];

  expect(offersAt(at('20:00'), doses)).toEqual(['late', 'early']);
});

describe('the last dose that is known ends as if its day were repeated', () => {
  it.each([
    ['19:59', 'open'],
    ['20:00', 'late'],
  ])('so at %s, one at 08:00 is %s', (time, offer) => {
    expect(offersAt(at(time), [dose(at('08:00'))])).toEqual([offer]);
  });

  it.each([
    ['01:59', 'open'],
    ['02:00', 'late'],
  ])('so at %s, the second of 08:00 and 20:00 is %s', (time, offer) => {
    expect(offersAt(tomorrowAt(time), [dose(at('08:00')), dose(at('20:00'))])[1]).toBe(offer);
  });

  it('and takes no notice of the day before, which the clocks may have shortened', () => {
    const doses = [dose(at('13:00')), dose(tomorrowAt('12:00'))];

    expect(offersAt(tomorrowAt('23:00'), doses)[1]).toBe('open');
  });
});

it.each([
  ['09:29', 'open'],
  ['09:30', 'late'],
])('at %s, a dose five hours before a procedure at 12:00 is %s', (time, offer) => {
  expect(offersAt(at(time), [dose(at('07:00'), { minutesFromProcedure: -300 })])).toEqual([offer]);
});

it('takes no notice of another medicine’s times', () => {
  const doses = [dose(at('08:00')), dose(at('09:00'), { templateId: 'iron' })];

  expect(offersAt(at('09:00'), doses)).toEqual(['open', 'open']);
});

it('offers an exercise at any hour', () => {
  const times = [at('08:00'), at('20:00')].map((dueAt) => dose(dueAt, { kind: 'exercise' }));

  expect(offersAt(at('15:00'), times)).toEqual(['open', 'open']);
});

it('offers a medicine with no time all day', () => {
  expect(offersAt(at('23:00'), [dose(null)])).toEqual(['open']);
});

it('asks for a call in place of a step that a change has left in the past', () => {
  const steps = [dose(at('08:00'), { needsCall: true })];

  expect(offersAt(at('08:10'), steps)).toEqual(['call']);
});
