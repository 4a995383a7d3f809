import { describe, expect, it } from 'vitest';
import { isForOtherPathway, reviewRows } from './review';
import { readTranslationFile, writeTranslationFile } from './table';

const TITLE = 'pills/title';
const NOTE = 'pills/instructions';
const HEADINGS = 'Key,Original,Translation';
const tome = { key: NOTE, original: 'Take 2', text: 'Tome 2' };

function pathway(instructions = 'Take 2', ...translations) {
  const taskTemplates = [{ id: 'pills', title: 'Pills', instructions }];
  const lists = { stages: [], contentItems: [], assessments: [], alertRules: [] };
  return { name: 'Knee', definition: { ...lists, taskTemplates, translations } };
}

const write = (draft) => writeTranslationFile(draft, () => 'Task', 'en');
const read = (...lines) => readTranslationFile(lines.join('\r\n'), 'en');
const rowsOf = (...lines) => read(HEADINGS, ...lines).rows;
const findingsOn = (draft, ...lines) =>
  reviewRows(draft, rowsOf(...lines)).filter(({ outcome }) => outcome !== 'missing');

describe('the file for a translator', () => {
  it('has a byte-order mark, headings and a row for each text', () => {
    expect(write(pathway('Take 2', tome)).split('\r\n')).toEqual([
      '\ufeff"Key","Where it appears","Note","Original (English)","Translation (Spanish)"',
      '"pills/title","Task","","Pills",""',
      '"pills/instructions","Task","","Take 2","Tome 2"',
      '"name","Task","","Knee",""',
    ]);
  });

  const risky = ['=1+1', '+34 600', '@home', '- One\n- Two', '1-2', '0.50', '8 am', 'True', "'-1"];

  it.each(risky)('guards %j with an apostrophe', (text) => {
    expect(write(pathway(text))).toContain(`"'${text}"`);
  });

  it.each([...risky, "'Tis", 'A "b", c; d'])('gives %j back unchanged', (text) => {
    const { rows } = read(write(pathway(text, { key: NOTE, original: text, text })));

    expect(rows[1]).toMatchObject({ original: text, text });
  });
});

describe('reading a file', () => {
  it.each([
    ['semicolons', ['Key;Original;Translation', 'name;Knee, left;Rodilla']],
    ['tabs', ['Key\tOriginal\tTranslation', 'name\tKnee, left\tRodilla']],
    ['other columns', ['TRANSLATION,Mine,Original,Key', 'Rodilla,x,"Knee, left",name']],
    ['Spanish headings', ['Clave,Original (inglés),Traducción', 'name,"Knee, left",Rodilla']],
    ['a title and empty rows', ['For; Ana', '', HEADINGS, ',,', 'name,"Knee, left",Rodilla', '']],
  ])('takes %s', (_form, lines) => {
    expect(read(...lines).rows).toMatchObject([
      { key: 'name', original: 'Knee, left', text: 'Rodilla' },
    ]);
  });

  it('drops an apostrophe that the translator copied from the original', () => {
    expect(rowsOf(`${NOTE},'1-2,'1 a 2`)).toMatchObject([{ original: '1-2', text: '1 a 2' }]);
  });

  it('numbers rows as a spreadsheet does, whatever lines a cell holds', () => {
    const { rows } = read('Title', HEADINGS, 'one,"A\r\nB",', '', 'two,C,');

    expect(rows).toMatchObject([{ number: 3, original: 'A\nB' }, { number: 5 }]);
  });

  it.each([
    ['fileNotTranslations', '{"resourceType":"Questionnaire"}'],
    ['fileNotTranslations', ''],
    ['fileIsWorkbook', 'PK\u0003\u0004'],
    ['fileHasNoTexts', HEADINGS],
    ['fileQuotesBroken', `${HEADINGS}\nname,Knee,"Rodi`],
    ['fileColumnRepeated', `${HEADINGS},Translation`],
    ['fileForOtherLanguage', 'Key,Original (Spanish),Translation (English)'],
  ])('gives %s for %j', (problem, file) => {
    expect(read(file)).toMatchObject({ problem });
  });

  it('knows another pathway’s file, though both have a name', () => {
    expect(isForOtherPathway(pathway(), rowsOf('name,Hip,', 'walk/title,Walk,'))).toBe(true);
  });
});

