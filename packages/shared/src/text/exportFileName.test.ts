import { expect, it } from 'vitest';
import { exportFileName } from './exportFileName';

it.each([
  ['Margaret Okafor', 'Margaret-Okafor-episode-summary.pdf'],
  ['Seán O’Brien, Jr.', 'Seán-O-Brien-Jr-episode-summary.pdf'],
  ['Ravi s/o "Kumar"', 'Ravi-s-o-Kumar-episode-summary.pdf'],
  ['王秀英', '王秀英-episode-summary.pdf'],
  ['प्रिया शर्मा', 'प्रिया-शर्मा-episode-summary.pdf'],
  ['../..\\Ann\r\n#1 100%?', 'Ann-1-100-episode-summary.pdf'],
  ['❤️ ...', 'episode-summary.pdf'],
])('names the summary of %j', (name, fileName) => {
  expect(exportFileName('summary', name, 'en')).toBe(fileName);
});

it('says what the file is in the reader’s language', () => {
  expect(exportFileName('fhir', 'Ana Núñez', 'es')).toBe('Ana-Núñez-episodio.fhir.json');
});

it('fits the longest name into what a disk allows', () => {
  const fileName = exportFileName('summary', '𠮷'.repeat(200), 'es');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
