import { expect, it } from 'vitest';
import { readConfig } from './config';

it('names a setting that is missing', () => {
  expect(() => readConfig({})).toThrow('DATABASE_URL');
});
