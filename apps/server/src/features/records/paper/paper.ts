import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { printable, printsWell } from './letters';
import { caption, INKS, STYLES, type Paragraph } from './styles';

const MARGINS = { top: 48, left: 48, right: 48, bottom: 64 };
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PR', 'CL', 'CO', 'PH'];
const LINE_GAP = 1.5;
const SECTION_GAP = 16;
const HEADING_HEIGHT = 22;
const NOTE_GAP = 6;

interface Cover {
  title: string;
  language: string;
  now: Date;
  provider: { name: string; country: string; primaryColor: string };
}

interface Footer {
  identity: string;
  numbering: (page: number, pages: number) => string;
  /** Shown only if something was written that may not have printed as it was typed. */
  misprintWarning: string;
}

export interface Section {
  title: string;
  whenEmpty: string;
  footnote?: string;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

/** A document that is written from top to bottom. Lengths are in points. */
export class Paper {
  readonly pdf: PDFKit.PDFDocument;
  readonly accent: string;
  readonly left = MARGINS.left;
  readonly width: number;
  private mayHaveMisprints = false;

  constructor({ title, language, now, provider }: Cover) {
    this.pdf = new PDFDocument({
      size: LETTER_COUNTRIES.includes(provider.country) ? 'LETTER' : 'A4',
      margins: MARGINS,
      pdfVersion: '1.7',
      lang: language,
      bufferPages: true,
      info: { Title: title, Author: provider.name, Creator: 'Mendalong', CreationDate: now },
    });
    this.accent = provider.primaryColor;
    this.width = this.pdf.page.width - MARGINS.left - MARGINS.right;
  }

  /** pdfkit never waits, so a long document has to pause for the server to answer anyone else. */
  letOthersRun(): Promise<void> {
    return setImmediate();
  }

  /** The full width, from where writing has got to. */
  rest(): Box {
    return { left: this.left, top: this.pdf.y, width: this.width };
  }

  moveTo(top: number): void {
    this.pdf.y = top;
  }

  hasRoomFor(height: number): boolean {
    return this.pdf.y + height <= this.pdf.page.maxY();
  }

  /** Starts a new page unless this height fits. Anything taller than a page needs a quarter of one. */
  makeRoomFor(height: number): void {
    const fitsOnAPage = MARGINS.top + height <= this.pdf.page.maxY();
    if (!this.hasRoomFor(fitsOnAPage ? height : this.pdf.page.height / 4)) this.pdf.addPage();
  }

  heightOf(paragraphs: Paragraph[], width: number): number {
    return paragraphs
      .map(({ style, text }) => this.styled(style).heightOfString(printable(text), { width }))
      .reduce((sum, height) => sum + height, 0);
  }

  write(paragraphs: Paragraph[], { left, top, width, align }: Box): void {
    this.moveTo(top);
    for (const { style, text } of paragraphs) {
      if (!printsWell(text)) this.mayHaveMisprints = true;
      this.styled(style).text(printable(text), left, this.pdf.y, { width, align });
    }
  }

  /** A heading stays on one page with the `firstHeight` points that follow it. */
  heading(text: string, firstHeight: number): void {
    this.moveTo(this.pdf.y + SECTION_GAP);
    this.makeRoomFor(HEADING_HEIGHT + firstHeight);
    const box = this.rest();
    this.pdf.outline.addItem(text);
    this.write([{ style: 'heading', text }], box);
    this.moveTo(box.top + HEADING_HEIGHT);
  }

  /** In a medical record, "none" is a finding, so an empty section keeps its place. */
  emptySection({ title, whenEmpty }: Section): void {
    this.heading(title, HEADING_HEIGHT);
    this.write([caption(whenEmpty)], this.rest());
  }

  note(text: string): void {
    this.write([caption(text)], { ...this.rest(), top: this.pdf.y + NOTE_GAP });
  }

  heightOfNote(text: string): number {
    return NOTE_GAP + this.heightOf([caption(text)], this.width);
  }

  rule({ left, top, width }: Box): void {
    this.pdf
      .moveTo(left, top)
      .lineTo(left + width, top)
      .lineWidth(0.5)
      .stroke(INKS.rule);
  }

  tint({ left, top, width }: Box, height: number): void {
    this.pdf
      .save()
      .roundedRect(left, top, width, height, 3)
      .fillOpacity(0.1)
      .fill(this.accent)
      .restore();
  }

  /** Each page says whose it is, in case it is parted from the others. */
  async finish({ identity, numbering, misprintWarning }: Footer): Promise<Buffer> {
    const { count } = this.pdf.bufferedPageRange();
    for (let index = 0; index < count; index++) {
      await this.letOthersRun();
      const page = this.pdf.switchToPage(index);
      const foot = { ...this.rest(), top: page.height - MARGINS.bottom + 20 };
      // pdfkit would start a new page for text in the margin.
      page.margins = { ...MARGINS, bottom: 0 };
      this.rule({ ...foot, top: foot.top - 6 });
      this.write([caption(identity)], { ...foot, width: 0.8 * foot.width });
      this.write([caption(numbering(index + 1, count))], { ...foot, align: 'right' });
      if (this.mayHaveMisprints) {
        this.write([caption(misprintWarning)], { ...foot, top: foot.top - 18 });
      }
    }
    this.pdf.end();
    return buffer(this.pdf);
  }

  private styled(style: Paragraph['style']): PDFKit.PDFDocument {
    const { font, size, ink } = STYLES[style];
    return this.pdf.font(font).fontSize(size).fillColor(ink).lineGap(LINE_GAP);
  }
}
