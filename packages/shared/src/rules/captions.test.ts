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

it.each([
  ['Don&#39;t pass 90&deg;', "Don't pass 90°"],
  ['Ma&#xF1;ana &#128578;', 'Mañana 🙂'],
  ['{\\an8}Lift', 'Lift'],
  ['<font color="#ffff00"><I>Lift</I></font>', 'Lift'],
  ['Go on if pain < 3, <i>slowly</i>', 'Go on if pain < 3, slowly'],
  ['Bend --> straighten', 'Bend --> straighten'],
  ['Rest & ice, R&R', 'Rest & ice, R&R'],
])('shows "%s" as "%s"', (written, text) => {
  expect(parseCaptions(`00:00.000 --> 00:01.000\n${written}`)).toMatchObject([{ text }]);
});

it('reads times that were typed without their zeros', () => {
  expect(parseCaptions('0:01.5 --> 0:04\nBend')).toEqual([{ start: 1.5, end: 4, text: 'Bend' }]);
});

it.each([
  ['an empty line', '\n\n'],
  ['a line of one space', '\n \n'],
  ['nothing', '\n'],
])('tells a count from the next cue’s number, with %s between them', (_gap, gap) => {
  const file = `1\n00:00:01,000 --> 00:00:02,000\n5${gap}2\n00:00:02,000 --> 00:00:03,000\n4`;

  expect(parseCaptions(file)).toMatchObject([{ text: '5' }, { text: '4' }]);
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

it('keeps the words that follow an empty line in a cue', () => {
  const file = '1\n00:00:01,000 --> 00:00:02,000\nBend it,\n\nbut not past 90°';

  expect(parseCaptions(file)).toMatchObject([{ text: 'Bend it,\nbut not past 90°' }]);
});

it.each([
  ['the next cue’s name', 'lift\n'],
  ['a note', 'NOTE Check this\nwith the physio\n\n'],
])('does not take %s for the words of an empty cue', (_between, between) => {
  const file = `WEBVTT\n\n00:01.000 --> 00:02.000\n\n${between}00:02.000 --> 00:03.000\nLift`;

  expect(parseCaptions(file)).toMatchObject([{ text: 'Lift' }]);
});
