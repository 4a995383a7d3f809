import { expect, it } from 'vitest';
import { captionAt, parseCaptions } from './captions';

it('reads a cue with its name and settings, and passes over notes', () => {
  const file = 'WEBVTT\n\nNOTE draft\n\nfirst\n00:01.500 --> 00:04.000 line:0\nBend\nthe knee';

  expect(parseCaptions(file)).toEqual([{ start: 1.5, end: 4, text: 'Bend\nthe knee' }]);
});

it('reads a file saved on Windows, with hours and decimal commas', () => {
  const file = '\uFEFFWEBVTT\r\n\r\n01:00:01,250 --> 01:00:02,000\r\nHold\r\n\r\n';

  expect(parseCaptions(file)).toEqual([{ start: 3601.25, end: 3602, text: 'Hold' }]);
});

it('drops tags and restores escaped characters', () => {
  const [caption] = parseCaptions('00:00.000 --> 00:01.000\n<v Ann>Lift <b>&amp;</b> hold &lt;5 s');

  expect(caption.text).toBe('Lift & hold <5 s');
});

it.each(['Pain <mild or >7', 'Not <8:00 or >20:00'])('does not take "%s" for a tag', (text) => {
  expect(parseCaptions(`00:00.000 --> 00:01.000\n${text}`)).toMatchObject([{ text }]);
});

it('finds nothing in an empty file', () => {
  expect(parseCaptions('')).toEqual([]);
});

it.each([
  [0.5, ''],
  [1, 'Bend'],
  [2, 'Hold'],
  [3, ''],
])('at %d seconds shows "%s"', (seconds, text) => {
  const captions = [
    { start: 1, end: 2, text: 'Bend' },
    { start: 2, end: 3, text: 'Hold' },
  ];

  expect(captionAt(captions, seconds)).toBe(text);
});
