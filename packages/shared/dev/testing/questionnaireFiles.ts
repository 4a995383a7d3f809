import { randomUUID } from 'node:crypto';
import { importQuestionnaire } from '../../src/questionnaireImport/importQuestionnaire';
import { questionnairesIn } from '../../src/questionnaireImport/readFile';

export const extension = (name, value) => ({
  url: `http://hl7.org/fhir/StructureDefinition/${name}`,
  ...value,
});
export const worth = (points, name = 'ordinalValue') => [extension(name, { valueDecimal: points })];

export const LABELS = ['Never', 'Some nights', 'Most nights', 'Every night'];
export const system = 'https://example.test/how-often';
export const concepts = LABELS.map((display, points) => ({
  code: `n${points}`,
  display,
  extension: worth(points),
}));
export const bareCodes = concepts.map(({ code }) => ({ system, code }));
export const howOften = {
  resourceType: 'ValueSet',
  id: 'often',
  compose: { include: [{ system, concept: concepts }] },
};

export const choice = (text, fields = {}) => ({
  text,
  type: 'choice',
  answerValueSet: '#often',
  ...fields,
});
export const inline = (...answerOption) => ({ text: 'Stiff?', type: 'choice', answerOption });
export const group = (text, item, fields = {}) => ({ text, type: 'group', item, ...fields });
export const instruction = (text, fields = {}) => ({ text, type: 'display', ...fields });

export function fileOf(item, fields = {}) {
  const questionnaire = {
    resourceType: 'Questionnaire',
    title: 'Nights',
    contained: [howOften],
    item,
  };
  return JSON.stringify({ ...questionnaire, ...fields }, null, 2);
}

export const calculated = (expression, text = 'Result') => ({
  text,
  type: 'decimal',
  extension: [
    extension('sdc-questionnaire-calculatedExpression', { valueExpression: { expression } }),
  ],
});

export function read(text, language = 'en') {
  const found = questionnairesIn(text);
  if ('problem' in found) return found;
  const blank = { id: randomUUID(), conversion: [] };
  return importQuestionnaire(found[0], { blank, language, newId: randomUUID });
}

export const importOf = (item, fields) => read(fileOf(item, fields));
export const questionsOf = (item, fields) => importOf(item, fields).assessment.questions;
