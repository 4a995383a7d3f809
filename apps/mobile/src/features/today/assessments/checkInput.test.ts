import { checkInput } from './checkInput';

it.each([
  ['2', { answer: 2 }],
  ['2.5', { problem: 'notAWholeNumber' }],
])('reads %s, where a whole number is asked for, as %o', (typed, checked) => {
  const falls = { type: 'number', min: null, max: null, isWhole: true };

  expect(checkInput(falls, typed)).toEqual(checked);
});
