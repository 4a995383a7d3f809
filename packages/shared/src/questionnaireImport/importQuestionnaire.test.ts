import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { responseBreaches } from '../rules/responseBreaches';
import { scoreOf } from '../rules/scoring';
import { withTotal } from './proposeTotal';
import { questionnairesIn } from './readFile';
import {
  bareCodes,
  choice,
  concepts,
  extension,
  fileOf,
  group,
  howOften,
  importOf,
  inline,
  instruction,
  LABELS,
  questionsOf,
  read,
  system,
  worth,
} from '../../dev/testing/questionnaireFiles';

const scoredOptions = LABELS.map((label, points) => ({ label, points }));

describe('Questionnaire import', () => {
  describe('of nine scored questions and their calculated total', () => {
    const nine = Array.from({ length: 9 }, (_unused, index) => choice(`Question ${index + 1}`));
    const total = {
      text: 'Total',
      type: 'decimal',
      extension: [extension('sdc-questionnaire-calculatedExpression')],
    };
    const result = importOf([group('In the last two weeks:', [...nine, total])]);
    const questions = withTotal(result.assessment.questions, result.total.questionIds);
    const assessment = { assessmentId: randomUUID(), title: 'Nights', questions, conversion: [] };
    const answers = Object.fromEntries(
      [0, 0, 0, 1, 2, 1, 3, 2, 1].map((points, index) => [
        questions[index].id,
        questions[index].options[points].id,
      ])
    );

    it('has nine questions', () => {
      expect(questions.map(({ text }) => text)).toEqual(nine.map(({ text }) => text));
    });

    it('scores the sum of the answers', () => {
      expect(scoreOf(assessment, answers)).toBe(10);
    });

    it('lets a rule name the ninth question alone', () => {
      const watch = {
        kind: 'answer',
        assessmentId: assessment.assessmentId,
        questionId: questions[8].id,
      };

      const breaches = responseBreaches(
        [{ watch, operator: 'gt', threshold: 0 }],
        assessment,
        answers
      );

      expect(breaches).toMatchObject([{ subject: 'Question 9', valueLabel: 'Some nights' }]);
    });
  });

  it('puts the words of nested groups above each of their questions', () => {
    const questions = questionsOf([
      group('Last week:', [group('In bed:', [choice('Pain?')]), choice('Tired?')]),
    ]);

    expect(questions.map(({ introduction }) => introduction)).toEqual([
      'Last week:\nIn bed:',
      'Last week:',
    ]);
  });

  it('applies an instruction until the next one', () => {
    const items = [
      instruction('Left knee'),
      choice('Pain?'),
      choice('Stiff?'),
      instruction('Right knee'),
      choice('Pain?'),
    ];

    expect(questionsOf(items).map(({ introduction }) => introduction)).toEqual([
      'Left knee',
      'Left knee',
      'Right knee',
    ]);
  });

  it.each([
    [
      'ordinalValue on the option',
      (display, points) => ({ valueCoding: { display }, extension: worth(points) }),
    ],
    [
      'itemWeight on the coding',
      (display, points) => ({ valueCoding: { display, extension: worth(points, 'itemWeight') } }),
    ],
    [
      'an R5 property',
      (display, valueDecimal) => ({
        valueCoding: { display, property: [{ code: 'itemWeight', valueDecimal }] },
      }),
    ],
    [
      'iso21090-CO-value',
      (display, points) => ({
        valueCoding: { display, extension: worth(points, 'iso21090-CO-value') },
      }),
    ],
    [
      'itemWeight on a string',
      (valueString, points) => ({ valueString, extension: worth(points, 'itemWeight') }),
    ],
  ])('takes points from %s', (_place, optionOf) => {
    expect(questionsOf([inline(...LABELS.map(optionOf))])).toMatchObject([
      { options: scoredOptions },
    ]);
  });

  it('takes words and points from a contained code system', () => {
    const contained = [
      { resourceType: 'ValueSet', id: 'often', expansion: { contains: bareCodes } },
      { resourceType: 'CodeSystem', url: system, concept: concepts },
    ];

    expect(questionsOf([choice('Pain?')], { contained })).toMatchObject([
      { options: scoredOptions },
    ]);
  });

  it('never takes a numeric code for points', () => {
    const item = inline(
      { valueCoding: { code: '1', display: 'Left' } },
      { valueCoding: { code: '2', display: 'Right' } }
    );

    expect(questionsOf([item])[0].options).toMatchObject([{ points: null }, { points: null }]);
  });

  it('makes a choice with no points, among others that have them, worth nothing', () => {
    const item = inline({ valueString: 'Yes', extension: worth(4) }, { valueString: 'Not sure' });

    expect(questionsOf([item])[0].options).toMatchObject([{ points: 4 }, { points: null }]);
  });

  it('allows several answers to a choice that repeats', () => {
    expect(questionsOf([choice('When?', { repeats: true })])).toMatchObject([{ type: 'multi' }]);
  });

  it('asks a boolean as yes or no in the file’s language, outside the score', () => {
    expect(
      questionsOf([{ text: '¿Fiebre?', type: 'boolean' }], { language: 'es-MX' })
    ).toMatchObject([
      {
        weight: 0,
        options: [
          { label: 'Sí', points: 1 },
          { label: 'No', points: 0 },
        ],
      },
    ]);
  });

  it('keeps the unit and the limits of a number, outside the score', () => {
    const limits = [
      extension('questionnaire-unit', { valueCoding: { code: 'Cel', display: '°C' } }),
      extension('minValue', { valueDecimal: 34.5 }),
      extension('maxValue', { valueInteger: 43 }),
    ];

    expect(
      questionsOf([{ text: 'Temperature', type: 'decimal', extension: limits }])
    ).toMatchObject([{ type: 'number', unit: '°C', min: 34.5, max: 43, weight: 0 }]);
  });

  it.each([
    ['integer', true],
    ['decimal', undefined],
  ])('keeps whether an item of type %s takes whole numbers alone', (type, isWhole) => {
    const [question] = questionsOf([{ text: 'How many?', type }]);

    expect(question.isWhole).toBe(isWhole);
  });

  it('asks a whole number from 0 to 10 as a scale', () => {
    const limits = [
      extension('minValue', { valueInteger: 0 }),
      extension('maxValue', { valueInteger: 10 }),
    ];
    const atLowerEnd = extension('questionnaire-itemControl', {
      valueCodeableConcept: { coding: [{ code: 'lower' }] },
    });
    const item = [instruction('No pain', { extension: [atLowerEnd] })];

    expect(questionsOf([{ text: 'Pain', type: 'integer', extension: limits, item }])).toMatchObject(
      [{ type: 'scale', lowLabel: 'No pain', introduction: undefined }]
    );
  });

  it.each([
    ['longIntroduction', group('Word '.repeat(500), [choice('Pain?')])],
    ['noOwnAnswer', choice('Pain?', { required: true, type: 'open-choice' })],
    ['askedOnce', group('Each joint', [choice('Pain?', { required: true })], { repeats: true })],
  ])('points out the caveat %s', (caveat, item) => {
    expect(importOf([item]).imported).toMatchObject([{ caveats: [caveat] }]);
  });

  it.each([
    [
      'an outside value set',
      choice('It', { answerValueSet: 'https://example.test/sides' }),
      'outsideChoices',
    ],
    [
      'a calculated item',
      choice('It', { extension: [extension('sdc-questionnaire-calculatedExpression')] }),
      'calculated',
    ],
    [
      'a hidden item',
      choice('It', { extension: [extension('questionnaire-hidden', { valueBoolean: true })] }),
      'notAsked',
    ],
    ['a read-only item', choice('It', { readOnly: true }), 'notAsked'],
    ['a date', { text: 'It', type: 'date' }, 'otherType'],
    [
      'an item whose meaning is modified',
      choice('It', { modifierExtension: [{}] }),
      'unknownModifier',
    ],
    ['a question with no words', choice('', { linkId: 'It' }), 'outsideLimits'],
    ['an instruction with no question after it', instruction('It'), 'loneInstruction'],
  ])('lists %s as left out', (_kind, item, obstacle) => {
    expect(importOf([choice('Pain?'), item])).toMatchObject({
      imported: [{ question: { text: 'Pain?' } }],
      leftOut: [{ text: 'It', obstacle }],
    });
  });

  it('leaves out a question whose value set is only partly in the file', () => {
    const include = [...howOften.compose.include, { system: 'https://example.test/others' }];

    const { leftOut } = importOf([choice('Pain?')], {
      contained: [{ ...howOften, compose: { include } }],
    });

    expect(leftOut).toEqual([{ text: 'Pain?', obstacle: 'outsideChoices' }]);
  });

  it.each([
    ['Sleep questionnaire total score', []],
    ['Mean score', []],
    ['Sleep-5 score', [extension('questionnaire-unit', { valueCoding: { code: '{score}' } })]],
  ])('does not ask the patient for “%s”, though it has no formula', (text, extensions) => {
    const { leftOut } = importOf([
      choice('Pain?'),
      { text, type: 'decimal', extension: extensions },
    ]);

    expect(leftOut).toEqual([{ text, obstacle: 'calculated' }]);
  });

  it.each(['Pain score', 'Total number of tablets', 'What was your total score?'])(
    'still asks “%s”',
    (text) => {
      expect(questionsOf([{ text, type: 'integer' }])).toMatchObject([{ text }]);
    }
  );

  it.each(['string', 'text'])('asks an item of type %s as free text', (type) => {
    expect(questionsOf([{ text: 'Anything else?', type }])).toMatchObject([{ type: 'text' }]);
  });

  it('keeps a lead-in that is only in XHTML', () => {
    const valueString =
      '<div>Think of <b>falls</b> &amp; trips:<ul><li>at home</li><li>&#60; 1&nbsp;week</li></ul></div>';
    const leadIn = {
      type: 'display',
      _text: { extension: [extension('rendering-xhtml', { valueString })] },
    };

    const [question] = questionsOf([leadIn, choice('Pain?')]);

    expect(question.introduction).toBe('Think of falls & trips:\n• at home\n• < 1 week');
  });

  it('reads STU3’s options and value sets', () => {
    const items = [
      { text: 'Pain?', type: 'choice', options: { reference: '#often' } },
      { text: 'Stiff?', type: 'choice', option: concepts.map((valueCoding) => ({ valueCoding })) },
    ];

    expect(questionsOf(items)).toMatchObject([
      { options: scoredOptions },
      { options: scoredOptions },
    ]);
  });

  it('takes null for a field that is left out', () => {
    const item = choice('Pain?', { required: null, enableWhen: null, extension: [null] });

    expect(questionsOf([item], { copyright: null })).toMatchObject([{ text: 'Pain?' }]);
  });

  it('takes a Bundle’s questionnaire, with the value set and code system beside it', () => {
    const url = 'https://example.test/ValueSet/often';
    const entry = [
      { resourceType: 'Patient' },
      { resourceType: 'Questionnaire', item: [choice('Pain?', { answerValueSet: `${url}|1.0` })] },
      { resourceType: 'ValueSet', url, compose: { include: [{ system }] } },
      { resourceType: 'CodeSystem', url: system, concept: concepts },
    ].map((resource) => ({ resource }));

    const { assessment } = read(JSON.stringify({ resourceType: 'Bundle', entry }));

    expect(assessment.questions).toMatchObject([{ options: scoredOptions }]);
  });

  it.each([
    ['list', (nights, days) => [nights, days]],
    ['map', (nights, days) => ({ nights, days })],
  ])('finds each questionnaire in a %s', (_kind, holding) => {
    const both = ['Nights', 'Days'].map((title) => ({ resourceType: 'Questionnaire', title }));

    const found = questionnairesIn(JSON.stringify(holding(...both)));

    expect(found).toMatchObject([{ title: 'Nights' }, { title: 'Days' }]);
  });

  it('reads a file with Windows’ byte-order mark and line ends', () => {
    const saved = `\ufeff${fileOf([choice('¿Dolor?')]).replaceAll('\n', '\r\n')}`;

    expect(read(saved).imported).toMatchObject([{ question: { text: '¿Dolor?' } }]);
  });

  it.each(['latin1', 'utf16le'])(
    'refuses a file saved as %s, rather than garble it',
    (encoding) => {
      const saved = Buffer.from(fileOf([choice('¿Dolor?')]), encoding);

      expect(read(saved.toString('utf8'))).toEqual({ problem: 'fileNotUtf8' });
    }
  );

  it.each([
    ['a spreadsheet', 'question,points', { problem: 'fileNotJson' }],
    ['other JSON', '[1, 2]', { problem: 'fileNotFhir' }],
    [
      'someone’s answers',
      '{"resourceType":"QuestionnaireResponse"}',
      { problem: 'fileOtherResource', detail: 'QuestionnaireResponse' },
    ],
    [
      'an item with no type',
      fileOf([{ text: 'Pain?' }]),
      { problem: 'fileMalformed', detail: 'item[0].type' },
    ],
    ['no questions', fileOf([]), { problem: 'fileHasNoQuestions' }],
    ['101 questions', fileOf(Array(101).fill(choice('Pain?'))), { problem: 'questionnaireFull' }],
  ])('says what is wrong with %s', (_kind, text, problem) => {
    expect(read(text)).toEqual(problem);
  });
});
