import { readFile } from 'node:fs/promises';
import type { Paper } from './paper';
import { caption } from './styles';

const LOGO = { width: 120, height: 52 };

interface Letterhead {
  sender: string;
  title: string;
  caption: string;
}

export function drawLetterhead(paper: Paper, letterhead: Letterhead): void {
  paper.write(
    [
      { style: 'heading', text: letterhead.sender },
      { style: 'title', text: letterhead.title },
      caption(letterhead.caption),
    ],
    { ...paper.rest(), width: paper.width - LOGO.width }
  );
  const { left, top, width } = paper.rest();
  paper.pdf.rect(left, top + 8, width, 3).fill(paper.accent);
  paper.moveTo(top + 24);
}

/** In the top right corner. The file was checked, and made small, when it was uploaded. */
export async function drawLogo(paper: Paper, path: string): Promise<void> {
  const file = await readFile(path);
  const { left, top, width } = paper.rest();
  paper.pdf.image(file, left + width - LOGO.width, top, {
    fit: [LOGO.width, LOGO.height],
    align: 'right',
  });
  paper.moveTo(top);
}
