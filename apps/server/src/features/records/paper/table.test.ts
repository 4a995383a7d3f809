import { expect, it } from 'vitest';
import { pagesOf } from '#dev/testing/pdfText';
import { Paper } from './paper';
import { body } from './styles';
import { drawTable } from './table';

const provider = { name: 'Alder Clinic', country: 'US', primaryColor: '#0f766e' };
const footer = { identity: 'Margaret', numbering: String, misprintWarning: '' };
const ROOM_FOR_TWO_ROWS = 105;

it('keeps a footnote on the page of its table’s last row', async () => {
  const paper = new Paper({ title: 'Summary', language: 'en', now: new Date(), provider });
  paper.moveTo(paper.pdf.page.maxY() - ROOM_FOR_TWO_ROWS);

  await drawTable(paper, {
    title: 'Education',
    columns: [{ label: 'Article', share: 100 }],
    rows: [[[body('Your wound')]], [[body('Using stairs')]]],
    footnote: 'Only the patient confirms.',
  });

  expect(pagesOf(await paper.finish(footer))).toEqual([
    expect.stringContaining('Your wound'),
    expect.stringContaining('Using stairs Only the patient confirms.'),
  ]);
});
