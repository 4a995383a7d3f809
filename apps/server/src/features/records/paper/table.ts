import type { Box, Paper, Section } from './paper';
import { caption, type Paragraph } from './styles';

const PADDING = 4;

export interface Column {
  label: string;
  /** Its percentage of the width. */
  share: number;
  align?: Box['align'];
}

/** A cell for each column. */
type Row = Paragraph[][];

interface Table extends Section {
  columns: Column[];
  rows: Row[];
}

interface MeasuredRow {
  height: number;
  cells: (Omit<Box, 'top'> & { paragraphs: Paragraph[]; height: number })[];
}

/** pdfkit's own tables neither repeat their header nor let a long note run on to the next page. */
export async function drawTable(paper: Paper, table: Table): Promise<void> {
  const { columns } = table;
  const header = measure(
    paper,
    columns,
    columns.map(({ label }) => [caption(label)])
  );
  const measured: MeasuredRow[] = [];
  for (const row of table.rows) {
    await paper.letOthersRun();
    measured.push(measure(paper, columns, row));
  }
  const [first, ...others] = measured;
  if (!first) return paper.emptySection(table);

  // Keep the footnote with the last row. Alone on a page, it would seem to belong to the next section.
  const last = others.at(-1) ?? first;
  if (table.footnote) last.height += paper.heightOfNote(table.footnote);

  paper.heading(table.title, header.height + first.height);
  drawHeader(paper, header);
  drawRow(paper, first);
  for (const row of others) {
    await paper.letOthersRun();
    if (!paper.hasRoomFor(row.height)) {
      paper.pdf.addPage();
      drawHeader(paper, header);
    }
    drawRow(paper, row);
  }
  if (table.footnote) paper.note(table.footnote);
}

function measure(paper: Paper, columns: Column[], row: Row): MeasuredRow {
  const cells: MeasuredRow['cells'] = [];
  let left = paper.left + PADDING;
  for (const [position, { share, align }] of columns.entries()) {
    const paragraphs = row[position] ?? [];
    const width = (paper.width * share) / 100 - 2 * PADDING;
    cells.push({ left, width, align, paragraphs, height: paper.heightOf(paragraphs, width) });
    left += width + 2 * PADDING;
  }
  return { cells, height: Math.max(...cells.map(({ height }) => height)) + 2 * PADDING };
}

function drawHeader(paper: Paper, header: MeasuredRow): void {
  paper.tint(paper.rest(), header.height);
  writeCells(paper, header);
}

function drawRow(paper: Paper, row: MeasuredRow): void {
  writeCells(paper, row);
  paper.rule(paper.rest());
}

/** The tallest cell goes last: the row ends where it does, even if that is on the next page. */
function writeCells(paper: Paper, { cells }: MeasuredRow): void {
  const top = paper.rest().top + PADDING;
  for (const cell of cells.toSorted((first, second) => first.height - second.height)) {
    paper.write(cell.paragraphs, { ...cell, top });
  }
  paper.moveTo(paper.rest().top + PADDING);
}
