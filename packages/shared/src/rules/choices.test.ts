import { describe, expect, it } from 'vitest';
import { NONE_OF_THESE_ID } from '../contracts/questions';
import { labelIn, offeredOptions, toggleChoice } from './choices';

function severalOf(...labels) {
  return { type: 'multi', options: labels.map((label) => ({ id: label, label, points: 0 })) };
}

const signs = severalOf('Fever', 'Redness');
const [fever, redness, none] = offeredOptions(signs);

describe('A tap on one of several choices', () => {
  it('adds it to those that are ticked', () => {
    expect(toggleChoice(signs, ['Fever'], redness)).toEqual(['Fever', 'Redness']);
  });

  it('unticks it when it was ticked', () => {
    expect(toggleChoice(signs, ['Fever', 'Redness'], fever)).toEqual(['Redness']);
  });

  it('unticks "None of these"', () => {
    expect(toggleChoice(signs, [NONE_OF_THESE_ID], fever)).toEqual(['Fever']);
  });
});

describe('"None of these"', () => {
  it('unticks the other choices', () => {
    expect(toggleChoice(signs, ['Fever', 'Redness'], none)).toEqual([NONE_OF_THESE_ID]);
  });

  it.each(['none of these', 'None of the above.', 'None', 'Ninguna de las anteriores'])(
    'is not offered beside the author’s own "%s"',
    (label) => {
      expect(offeredOptions(severalOf('Fever', label))).toHaveLength(2);
    }
  );

  it('is offered beside a choice that only begins like it', () => {
    expect(offeredOptions(severalOf('Fever', 'None of my tablets are left'))).toHaveLength(3);
  });

  it('unticks the other choices when it is the author’s own', () => {
    const question = severalOf('Fever', 'None');

    expect(toggleChoice(question, ['Fever'], question.options[1])).toEqual(['None']);
  });

  it('is the only label that is put into the reader’s language', () => {
    expect([fever, none].map(({ label }) => labelIn('es', label))).toEqual([
      'Fever',
      'Ninguna de estas opciones',
    ]);
  });
});
