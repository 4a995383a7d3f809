import {
  MOST_ROSTER_COLUMNS,
  MOST_ROSTER_ROWS,
  type Roster,
} from '@mendalong/shared/contracts/rosters';
import { MEGABYTE } from '@mendalong/shared/contracts/uploads';
import { bytesToText } from '@mendalong/shared/text/bytesToText';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '#errors/refusal';
import * as reasons from '../rosters.reasons';
import type { PathwayColumn } from '../rosterSetting.service';
import { readCsv } from './csv';
import { findTable, type Sheet } from './findTable';
import { proposeColumns } from './proposeColumns';
import { readWorkbook } from './workbook';

/** As JSON, which the app sends back for the preview. */
export const LARGEST_ROSTER_BYTES = 3 * MEGABYTE;

/** Office wraps a file that has a password in the same container as an old .xls. */
const ENCRYPTED_PART = Buffer.from('EncryptedPackage', 'utf16le');
const DOCUMENTS = ['pdf', 'ods', 'odt', 'docx', 'rtf', 'xml', 'png', 'jpg', 'heic'];

export async function readRosterFile(
  file: Buffer,
  pathwayColumns: PathwayColumn[]
): Promise<Roster> {
  const lists = (await sheetsIn(file))
    .map((sheet) => ({ name: sheet.name, ...findTable(sheet) }))
    .filter(({ rows }) => rows.length > 0)
    .map((table) => ({ ...table, columns: proposeColumns(table, pathwayColumns) }));

  const ofPatients = lists.filter(hasBirthDates);
  if (ofPatients.length > 1) {
    throw new Refusal(reasons.severalLists(ofPatients.map(({ name }) => name)));
  }
  const list = ofPatients[0] ?? lists.find(({ headings }) => headings.length > 1);
  if (!list) throw new Refusal(reasons.noPatients);

  const { headings, columns, rows } = list;
  if (rows.length > MOST_ROSTER_ROWS) throw new Refusal(reasons.tooManyRows);
  if (headings.length > MOST_ROSTER_COLUMNS) throw new Refusal(reasons.tooManyColumns);
  if (Buffer.byteLength(JSON.stringify(rows)) > LARGEST_ROSTER_BYTES) {
    throw new Refusal(reasons.tooMuchInside);
  }
  return { headings, columns, rows };
}

function hasBirthDates({ columns }: Roster): boolean {
  return columns.some((column) => column?.kind === 'field' && column.field === 'dateOfBirth');
}

async function sheetsIn(file: Buffer): Promise<Sheet[]> {
  const extension = (await fileTypeFromBuffer(file).catch(() => undefined))?.ext ?? '';
  if (['xlsx', 'xlsm', 'zip'].includes(extension)) return readWorkbook(file);
  if (extension === 'cfb') {
    throw new Refusal(
      file.includes(ENCRYPTED_PART) ? reasons.passwordProtected : reasons.otherFormat('xls')
    );
  }
  if (DOCUMENTS.includes(extension)) throw new Refusal(reasons.otherFormat(extension));

  // Other formats are known by two or three bytes, with which a name such as "BMI" may begin too.
  const text = bytesToText(file);
  if (text.includes('\0') || /^\s*<(!doctype|html|table)/i.test(text)) {
    throw new Refusal(reasons.notARoster);
  }
  return [{ name: '', rows: readCsv(text) }];
}
