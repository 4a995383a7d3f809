import { MOST_QUESTIONS } from '../contracts/questions';
import { languageOf } from '../text/language';
import type { Item } from './fhirQuestionnaire';
import {
  importItem,
  introductionOf,
  type ImportContext,
  type ImportedQuestion,
  type Obstacle,
} from './importItem';
import { isQuestion, placedItems } from './placedItems';
import { readQuestionnaireFile, type FileProblem } from './readFile';

export const QUESTIONNAIRE_LIMIT_MEGABYTES = 2;

interface LeftOutItem {
  text: string;
  obstacle: Obstacle;
}

/** Every question of the file is in one of the two lists. */
export interface QuestionnaireImport {
  title: string;
  copyright: string;
  imported: ImportedQuestion[];
  leftOut: LeftOutItem[];
}

export function importQuestionnaire(
  text: string,
  { language, newId }: Omit<ImportContext, 'contained'>
): QuestionnaireImport | FileProblem {
  const file = readQuestionnaireFile(text);
  if ('problem' in file) return file;

  const items = placedItems(file.item);
  const questions = items.filter(({ item }) => isQuestion(item));
  if (questions.length === 0) return { problem: 'fileHasNoQuestions' };
  if (questions.length > MOST_QUESTIONS) return { problem: 'questionnaireFull' };

  const context = {
    contained: file.contained,
    language: languageOf(file.language ?? language),
    newId,
  };
  const imported: ImportedQuestion[] = [];
  const leftOut: LeftOutItem[] = [];
  const shown: Item[] = [];
  for (const placed of questions) {
    const result = importItem(placed, context);
    if ('obstacle' in result) {
      leftOut.push({ text: nameOf(placed.item), obstacle: result.obstacle });
    } else {
      imported.push(result);
      shown.push(...introductionOf(placed));
    }
  }

  // An instruction inside a question is imported or left out with it, so it is not listed.
  for (const { item, parents } of items) {
    const isLone = item.type === 'display' && !shown.includes(item) && !parents.some(isQuestion);
    if (isLone) leftOut.push({ text: nameOf(item), obstacle: 'loneInstruction' });
  }
  return { title: file.title ?? file.name ?? '', copyright: file.copyright, imported, leftOut };
}

function nameOf({ text, linkId }: Item): string {
  return text || linkId;
}
