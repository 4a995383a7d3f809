import { expect, it } from 'vitest';
import { readCommandOptions } from './commandOptions';

it.each([
  [[], '--admin-email: Please fill this in.'],
  [['--admin-birth-date', '05/06/1980'], '--admin-birth-date: Write the year, month and day'],
  [['--country', 'UK'], '--country: Give a country’s two-letter code'],
  [['--colour', 'red'], "Unknown option '--colour'"],
  [['--name', 'Alder', 'Clinic'], "Unexpected argument 'Clinic'"],
])('says what is wrong with the options %j', (args, advice) => {
  expect(() => readCommandOptions(args)).toThrow(advice);
});
