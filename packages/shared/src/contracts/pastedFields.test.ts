import { expect, it } from 'vitest';
import { longCodeSchema } from './codes';
import { emailSchema, noteSchema, requiredLineSchema } from './fields';

it('reads an e-mail address that was copied with invisible marks', () => {
  expect(emailSchema.parse('\u202aAda@\u200bexample.test\u202c')).toBe('ada@example.test');
});

it.each(['\u200eABCD\u202f2345\u200b', 'abcd\u20112345', 'ABCD – 2345'])(
  'reads the code %j',
  (typed) => expect(longCodeSchema.parse(typed)).toBe('ABCD2345')
);

it('takes a line of invisible marks for an empty one', () => {
  expect(requiredLineSchema.safeParse('\u200b \u200e').error.issues).toMatchObject([
    { message: 'required' },
  ]);
});

it('keeps the lines and spacing of a note', () => {
  expect(noteSchema.parse('Morning:  2\n\nEvening:\t1')).toBe('Morning:  2\n\nEvening:\t1');
});