describe('the review of a file', () => {
  it('finds nothing in a file that comes back untouched', () => {
    const draft = pathway('Take 2', tome);

    expect(reviewRows(draft, read(write(draft)).rows)).toEqual([]);
  });

  it('saves a new translation, cleaned like its field', () => {
    expect(findingsOn(pathway(), `${TITLE},Pills,"Las\n pastillas"`)).toMatchObject([
      { outcome: 'added', saves: { key: TITLE, original: 'Pills', text: 'Las pastillas' } },
    ]);
  });

  it('names unknown rows and missing texts', () => {
    const findings = reviewRows(pathway(), rowsOf('gone/title,Ice,Hielo', `${NOTE},Take 2,`));

    expect(findings.map(({ outcome, key }) => [outcome, key])).toEqual([
      ['unknown', 'gone/title'],
      ['missing', TITLE],
      ['missing', 'name'],
    ]);
  });

  it('takes neither of two rows that disagree', () => {
    const [finding] = findingsOn(pathway(), 'name,Knee,Rodilla', 'name,Knee,Cadera');

    expect([finding.outcome, finding.rows.length, finding.saves]).toEqual([
      'repeated',
      2,
      undefined,
    ]);
  });

  it('names two rows that agree, and takes their translation', () => {
    expect(findingsOn(pathway(), 'name,Knee,Rodilla', 'name,Knee,Rodilla')).toMatchObject([
      { outcome: 'repeated', saves: { text: 'Rodilla' } },
    ]);
  });

  it('saves a translation of an earlier dose as outdated', () => {
    expect(findingsOn(pathway(), `${NOTE},Take 1,Tome 1`)).toMatchObject([
      { outcome: 'originalChanged', saves: { original: 'Take 1', text: 'Tome 1' } },
    ]);
  });

  it.each([
    ['originalChanged', pathway('Take 2', tome), 'Take 1,Tome 1'],
    ['stillOutdated', pathway('Take 3', tome), 'Take 3,Tome 2'],
    ['emptied', pathway('Take 2', tome), 'Take 2, '],
  ])('keeps the draft’s translation where a row is %s', (outcome, draft, cells) => {
    const [finding] = findingsOn(draft, `${NOTE},${cells}`);

    expect([finding.outcome, finding.saves]).toEqual([outcome, undefined]);
  });

  it.each([
    ['noteTooLong', 'Take 2', `Take 2,${'a'.repeat(2001)}`],
    ['cellSplit', 'Take 2', 'Take 2,Tome 2,no más'],
    ['cellConverted', '- Rest', '- Rest,#NAME?'],
    ['cellConverted', 'One or two', 'One or two,02-Jan'],
    ['cellLostSymbols', 'Fever ≥ 38', 'Fever = 38,Fiebre = 38'],
  ])('refuses a row for %s', (problem, original, cells) => {
    expect(findingsOn(pathway(original), `${NOTE},${cells}`)).toMatchObject([
      { outcome: 'refused', problem, rows: [{ number: 2 }] },
    ]);
  });

  it('refuses captions in which one line of times is broken', () => {
    const cues = '00:01.000 --> 00:02.000\nOne\n\n00:03.000 --> 00:04.000\nTwo';
    const draft = pathway();
    const words = { title: 'Walk', body: '', steps: [], repetitions: '', captions: cues };
    draft.definition.contentItems = [{ id: 'video', ...words }];

    expect(
      findingsOn(draft, `video/captions,"${cues}","${cues.replace('-->', '–>')}"`)
    ).toMatchObject([{ problem: 'translatedCaptionsUnreadable' }]);
  });

  it.each([
    ['1-2', '02-Jan'],
    ['1-2', '01-feb'],
    ['1-2', '01/02/2027'],
    ['0.50', '0.5'],
  ])('restores %s from a spreadsheet’s %s', (text, cell) => {
    expect(findingsOn(pathway(text), `${NOTE},${cell},${cell}`)).toMatchObject([
      { outcome: 'added', saves: { original: text, text } },
    ]);
  });

  it('sees that a range has changed, though a spreadsheet made a date of it', () => {
    expect(findingsOn(pathway('3-4'), `${NOTE},02-Jan,uno o dos`)).toMatchObject([
      { outcome: 'originalChanged' },
    ]);
  });

  it('takes a non-breaking space in the original for a space', () => {
    expect(findingsOn(pathway(), `${NOTE},Take\u00a02,Tome 2`)).toMatchObject([
      { outcome: 'added' },
    ]);
  });

  it('keeps a symbol that Windows-1252 could not hold', () => {
    const draft = pathway('Fever ≥ 38', { key: NOTE, original: 'Fever ≥ 38', text: 'Fiebre ≥ 38' });

    expect(findingsOn(draft, `${NOTE},Fever ? 38,Fiebre ? 38`)).toEqual([]);
  });
});
