import { inflateSync } from 'node:zlib';

/**
 * The text on each page of a PDF that pdfkit wrote. It is read back from the glyphs that were
 * drawn, so a letter that the font lacks does not come back.
 */
export function pagesOf(pdf: Buffer): string[] {
  const source = pdf.toString('latin1');
  const objects = new Map(
    [...source.matchAll(/(\d+) 0 obj\n(.*?)\nendobj\n/gs)].map(([, id, body = '']) => [id, body])
  );
  const follow = (object: string, key: string): string =>
    objects.get(new RegExp(`/${key} (\\d+) 0 R`).exec(object)?.[1]) ?? '';

  const pages = [...objects.values()].filter((object) => object.includes('/Type /Page\n'));
  return pages.map((page) => {
    const runs = streamOf(follow(page, 'Contents')).matchAll(/\/(F\d+) [\d.]+ Tf(.*?)\nET/gs);
    const lines = [...runs].map(([, font = '', drawn = '']) => {
      const letters = lettersOf(follow(follow(follow(page, 'Resources'), font), 'ToUnicode'));
      const glyphs = hexStringsIn(drawn).flatMap(codesIn);
      return glyphs.map((glyph) => letters[glyph]).join('');
    });
    return lines.join(' ').replace(/\s+/g, ' ');
  });
}

/** By the number of their glyph. */
function lettersOf(characterMap: string): string[] {
  const lists = streamOf(characterMap).match(/\[.*?\]/g) ?? [];
  return lists.flatMap(hexStringsIn).map((hex) => String.fromCharCode(...codesIn(hex)));
}

function streamOf(object: string): string {
  const packed = /stream\n(.*)\nendstream/s.exec(object)?.[1] ?? '';
  return inflateSync(Buffer.from(packed, 'latin1')).toString('latin1');
}

function hexStringsIn(text: string): string[] {
  return text.match(/<[\da-f ]*>/g) ?? [];
}

function codesIn(hex: string): number[] {
  return (hex.match(/[\da-f]{4}/g) ?? []).map((code) => Number.parseInt(code, 16));
}
