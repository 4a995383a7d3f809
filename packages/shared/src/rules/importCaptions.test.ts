import { expect, it } from 'vitest';
import { importCaptions } from './importCaptions';

function youTubeFile(...cues) {
  const blocks = cues.map(
    ([start, end, text]) => `00:00:${start} --> 00:00:${end} align:start position:0%\n${text}`
  );
  return ['WEBVTT\nKind: captions\nLanguage: en', ...blocks].join('\n\n');
}

it('takes every word of YouTube’s automatic captions once', () => {
  const file = youTubeFile(
    ['00.500', '02.490', ' \nbend<00:00:01.040><c> your</c><00:00:01.920><c> knee</c>'],
    ['02.490', '02.500', 'bend your knee\n '],
    ['02.500', '04.000', 'bend your knee\nand<00:00:03.360><c> hold</c>'],
    ['04.000', '04.010', ' \n '],
    ['06.000', '07.000', ' \nrelax']
  );

  expect(importCaptions(file).captions).toEqual([
    { start: 0.5, end: 2.49, text: 'bend your knee' },
    { start: 2.5, end: 4, text: 'and hold' },
    { start: 6, end: 7, text: 'relax' },
  ]);
});

it('keeps a line that is said twice in YouTube’s automatic captions', () => {
  const file = youTubeFile(
    ['01.000', '02.000', ' \nlift'],
    ['02.000', '02.010', 'lift\n '],
    ['02.010', '03.000', 'lift\nlift']
  );

  expect(importCaptions(file).captions).toMatchObject([{ text: 'lift' }, { text: 'lift' }]);
});

it('keeps a line that a person wrote twice', () => {
  const file = '00:01.000 --> 00:02.000\nLift\n\n00:02.000 --> 00:03.000\nLift\nHold';

  expect(importCaptions(file).captions).toMatchObject([{ text: 'Lift' }, { text: 'Lift\nHold' }]);
});

it.each(['00:00:0l,000 --> 00:00:04,000', '00:00:03,000 -> 00:00:04,000'])(
  'names the line "%s" rather than leave its caption out',
  (line) => {
    const file = `1\n00:00:01,000 --> 00:00:02,000\nLift\n\n2\n${line}\nHold`;

    expect(importCaptions(file)).toEqual({ problem: 'captionTimesUnreadable', line });
  }
);

it('refuses a file with no captions in it', () => {
  expect(importCaptions('Bend your knee.')).toEqual({ problem: 'captionsUnreadable' });
});
