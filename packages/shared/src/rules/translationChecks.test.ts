import { expect, it } from 'vitest';
import { numbersDiffer, translatedTextSchema } from './translationChecks';

it.each([
  ['Take 5 mg', 'Tome 50 mg'],
  ['Take 0.5 mg', 'Tome 5 mg'],
  ['Take 2 tablets, 2 times', 'Tome 2 comprimidos'],
  ['Take 0.125 mg', 'Tome 125 mg'],
  ['Take .5 mg', 'Tome 5 mg'],
  ['Take 1½ tablets', 'Tome 1 comprimido'],
])('sees other numbers in "%s" and "%s"', (original, translated) => {
  expect(numbersDiffer(original, translated)).toBe(true);
});

it.each([
  ['Take 0.50 mg', 'Tome 0,5 mg'],
  ['Take .5 mg', 'Tome 0,5 mg'],
  ['Walk 1,000 steps', 'Camine 1000 pasos'],
  ['2 tablets at 08:00', 'A las 8:00, 2 comprimidos'],
])('sees the same numbers in "%s" and "%s"', (original, translated) => {
  expect(numbersDiffer(original, translated)).toBe(false);
});

it.each([
  ['name', 200],
  ['task/title', 200],
  ['video/step12', 2000],
  ['check/question/text', 2000],
  ['article/body', 20_000],
])('limits %s to %i characters', (key, most) => {
  const fits = (length) => translatedTextSchema(key).safeParse('a'.repeat(length)).success;

  expect([fits(most), fits(most + 1)]).toEqual([true, false]);
});
