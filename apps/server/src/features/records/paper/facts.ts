import type { Paper } from './paper';
import { caption, strong } from './styles';

const GAP = 8;
const FIGURE_HEIGHT = 44;

export interface Fact {
  label: string;
  value: string;
}

/** Side by side, each under its label. */
export function drawFacts(paper: Paper, facts: Fact[]): void {
  const { left, top } = paper.rest();
  const width = paper.width / facts.length;
  const cells = facts.map(({ label, value }) => [caption(label), strong(value)]);
  cells.forEach((cell, position) => {
    paper.write(cell, { left: left + position * width, top, width: width - GAP });
  });
  paper.moveTo(top + Math.max(...cells.map((cell) => paper.heightOf(cell, width - GAP))) + GAP);
}

/** Side by side, each on a tile in the provider's colour. */
export function drawFigures(paper: Paper, figures: Fact[]): void {
  const { top } = paper.rest();
  const width = (paper.width + GAP) / figures.length - GAP;
  figures.forEach(({ label, value }, position) => {
    const tile = { left: paper.left + position * (width + GAP), top, width };
    paper.tint(tile, FIGURE_HEIGHT);
    paper.write([{ style: 'figure', text: value }, caption(label)], {
      ...tile,
      top: top + GAP,
      align: 'center',
    });
  });
  paper.moveTo(top + FIGURE_HEIGHT);
}
