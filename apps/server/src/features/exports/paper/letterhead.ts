import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import type { Paper } from './paper';
import { caption } from './styles';

const LOGO = { width: 120, height: 52 };
const MOST_LOGO_PIXELS = 3000 * 3000;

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

/** In the top right corner. Rejects unless the file is a sound PNG or JPEG. */
export async function drawLogo(paper: Paper, path: string): Promise<void> {
  const file = await readFile(path);
  const { left, top, width } = paper.rest();
  paper.pdf.image(path.endsWith('.png') ? rewritten(file) : file, left + width - LOGO.width, top, {
    fit: [LOGO.width, LOGO.height],
    align: 'right',
  });
  paper.moveTo(top);
}

/** pdfkit unpacks a PNG in a callback, where the error from a damaged one would end the process. */
function rewritten(png: Buffer): Buffer {
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  if (width * height > MOST_LOGO_PIXELS) throw new RangeError('The logo has too many pixels');
  return PNG.sync.write(PNG.sync.read(png));
}
