import { describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { previewRoster, readRoster } from '#dev/people/rosters';
import { StaffMember } from '#dev/people/staffMember';
import { openClinic } from '#dev/testing/clinic';
import { enrolRows, previewFile } from '#dev/testing/rosters';
import { secondServerFor } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';
import { tailoredPathway } from '#dev/testing/tailoredPathway';

const server = serverForTests();

const bornOn = (...dates) =>
  [
    'Name,DOB,Email',
    ...dates.map((date, index) => `Patient ${index},${date},p${index}@example.test`),
  ].join('\n');
const listOf = (...rows) => ['Name,DOB,Email,MRN,Start date', ...rows].join('\n');
const birthsIn = ({ rows }) => rows.map(({ request }) => request?.dateOfBirth);
const judged = ({ rows }) => rows.map(({ verdict, reasons }) => [verdict, ...reasons]);

describe('Roster import: the order of dates', () => {
  it('is settled by one row, and a year alone is refused', async () => {
    const preview = await previewFile(
      await openClinic(server),
      bornOn('15/05/48', '3/4/1950', '1948')
    );

    expect(birthsIn(preview)).toEqual(['1948-05-15', '1950-04-03', undefined]);
    expect(preview.rows[2].reasons).toEqual([
      'Date of birth: “1948”. Give a real date, with its day, month and year.',
    ]);
  });

  it.each([
    ['no row settles it', ['3/4/1950']],
    ['rows contradict each other', ['15/05/48', '05/16/48', '3/4/1950']],
  ])('is asked about when %s', async (_case, dates) => {
    expect(await previewFile(await openClinic(server), bornOn(...dates))).toEqual({
      dateQuestion: { written: '3/4/1950', dayFirst: '1950-04-03', monthFirst: '1950-03-04' },
      rows: [],
    });
  });

  it('follows the answer, and refuses a row in the other order', async () => {
    const preview = await previewFile(await openClinic(server), bornOn('3/4/1950', '15/05/48'), {
      dateOrder: 'month_first',
    });

    expect(birthsIn(preview)).toEqual(['1950-03-04', undefined]);
  });

  it('is doubted where a spreadsheet turned only the low days into dates', async () => {
    const { rows } = await previewFile(await openClinic(server), bornOn('15/05/48', '1950-03-04'));

    expect(rows.map(({ verdict }) => verdict)).toEqual(['ready', 'doubtful']);
  });
});

describe('Roster import: one row', () => {
  it('refuses a phone that a spreadsheet cut short, and keeps a record number’s zeros', async () => {
    const { rows } = await previewFile(
      await openClinic(server, { country: 'GB' }),
      '\ufeffName;DOB;Phone;MRN\nAda Roy;15/05/48;4.47701E+11;004511\nEdith Moss;16/05/48;7400123456;004512'
    );

    expect(rows[0].reasons).toEqual([
      expect.stringContaining('Phone: “4.47701E+11”. The spreadsheet has cut'),
    ]);
    expect(rows[1].request).toMatchObject({
      phone: '+447400123456',
      channel: 'sms',
      recordNumber: '004512',
    });
  });

  it.each([
    ['Apellidos;Nombre', 'de la Cruz;José'],
    ['Name', 'de la Cruz, José'],
  ])('puts the given name first from %s', async (headings, cells) => {
    const file = `${headings};DOB;Email;Idioma\n${cells};1948-05-15;jose@example.test;Español`;

    const { rows } = await previewFile(await openClinic(server), file);

    expect(rows[0].request).toMatchObject({ name: 'José de la Cruz', language: 'es' });
  });

  it('leaves a blank option and target unanswered', async () => {
    const clinic = await openClinic(server, { pathway: tailoredPathway });

    const { rows } = await previewFile(
      clinic,
      'Name,DOB,Email,Stoma,Dry weight\nAda Roy,1948-05-15,a@example.test,,'
    );

    expect([rows[0].request.options, rows[0].request.targets]).toEqual([{}, {}]);
  });

  it('names every fault at once, in the reader’s language', async () => {
    const clinic = await openClinic(server);
    clinic.nurse = clinic.nurse.withHeaders({ 'accept-language': 'es' });
    const roster = await bodyOf(
      readRoster(clinic.nurse, clinic.pathwayId, listOf('Ada Roy,2040-01-01,,,'))
    );

    const preview = await bodyOf(
      previewRoster(clinic.nurse, { ...roster, pathwayId: clinic.pathwayId })
    );

    expect(preview.rows[0].reasons).toEqual([
      'Fecha de nacimiento: «2040-01-01». Es una fecha futura.',
      'Falta: correo o teléfono.',
      'Falta: fecha de inicio.',
    ]);
  });

  it('invites by e-mail where no text can be sent, and refuses a row with only a phone', async () => {
    const clinic = await openClinic(server);
    const { apiUrl } = await secondServerFor(server.running, { smsSender: null });
    clinic.nurse = new StaffMember(apiUrl, clinic.nurse.signedIn);
    const file =
      'Name,DOB,Email,Phone\nAda Roy,1948-05-15,a@example.test,2025550143\nSam Ito,1946-01-02,,2025550144';

    const { rows } = await previewFile(clinic, file, { channel: 'sms' });

    expect(rows[0].request.channel).toBe('email');
    expect(rows[1].reasons).toEqual([expect.stringContaining('needs an e-mail address')]);
  });

  it('takes “N/A” for no record number, but not “TBC” for the list’s start date', async () => {
    const preview = await previewFile(
      await openClinic(server),
      listOf('Ada Roy,1948-05-15,a@example.test,N/A,TBC')
    );

    expect(judged(preview)).toEqual([['refused', expect.stringContaining('Start date: “TBC”')]]);
  });

  it('doubts an unlikely age and a far start', async () => {
    const preview = await previewFile(
      await openClinic(server),
      listOf('Ada Roy,2020-01-02,a@example.test,,2028-03-10')
    );

    expect(judged(preview)).toEqual([
      [
        'doubtful',
        'A birth on January 2, 2020 gives an age of 7.',
        expect.stringContaining('March 10, 2028'),
      ],
    ]);
  });
});

describe('Roster import: rows against each other', () => {
  const ADA = 'Ada Roy,1948-05-15,roy@example.test,A1,2027-03-10';

  it.each([
    [
      'ROY Ada,1948-05-15,other@example.test,,2027-03-10',
      ['refused', 'This repeats the patient in row 2.'],
    ],
    [
      'Sam Roy,1946-01-02,ROY@example.test,A2,',
      ['refused', 'E-mail is the same as in row 2. Each patient needs their own.'],
    ],
    [
      'Sam Roy,1946-01-02,sam@example.test,a1,',
      ['refused', 'Record number is the same as in row 2. Each patient needs their own.'],
    ],
    [
      'Ada Roy,1948-05-15,roy@example.test,A1,2027-05-10',
      ['doubtful', 'Row 2 has the same name and date of birth.'],
    ],
    [
      'Ada Roy,1948-05-15,ada@example.test,A2,2027-03-10',
      ['doubtful', 'Row 2 has the same name and date of birth.'],
    ],
  ])('judges %s as enrolling then does', async (second, verdict) => {
    const clinic = await openClinic(server);
    const preview = await previewFile(clinic, listOf(ADA, second));

    expect(judged(preview)).toEqual([['ready'], verdict]);
    expect(
      (await enrolRows(clinic.nurse, preview.rows)).filter(({ outcome }) => outcome !== 'enrolled')
    ).toEqual([]);
  });
});

describe('Roster import: rows against the records', () => {
  async function previewBesideMargaret(row) {
    const clinic = await openClinic(server);
    const { enrolmentId } = await clinic.invite({
      email: 'm@example.test',
      recordNumber: '0042',
      startDate: '2027-03-10',
    });
    return { enrolmentId, preview: await previewFile(clinic, listOf(row)) };
  }

  it.each([
    ['Sam Roy,1946-01-02,m@example.test,,', 'refused', 'e-mail address already belongs'],
    ['Sam Roy,1946-01-02,sam@example.test,0042,', 'refused', 'record number'],
    [
      'Margret Okafor,1952-04-17,new@example.test,,',
      'doubtful',
      'Margaret Okafor (0042) is already on record',
    ],
    [
      'Margaret Okafor,1952-04-17,m@example.test,,2027-04-01',
      'doubtful',
      'starting March 10, 2027',
    ],
    [
      'Margaret Okafor,1952-04-17,new@example.test,42,2027-03-10',
      'already_enrolled',
      'already on that pathway',
    ],
  ])('judges %s', async (row, verdict, reason) => {
    const { preview } = await previewBesideMargaret(row);

    expect(judged(preview)).toEqual([[verdict, expect.stringContaining(reason)]]);
  });

  it('keeps the zeros of a returning patient’s record number', async () => {
    const { preview } = await previewBesideMargaret(
      'Margaret Okafor,1952-04-17,m@example.test,42,2027-04-01'
    );

    expect(preview.rows[0].request.recordNumber).toBe('0042');
  });

  it('audits the patient whom it reveals', async () => {
    const { enrolmentId } = await previewBesideMargaret(
      'Margret Okafor,1952-04-17,new@example.test,,'
    );

    expect(
      await server.sql(`select enrolment_id from audit_log where subject = 'worklist'`)
    ).toEqual([{ enrolment_id: enrolmentId }]);
  });

  it('knows nothing of another provider’s patients', async () => {
    await (await openClinic(server)).invite({ email: 'm@example.test' });

    const preview = await previewFile(
      await openClinic(server),
      listOf('Margaret Okafor,1952-04-17,m@example.test,,')
    );

    expect(judged(preview)).toEqual([['ready']]);
  });
});

describe('Roster import: the whole request', () => {
  it('refuses a file over 2 MB', async () => {
    const { nurse, pathwayId } = await openClinic(server);

    expect((await readRoster(nurse, pathwayId, Buffer.alloc(2_200_000, 'a'))).body.code).toBe(
      'file_too_large'
    );
  });

  it('previews a nurse’s roster that is larger than other requests may be', async () => {
    const notes = `,${'long note '.repeat(30)}`.repeat(5);
    const file = bornOn(...Array(1000).fill('1948-05-15')).replace(/test$/gm, `test${notes}`);

    expect((await previewFile(await openClinic(server), file)).rows).toHaveLength(1000);
  });

  it('asks for a column that every row needs', async () => {
    await expect(
      previewFile(await openClinic(server), 'Name,Email\nAda Roy,a@example.test')
    ).rejects.toThrow('Choose a column for “Date of birth”.');
  });

  it('offers one start date for the whole list when no column gives one', async () => {
    await expect(
      previewFile(await openClinic(server), bornOn('1948-05-15'), { startDate: undefined })
    ).rejects.toThrow('or give one date for the whole list');
  });
});
