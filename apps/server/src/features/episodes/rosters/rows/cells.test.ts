import { describe, expect, it } from 'vitest';
import { readAssignee, readYesOrNo } from './cells';
import { readDate } from './dates';
import { readTarget } from './targets';
import { readTime } from './times';

const TODAY = '2027-03-01';

describe('Roster import: dates', () => {
  it.each([
    '1948-05-15',
    '1948/5/15',
    '19480515',
    '15/05/48',
    '15.5.1948',
    '15-May-48',
    '15MAY1948',
    'May 15th, 1948',
    'Sat 15 May 1948',
    '15 de mayo de 1948',
    'sáb., 15 may. 1948',
    '1948-05-15T00:00:00Z',
    '15/05/1948 12:00:00 AM',
    '17668',
  ])('reads %s', (written) => {
    expect(readDate(written, TODAY)).toMatchObject({ day_first: '1948-05-15', time: null });
  });

  it.each([
    '1948',
    '05/1948',
    'May 1948',
    '15 May',
    '31/02/1950',
    '15/05/948',
    'about 15/05/48',
    '2027-03-10T07:30:00+02:00',
  ])('finds no date in %s', (written) => {
    expect(readDate(written, TODAY)).toMatchObject({ day_first: null, month_first: null });
  });

  it.each([
    '2027-03-10T19:30',
    '10/03/2027 19:30:00',
    '10 Mar 2027 7.30 pm',
    'mié, 10 mar 2027 a las 19:30',
    '46456.8125',
  ])('reads the time in %s', (written) => {
    expect(readDate(written, TODAY)).toMatchObject({ day_first: '2027-03-10', time: '19:30' });
  });

  it('puts no two-digit year of birth in the future', () => {
    expect(['1 Mar 27', '2 Mar 27'].map((date) => readDate(date, TODAY).day_first)).toEqual([
      '2027-03-01',
      '1927-03-02',
    ]);
  });
});

describe('Roster import: times', () => {
  it.each([
    ['7:30', '07:30'],
    ['0730', '07:30'],
    ['730', '07:30'],
    ['7.30 am', '07:30'],
    ['7:30 p. m.', '19:30'],
    ['19h30', '19:30'],
    ['07:30:00', '07:30'],
    ['12 pm', '12:00'],
    ['12:15 AM', '00:15'],
    ['0.3125', '07:30'],
    ['7', null],
    ['14', null],
    ['7.5', null],
    ['25:00', null],
    ['13:00 am', null],
    ['morning', null],
  ])('reads %s as %s', (written, time) => {
    expect(readTime(written)).toBe(time);
  });
});

describe('Roster import: options', () => {
  it.each([
    ['Yes', true],
    ['SÍ', true],
    ['x', true],
    ['TRUE', true],
    ['no', false],
    ['0', false],
  ])('reads %s', (cell, value) => {
    expect(readYesOrNo(cell)).toEqual({ value });
  });

  it.each(['maybe', 'yes?', 'N/A', '-'])('refuses %s', (cell) => {
    expect(readYesOrNo(cell).fault.en).toBe('Write yes or no, or leave it empty.');
  });
});

describe('Roster import: targets', () => {
  it.each([
    ['71,5 kg', 'Dry weight', 71.5],
    ['71.5', 'Dry weight (kg)', 71.5],
    ['100', 'Peso seco en libras', 45.359237],
    ['100lbs', 'Dry weight (kg)', 45.359237],
  ])('reads %s under %s', (cell, heading, value) => {
    expect(readTarget(cell, heading, 'weight')).toEqual({ value });
  });

  it.each([
    ['150', 'Dry weight'],
    ['150', 'Dry weight (kg/lb)'],
    ['11 st', 'Dry weight (kg)'],
  ])('guesses no unit for %s under %s', (cell, heading) => {
    expect(readTarget(cell, heading, 'weight').fault.en).toContain('Give it in kg or lb');
  });

  it('needs no unit where there is only one', () => {
    expect(readTarget('6,000', 'Daily steps', 'steps')).toEqual({ value: 6000 });
  });
});

describe('Roster import: assignees', () => {
  const colleagues = [
    { id: 'nora', name: 'Nora Lindqvist' },
    { id: 'other', name: 'Dr Nora Peña' },
  ];

  it.each([
    ['LINDQVIST, Nora', 'nora'],
    ['Pena', 'other'],
  ])('finds %s', (cell, value) => {
    expect(readAssignee(cell, colleagues)).toEqual({ value });
  });

  it('does not choose between two who fit', () => {
    expect(readAssignee('Nora', colleagues).fault.en).toBe(
      'That fits more than one member of staff.'
    );
  });
});
