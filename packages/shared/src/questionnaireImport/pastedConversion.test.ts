import { describe, expect, it } from 'vitest';
import { readPastedConversion } from './pastedConversion';

const read = (pasted) => readPastedConversion(pasted, [0, 1, 2, 3]);

describe('Questionnaire import of a pasted conversion table', () => {
  it.each([
    [
      'two columns of a spreadsheet',
      'Raw\tScore (0 to 100)\r\n0\t100\r\n1\t70.125\r\n2\t33.5\r\n3\t0\r\n',
    ],
    ['one column', '100\n70.125\n\n33.5\n0'],
    ['one column with decimal commas', '100\n70,125\n33,5\n0'],
    ['semicolons and decimal commas', '0;100\n1;70,125\n2;33,5\n3;0'],
    ['comma-separated rows', 'raw,score\n0,100\n1,70.125\n2,33.5\n3,0'],
    ['a list on one line', '[100, 70.125, 33.5, 0]'],
    ['rows from the highest sum down', '3 0\n2 33.5\n1 70.125\n0 100'],
    ['a table printed in two halves', '0 100.000 2 33.500\n1 70.125 3 0.000'],
  ])('reads %s', (_form, pasted) => {
    expect(read(pasted)).toEqual({
      conversion: [100, 70.125, 33.5, 0].map((score, raw) => ({ raw, score })),
    });
  });

  it.each([
    ['a score too few', '100\n70\n0'],
    ['half of the rows, which hold as many numbers as there are sums', '0 100\n1 70'],
    ['the sums of another questionnaire', '1 100\n2 70\n3 33\n4 0'],
    ['a mistyped score', '100\n7O\n33\n0'],
  ])('refuses %s', (_fault, pasted) => {
    expect(read(pasted)).toEqual({ problem: 'pastedTableDoesNotFit' });
  });

  it('does not guess whether commas separate columns or decimals', () => {
    expect(read('0,100\n1,70\n2,33\n3,0')).toEqual({ problem: 'pastedTableAmbiguous' });
  });
});
