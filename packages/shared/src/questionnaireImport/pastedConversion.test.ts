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
    ['invisible marks', '\u200e0\u00a0100\n1 \u200b 70.125\n2 33.5\u202c\n3 0'],
    ['a column of standard errors', 'Raw T-score SE*\n0 100 6.2\n1 70.125 3\n2 33.5 3\n3 0 5'],
    ['standard errors in brackets', 'Sum Score (SE)\n0 100 (6) 2 33.5 (3)\n1 70.125 (3) 3 0 (5)'],
    ['standard errors in Spanish', 'Suma;T;Error estándar\n0;100;6,2\n1;70,125;3\n2;33,5;3\n3;0;5'],
  ])('reads %s', (_form, pasted) => {
    expect(read(pasted)).toEqual({
      conversion: [100, 70.125, 33.5, 0].map((score, raw) => ({ raw, score })),
    });
  });

  it.each([
    ['a score too few', '100\n70\n0'],
    ['half of the rows, which hold as many numbers as there are sums', '0 100\n1 70'],
    ['the sums of another questionnaire', '1 100\n2 70\n3 33\n4 0'],
    ['the sums without their scores', '0\n1\n2\n3'],
    ['a mistyped score', '100\n7O\n33\n0'],
  ])('refuses %s', (_fault, pasted) => {
    expect(read(pasted)).toEqual({ problem: 'pastedTableDoesNotFit' });
  });

  it.each([
    ['has no heading', '0 100 6\n1 70 3\n2 33 3\n3 0 5'],
    ['holds the scores', 'Raw SE Score\n0 6 100\n1 3 70\n2 3 33\n3 5 0\nSE = standard error'],
    ['is not the last', 'Raw Logit Score SE\n0 2 100 6\n1 1 70 3\n2 -1 33 3\n3 -2 0 5'],
  ])('names a third column that %s', (_kind, pasted) => {
    expect(read(pasted)).toEqual({ problem: 'pastedTableHasThirdColumn' });
  });

  it('names a row whose score is not a number', () => {
    expect(read('Raw Score\n0 100\n1 N/A\n2 33\n3 0')).toEqual({
      problem: 'pastedRowUnreadable',
      line: '1 N/A',
    });
  });

  it('does not guess whether commas separate columns or decimals', () => {
    expect(read('0,100\n1,70\n2,33\n3,0')).toEqual({ problem: 'pastedTableAmbiguous' });
  });
});
