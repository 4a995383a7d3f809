import type { Paper } from '../paper/paper';
import { body, caption, type Paragraph } from '../paper/styles';
import type { SentPhoto } from './summary.repository';
import type { Wording } from './wording';

/** A summary is made in memory, so it holds small copies of so many and no more. */
export const PRINTED_PHOTOS = { most: 48, longestSide: 640 };

const PER_ROW = 3;
const GAP = 12;
const CAPTION_GAP = 4;

export interface PrintedPhoto extends SentPhoto {
  /** Null if its file could not be read. */
  jpeg: Buffer | null;
}

export function writePhotos(
  paper: Paper,
  wording: Wording,
  photos: PrintedPhoto[],
  total: number
): void {
  const { photos: words } = wording.words;
  const side = (paper.width - (PER_ROW - 1) * GAP) / PER_ROW;
  const labelOf = ({ writtenAt, authorName, jpeg }: PrintedPhoto): Paragraph[] => [
    body(wording.dateTime(writtenAt)),
    ...(authorName ? [caption(authorName)] : []),
    ...(jpeg ? [] : [caption(words.unreadable)]),
  ];

  for (let first = 0; first < photos.length; first += PER_ROW) {
    const row = photos.slice(first, first + PER_ROW);
    const labelHeight = Math.max(...row.map((photo) => paper.heightOf(labelOf(photo), side)));
    const height = labelHeight + CAPTION_GAP + side;
    if (first === 0) paper.heading(words.title, height);
    paper.makeRoomFor(height);

    const { top } = paper.rest();
    for (const [column, photo] of row.entries()) {
      const left = paper.left + column * (side + GAP);
      paper.write(labelOf(photo), { left, top, width: side });
      if (photo.jpeg) {
        paper.pdf.image(photo.jpeg, left, top + labelHeight + CAPTION_GAP, { fit: [side, side] });
      }
    }
    paper.moveTo(top + height + GAP);
  }
  if (total > photos.length) paper.note(words.onlyLatest(photos.length, total));
}
