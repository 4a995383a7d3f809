import { expect, it } from 'vitest';
import { parseCaptions } from './captions';
import { writeWebVtt } from './webVtt';

it('writes captions in the order of their times', () => {
  const captions = [
    { start: 61.5, end: 63, text: 'Hold' },
    { start: 0, end: 2, text: 'Bend' },
  ];

  expect(writeWebVtt(captions)).toBe(
    'WEBVTT\n\n00:00:00.000 --> 00:00:02.000\nBend\n\n00:01:01.500 --> 00:01:03.000\nHold'
  );
});

it('keeps text that looks like markup as text', () => {
  const captions = [{ start: 1, end: 2, text: 'Lift <b> & hold --> relax' }];

  expect(parseCaptions(writeWebVtt(captions))).toEqual(captions);
});

it('keeps both halves of a caption with an empty line in it', () => {
  const [caption] = parseCaptions(writeWebVtt([{ start: 1, end: 2, text: 'Lift\n\nHold' }]));

  expect(caption.text).toBe('Lift\nHold');
});
