import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { lineSchema } from './fields';
import { mediaFileSchema } from './uploads';
import { readStored } from './stored';

it.each([
  ['a text that is too long', z.string().max(3), 'Walk'],
  ['a list that is too short', z.array(z.string()).min(2), ['Walk']],
  ['a number that is too high', z.int().max(10), 11],
  ['a number that is too low', z.int().min(2), 1],
  ['a value that fails a refinement', z.int().refine((days) => days % 7 === 0), 10],
])('reads %s', (_idea, schema, stored) => {
  expect(readStored(schema, stored)).toEqual(stored);
});

it.each([
  ['a missing field', { fileName: 'walk.mp4' }],
  ['a field of another type', { fileName: 'walk.mp4', bytes: 'many' }],
  ['a text in another format', { fileName: '../walk.mp4', bytes: 1 }],
])('refuses %s', (_idea, stored) => {
  expect(() => readStored(mediaFileSchema, stored)).toThrow(z.ZodError);
});

describe('beside a broken limit', () => {
  const schema = z.object({ days: z.int().max(10), title: lineSchema.default('Walk') });

  it('gives a missing field its default', () => {
    expect(readStored(schema, { days: 11 })).toEqual({ days: 11, title: 'Walk' });
  });

  it('cleans a line', () => {
    expect(readStored(schema, { days: 11, title: ' Ankle  pumps' }).title).toBe('Ankle pumps');
  });

  it('drops a field that the contract does not have', () => {
    expect(readStored(schema, { days: 11, colour: 'red' })).not.toHaveProperty('colour');
  });
});
