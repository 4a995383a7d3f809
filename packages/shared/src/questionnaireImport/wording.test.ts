import { describe, expect, it } from 'vitest';
import { inLanguage } from '../rules/translations';
import { extension, fileOf, group, read } from '../../dev/testing/questionnaireFiles';

const translated = (versions) => ({
  extension: Object.entries(versions).map(([valueCode, valueString]) =>
    extension('translation', {
      extension: [
        { url: 'lang', valueCode },
        { url: 'content', valueString },
      ],
    })
  ),
});
const asking = (text, versions) => ({ type: 'boolean', text, _text: translated(versions) });

function firstQuestionIn(language, { assessment, translations }) {
  const nothingElse = { stages: [], contentItems: [], taskTemplates: [], alertRules: [] };
  const pathway = { ...nothingElse, assessments: [assessment], translations };
  return inLanguage(pathway, language).assessments[0].questions[0];
}

describe('An imported file’s languages', () => {
  it.each(['de', undefined])(
    'give English from German that carries it (declared as %s)',
    (language) => {
      const result = read(fileOf([asking('Fieber?', { 'en-GB': 'Fever?' })], { language }));

      expect(result.assessment.questions).toMatchObject([{ text: 'Fever?' }]);
    }
  );

  it('give a Spanish reader the introduction, the question and its choices', () => {
    const answerOption = [
      { valueCoding: { display: 'Left', _display: translated({ es: 'Izquierda' }) } },
      { valueCoding: { display: 'Right', designation: [{ language: 'es', value: 'Derecha' }] } },
    ];
    const question = {
      ...asking('Which knee?', { es: '¿Qué rodilla?' }),
      type: 'choice',
      answerOption,
    };

    const result = read(
      fileOf([group('Today:', [question], { _text: translated({ es: 'Hoy:' }) })])
    );

    expect(firstQuestionIn('es', result)).toMatchObject({
      introduction: 'Hoy:',
      text: '¿Qué rodilla?',
      options: [{ label: 'Izquierda' }, { label: 'Derecha' }],
    });
  });

  it('make English the translation in a Spanish pathway', () => {
    const { translations } = read(
      fileOf([asking('Fever?', { es: '¿Fiebre?' })], { title: '' }),
      'es'
    );

    expect(translations).toMatchObject([
      { original: '¿Fiebre?', text: 'Fever?' },
      { original: 'Sí', text: 'Yes' },
      { original: 'No', text: 'No' },
    ]);
  });

  it('give no translation from a third language', () => {
    expect(read(fileOf([asking('Fever?', { de: 'Fieber?' })])).translations).toEqual([]);
  });

  it('are pointed out if the pathway’s is not among them', () => {
    expect(read(fileOf([asking('Fieber?', {})], { language: 'de' })).isInOtherLanguage).toBe(true);
  });
});
