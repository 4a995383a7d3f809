import { screen } from '@testing-library/react-native';
import { show } from '#dev/testing/kit.tsx';
import { Article } from './Article';

const wordsIn = (node) =>
  typeof node === 'string' ? node : (node.children ?? []).map(wordsIn).join('');

const textsIn = (node) =>
  node.type === 'Text' ? [wordsIn(node)] : (node.children ?? []).flatMap(textsIn);

/** Each paragraph, list mark and cell, in reading order. */
function shown(markdown) {
  show(<Article markdown={markdown} />);
  return textsIn(screen.toJSON());
}

describe('An article', () => {
  it.each([
    'Take 1~2 tablets every 4~6 hours.',
    '~~~ Rest ~~~',
    'Do 3*10 lifts, then 2*15 slides.',
    'Do 3 *10 lifts, then 2*15 slides.',
    'Sets*repeats, or (a)*(b) and (c)*(d)',
    '*With food.\nAspirin* 75 mg',
    '>2 kg in 3 days',
    '> 2 kg in 3 days',
    '>=38.5 °C: call us',
    '> Two pillows at night',
    '> Call us if you gain\n>2 kg',
    'Pain <mild or >7, or <BP:90>',
    'Take ___mg at___ on __/__/__',
    'knee_left or knee_right',
    '# of tablets: 2',
    '#1 rule: -2 to +2',
    'Rest & ice, R&amp;R',
    '1\\2 tablet, +\\- food\\\nat night',
    'Don`t drive if you can`t brake',
    '[Morning]: 2',
    'Take [2](two) tablets',
    'Result\n=',
    '| Dose | Time |\n| - | - |',
    '| Dose |\n| - |\n| 5 mg | at night |',
  ])('shows %j as typed', (typed) => {
    expect(shown(typed)).toEqual([typed]);
  });

  it.each([
    ['**<70** or **>250**', '<70 or >250'],
    ['Do **3*10** lifts', 'Do 3*10 lifts'],
    ['Take **5**mg', 'Take 5mg'],
    ['Rest *before* you tire, _every_ day', 'Rest before you tire, every day'],
  ])('takes only the marks of emphasis out of %j', (typed, words) => {
    expect(shown(typed)).toEqual([words]);
  });

  it('makes words bold in an indented paragraph', () => {
    shown('\t\tTake **two**');

    expect(screen.getByText('two')).toHaveStyle({ fontWeight: '700' });
  });

  it('keeps a number sign at the end of a heading', () => {
    expect(shown('## Your room #')).toEqual(['Your room #']);
  });
});

describe('A list', () => {
  it.each([
    ['a sign after its bullet', '- >2 kg in 3 days', ['•', '>2 kg in 3 days']],
    ['numbers that skip', '3. Sit\n7. Walk', ['3.', 'Sit', '7.', 'Walk']],
    ['a plus', '+ 2 kg', ['+', '2 kg']],
    ['the star of a footnote', 'Aspirin*\n\n* With food', ['Aspirin*', '*', 'With food']],
    ['a ticked box', '- [x] Stop warfarin', ['•', '☑', 'Stop warfarin']],
  ])('keeps %s', (_what, typed, texts) => {
    expect(shown(typed)).toEqual(texts);
  });

  it('counts its items when each is numbered 1', () => {
    expect(shown('1. Sit\n1. Walk')).toEqual(['1.', 'Sit', '2.', 'Walk']);
  });
});

describe('Text pasted from Word', () => {
  it.each(['\uf0b7', '\uf0a8', '•', '·', '-'])('makes a list of lines that begin %j', (bullet) => {
    const pasted = `Call if:\r\n${bullet}\t>2 kg\r\n${bullet}\tFever`;

    expect(shown(pasted)).toEqual(['Call if:', '•', '>2 kg', '•', 'Fever']);
  });

  it('keeps an inner list inside its item', () => {
    shown('1.\tWash\no\tUse soap\n2.\tDry');

    const [washing] = screen.UNSAFE_getAllByProps({ role: 'listitem' });
    expect(wordsIn(washing)).toBe('1.Wash•Use soap');
  });

  it('shows the signs of its Symbol font', () => {
    expect(shown('50 \uf06dg if \uf0b338 \uf0b0C')).toEqual(['50 µg if ≥38 °C']);
  });

  it('makes a table of rows with tabs', () => {
    const pasted = 'Check daily.\nGlucose\tAction\n>250\tCall us\nThen rest.';

    expect(shown(pasted)).toEqual([
      'Check daily.',
      'Glucose',
      'Action',
      '>250',
      'Call us',
      'Then rest.',
    ]);
  });

  it('labels each cell of a wide table with its heading', () => {
    const pasted = 'Medicine\tMorning\tNoon\tNight\nAspirin\t1\t\t2';

    expect(shown(pasted)).toEqual([
      'Medicine',
      'Aspirin',
      'Morning',
      '1',
      'Noon',
      '',
      'Night',
      '2',
    ]);
  });

  it('does not take a first row with a dose in it for headings', () => {
    const pasted = 'Aspirin\t75 mg\tMorning\tWith food\nRamipril\t5 mg\tNight\tWith water';

    expect(shown(pasted)).toEqual(pasted.split(/[\t\n]/));
  });

  it('marks off the cells of rows that differ in length', () => {
    expect(shown('Medicine\tDose\nAspirin\t\t1')).toEqual(['Medicine | Dose\nAspirin |  | 1']);
  });
});
