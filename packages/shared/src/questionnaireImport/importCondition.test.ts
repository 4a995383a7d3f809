import { describe, expect, it } from 'vitest';
import { choice, extension, group, importOf } from '../../dev/testing/questionnaireFiles';

const pain = choice('Pain?', { linkId: 'pain' });
const fever = { linkId: 'fever', text: 'Fever?', type: 'boolean' };
const degrees = { linkId: 'degrees', text: 'How high?', type: 'decimal' };

const painIs = (operator, code) => ({ question: 'pain', operator, answerCoding: { code } });
const hasFever = { question: 'fever', operator: '=', answerBoolean: true };
const isAbove38 = { question: 'degrees', operator: '>', answerDecimal: 38 };
const followUp = (enableWhen, fields) => ({ text: 'Where?', type: 'text', enableWhen, ...fields });

/** The last question, with its condition in words. */
function lastOf(items) {
  const { imported, assessment } = importOf(items);
  const { question, caveats } = imported.at(-1);
  const { questionId, optionIds, ...comparison } = question.showIf ?? {};
  const earlier = assessment.questions.find(({ id }) => id === questionId);
  const labels = earlier?.options
    ?.filter(({ id }) => optionIds.includes(id))
    .map(({ label }) => label);
  return { after: earlier?.text, labels, ...comparison, caveats, required: question.required };
}

describe('An imported condition', () => {
  it.each([
    ['one answer', [painIs('=', 'n3')], 'any', ['Every night']],
    [
      'any of two answers',
      [painIs('=', 'n2'), painIs('=', 'n3')],
      'any',
      ['Most nights', 'Every night'],
    ],
    [
      'every answer but one',
      [painIs('!=', 'n0')],
      'any',
      ['Some nights', 'Most nights', 'Every night'],
    ],
    [
      'neither of two answers',
      [painIs('!=', 'n0'), painIs('!=', 'n1')],
      'all',
      ['Most nights', 'Every night'],
    ],
    [
      'any answer at all',
      [{ question: 'pain', operator: 'exists', answerBoolean: true }],
      'any',
      ['Never', 'Some nights', 'Most nights', 'Every night'],
    ],
    ['an answer with no operator, as in STU3', [painIs(undefined, 'n0')], undefined, ['Never']],
  ])('can name %s', (_kind, enableWhen, enableBehavior, labels) => {
    expect(lastOf([pain, followUp(enableWhen, { enableBehavior })])).toMatchObject({
      labels,
      caveats: [],
    });
  });

  it('can follow a yes', () => {
    expect(lastOf([fever, followUp([hasFever])])).toMatchObject({ labels: ['Yes'], caveats: [] });
  });

  it('can compare a number', () => {
    expect(lastOf([degrees, followUp([isAbove38])])).toMatchObject({
      operator: 'gt',
      threshold: 38,
    });
  });

  it('passes from a group to its questions', () => {
    const items = [fever, group('More', [followUp()], { enableWhen: [hasFever] })];

    expect(lastOf(items)).toMatchObject({ after: 'Fever?', labels: ['Yes'], caveats: [] });
  });

  it('covers its group’s by naming a question of that group', () => {
    const items = [
      fever,
      group('More', [degrees, followUp([isAbove38])], { enableWhen: [hasFever] }),
    ];

    expect(lastOf(items)).toMatchObject({ after: 'How high?', caveats: [] });
  });

  it('keeps one of two that must both hold, and says so', () => {
    const both = followUp([hasFever, painIs('=', 'n3')], { enableBehavior: 'all' });

    expect(lastOf([fever, pain, both])).toMatchObject({
      after: 'Pain?',
      caveats: ['widerCondition'],
    });
  });

  it.each([
    ['either of two questions', { enableWhen: [hasFever, painIs('=', 'n3')] }],
    [
      'a missing answer',
      { enableWhen: [{ question: 'pain', operator: 'exists', answerBoolean: false }] },
    ],
    ['a question that is not imported', { enableWhen: [isAbove38] }],
    ['a formula', { extension: [extension('sdc-questionnaire-enableWhenExpression')] }],
  ])('on %s is dropped, so that everyone is asked and may skip', (_kind, fields) => {
    expect(lastOf([fever, pain, followUp([], { required: true, ...fields })])).toMatchObject({
      after: undefined,
      required: false,
      caveats: ['noCondition'],
    });
  });

  it('on one of several answers not being ticked is dropped', () => {
    const items = [{ ...pain, repeats: true }, followUp([painIs('!=', 'n0')])];

    expect(lastOf(items).caveats).toEqual(['noCondition']);
  });
});
