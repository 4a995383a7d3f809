import { crc32, deflateRawSync } from 'node:zlib';

/** Text, a number, or a number that is formatted as a date or a time. */
type Cell = string | number | { serial: number };

const STYLES = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>';
const TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** A small .xlsx file, from each sheet's name and rows. */
export function workbookOf(sheets: Record<string, Cell[][]>): Buffer {
  return workbookOfXml(
    Object.entries(sheets).map(([name, rows]) => ({ name, xml: rows.map(rowXml).join('') }))
  );
}

export function workbookOfXml(sheets: { name: string; xml: string }[]): Buffer {
  const listed = sheets.map(({ name }, index) => `<sheet name="${name}" r:id="sheet${index}"/>`);
  const links = sheets.map(
    (_sheet, index) =>
      `<Relationship Id="sheet${index}" Type="${TYPES}/worksheet" Target="sheet${index}.xml"/>`
  );
  links.push(`<Relationship Id="styles" Type="${TYPES}/styles" Target="styles.xml"/>`);
  const contents = sheets.map(({ xml }, index): [string, string] => [
    `xl/sheet${index}.xml`,
    `<worksheet><sheetData>${xml}</sheetData></worksheet>`,
  ]);
  return zipOf({
    'xl/workbook.xml': `<workbook xmlns:r="${TYPES}"><sheets>${listed.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}</Relationships>`,
    'xl/styles.xml': STYLES,
    ...Object.fromEntries(contents),
  });
}

function rowXml(cells: Cell[], index: number): string {
  const xml = cells.map((cell, column) => {
    const address = `r="${String.fromCharCode(65 + column)}${index + 1}"`;
    if (typeof cell === 'string') return `<c ${address} t="inlineStr"><is><t>${cell}</t></is></c>`;
    if (typeof cell === 'number') return `<c ${address}><v>${cell}</v></c>`;
    return `<c ${address} s="1"><v>${cell.serial}</v></c>`;
  });
  return `<row r="${index + 1}">${xml.join('')}</row>`;
}

/** The reader streams the parts, so the directory at the end is left empty. */
function zipOf(parts: Record<string, string>): Buffer {
  const packed = Object.entries(parts).flatMap(([name, text]) => {
    const content = deflateRawSync(text);
    const header = Buffer.alloc(30);
    header.write('PK\x03\x04\x14\0\0\0\x08', 'latin1');
    header.writeUInt32LE(crc32(text), 14);
    header.writeUInt32LE(content.length, 18);
    header.writeUInt32LE(Buffer.byteLength(text), 22);
    header.writeUInt16LE(name.length, 26);
    return [header, Buffer.from(name), content];
  });
  return Buffer.concat([...packed, Buffer.from('PK\x05\x06'), Buffer.alloc(18)]);
}
