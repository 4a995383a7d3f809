import { describePercent } from './describePercent';

const reader = { percent: (percent) => (percent === null ? '—' : `${percent}%`) };

it.each([
  [0, 0, '—'],
  [0, 4, '0%'],
  [2, 3, '67%'],
  [1, 300, '<1%'],
  [299, 300, '>99%'],
  [300, 300, '100%'],
])('Programme results give %i of %i as %s', (count, of, words) => {
  expect(describePercent({ count, of }, reader)).toBe(words);
});
