import { describe, expect, it } from 'vitest';
import { longRoster } from '#dev/people/rosters';
import { workbookOf, workbookOfXml } from '#dev/testing/workbooks';
import { readRosterFile } from './readRosterFile';

const HEADER = ['Name', 'Date of birth', 'E-mail', 'Record number'];
const PATIENTS = [
  ['Edith O’Neil', '15/05/1948', 'edith@example.test', '004512'],
  ['José Muñoz', '03/04/1950', 'jose@example.test', '004513'],
];
const joined = (separator, rows = [HEADER, ...PATIENTS]) =>
  rows.map((row) => row.join(separator)).join('\r\n');
const CSV = joined(',');

const read = (file, pathwayColumns = []) => readRosterFile(Buffer.from(file), pathwayColumns);
const cellsOf = ({ rows }) => rows.map(({ cells }) => cells);
const fieldsOf = ({ columns }) => columns.map((column) => column?.field ?? null);
const refusalOf = (file) => read(file).catch((error) => error.reason.en);

describe('Roster import: a file as people save it', () => {
  it.each([
    ['semicolons', joined(';')],
    ['tabs', joined('\t')],
    ['a line that names the separator', `sep=;\r\n${joined(';')}`],
    ['a title', `Theatre list, Ward 4, 12/03/2027\n\n${joined(';')}`],
    ['no header', joined(',', PATIENTS)],
    ['empty rows', CSV.replaceAll('\r\n', '\r\n,,,\r\n\r\n')],
    ['empty columns', joined(',,').replace(/^/gm, ',')],
    ['a total and a footer', `${CSV}\nTotal,,,2\nPrinted 12/03/2027,Page 1`],
    ['the header again on a new page', joined(',', [HEADER, PATIENTS[0], HEADER, PATIENTS[1]])],
    ['a byte-order mark', `\ufeff${CSV}`],
    ['UTF-16', Buffer.from(`\ufeff${joined('\t')}`, 'utf16le')],
    ['Windows-1252', Buffer.from(CSV.replace('’', '\x92'), 'latin1')],
    ['numbers guarded as text', CSV.replace('004512', '="004512"').replace('004513', "'004513")],
    ['a workbook', workbookOf({ List: [['Theatre list'], [], HEADER, ...PATIENTS] })],
    [
      'other sheets',
      workbookOf({
        Notes: [
          ['Ward', 'Beds'],
          ['Four', 12],
        ],
        List: [HEADER, ...PATIENTS],
        Empty: [],
      }),
    ],
  ])('gives the clean rows with %s', async (_case, file) => {
    const roster = await read(file);

    expect(cellsOf(roster)).toEqual(PATIENTS);
    expect(fieldsOf(roster).slice(0, 3)).toEqual(['name', 'dateOfBirth', 'email']);
  });

  it('numbers the rows as a spreadsheet shows them', async () => {
    const { rows } = await read(`sep=,\nTheatre list\n\n${CSV}`);

    expect(rows.map(({ number }) => number)).toEqual([4, 5]);
  });

  it('keeps a line that may be a patient, even one called Page', async () => {
    expect((await read(`${CSV}\n"Page, Ada"`)).rows.at(-1).cells[0]).toBe('Page, Ada');
  });

  it('writes out a workbook’s dates, times and long numbers', async () => {
    const row = [
      'Edith Moss',
      { serial: 17668 },
      { serial: 46456.3125 },
      { serial: 0.31249999 },
      447700900123,
    ];
    const roster = await read(
      workbookOf({ List: [['Name', 'DOB', 'Date', 'Time', 'Mobile'], row] })
    );

    expect(cellsOf(roster)).toEqual([
      ['Edith Moss', '1948-05-15', '2027-03-10 07:30', '07:30', '447700900123'],
    ]);
  });
});

describe('Roster import: proposed columns', () => {
  const withHeader = (header) => `${header}\nEdith Moss,1948-05-15,a,b,c`;

  it.each([
    [
      'Patient’s name,D.O.B.,Phone No.,Hospital no,Op date',
      ['name', 'dateOfBirth', 'phone', 'recordNumber', 'startDate'],
    ],
    [
      'Nombre,F. nacimiento,Primer apellido,Segundo apellido,Móvil',
      ['firstName', 'dateOfBirth', 'surname', 'surname', 'phone'],
    ],
    [
      'patient_name,DateOfBirth,Telephone,Mobile,EMAIL ADDRESS',
      ['name', 'dateOfBirth', null, 'phone', 'email'],
    ],
    [
      'Name,Born,Next of kin phone,Surgeon name,Discharge date',
      ['name', 'dateOfBirth', null, null, null],
    ],
    [
      'Name（as on passport）,ＤＯＢ,E-mail［home］,Mobile【own】,ＭＲＮ',
      ['name', 'dateOfBirth', 'email', 'phone', 'recordNumber'],
    ],
    [
      'Nombre,F. Nac.,1er Apellido,2º Apellido,Fecha IQ',
      ['firstName', 'dateOfBirth', 'surname', 'surname', 'startDate'],
    ],
    [
      'Name,DOB,Email,Hosp No,Date of Op',
      ['name', 'dateOfBirth', 'email', 'recordNumber', 'startDate'],
    ],
  ])('reads the headings %s', async (header, fields) => {
    expect(fieldsOf(await read(withHeader(header)))).toEqual(fields);
  });

  it('finds the pathway’s options and targets in either language', async () => {
    const option = {
      column: { kind: 'option', optionId: 'stoma' },
      label: { en: 'Has a stoma', es: 'Tiene un estoma' },
    };
    const target = {
      column: { kind: 'target', field: 'weight' },
      label: { en: 'Dry weight', es: 'Peso seco' },
    };

    const { columns } = await read(withHeader('Name,DOB,¿Estoma?,Weight,Dry weight lbs'), [
      option,
      target,
    ]);

    expect(columns.slice(2)).toEqual([option.column, null, target.column]);
  });
});

describe('Roster import: a file that is refused', () => {
  const OFFICE_CONTAINER = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
  const sheetOf = (xml) => workbookOfXml([{ name: 'List', xml }]);

  it.each([
    ['an old workbook', OFFICE_CONTAINER, 'That is a .xls file'],
    ['a PDF', '%PDF-1.7\n', 'That is a .pdf file'],
    [
      'a password',
      Buffer.concat([OFFICE_CONTAINER, Buffer.from('EncryptedPackage', 'utf16le')]),
      'protected by a password',
    ],
    [
      'half a workbook',
      workbookOf({ List: [HEADER, ...PATIENTS] }).subarray(0, -60),
      'may be damaged',
    ],
    ['nothing', '', 'No patients were found'],
    ['only a header', HEADER.join(), 'No patients were found'],
    ['an open quotation mark', CSV.replace('José', '"José'), 'quotation mark in row 3'],
    [
      'two lists',
      workbookOf({ Mon: [HEADER, PATIENTS[0]], Tue: [HEADER, PATIENTS[1]] }),
      '(Mon, Tue)',
    ],
    ['too many rows', longRoster(1001), 'more than 1,000 rows'],
    ['too many columns', CSV + ',more'.repeat(57), 'more than 60 columns'],
    ['a sheet that unpacks to 20 MB', sheetOf(' '.repeat(20_000_000)), 'holds too much'],
    [
      'a cell in the furthest corner',
      sheetOf('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
      'holds too much',
    ],
  ])('names the cause for %s', async (_case, file, cause) => {
    expect(await refusalOf(file)).toContain(cause);
  });

  it('takes exactly 1,000 rows', async () => {
    expect((await read(longRoster(1000))).rows).toHaveLength(1000);
  });
});
