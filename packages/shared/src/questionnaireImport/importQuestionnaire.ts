import type { Assessment } from '../contracts/pathways';
import { MOST_QUESTIONS } from '../contracts/questions';
import type { Translation } from '../contracts/translations';
import { textsOf, type PathwayText } from '../rules/translations';
import type { Language } from '../text/language';
import type { Item } from './fhirQuestionnaire';
import {
  asLine,
  importItem,
  introductionOf,
  type ImportedQuestion,
  type Obstacle,
} from './importItem';
import { isQuestion } from './itemKinds';
import { placedItems } from './placedItems';
import { proposeTotal, type TotalProposal } from './proposeTotal';
import { readQuestionnaire, type FileProblem, type FoundQuestionnaire } from './readFile';
import { itemWording, wordingOf } from './wording';

export const QUESTIONNAIRE_LIMIT_MEGABYTES = 2;

interface Destination {
  /** The new assessment that takes the title and the questions. */
  blank: Assessment;
  /** The pathway's. */
  language: Language;
  newId: () => string;
}

interface LeftOutItem {
  text: string;
  obstacle: Obstacle;
}

/** Every question of the file is either imported or left out. */
export interface QuestionnaireImport {
  /** Every weight in it is 0. */
  assessment: Assessment;
  translations: Translation[];
  /** The file does not carry every question in the pathway's language. */
  isInOtherLanguage: boolean;
  total: TotalProposal;
  copyright: string;
  imported: ImportedQuestion[];
  leftOut: LeftOutItem[];
}

export function importQuestionnaire(
  found: FoundQuestionnaire,
  { blank, language, newId }: Destination
): QuestionnaireImport | FileProblem {
  const file = readQuestionnaire(found);
  if ('problem' in file) return file;

  const items = placedItems(file.item);
  const questions = items.filter(({ item }) => isQuestion(item));
  if (questions.length === 0) return { problem: 'fileHasNoQuestions' };

  const languages = { pathway: language, file: file.language };
  const nameOf = (item: Item): string => itemWording(item, languages).original || item.linkId;
  const imported: ImportedQuestion[] = [];
  const leftOut: LeftOutItem[] = [];
  const shown: Item[] = [];
  for (const placed of questions) {
    const context = { contained: file.contained, languages, earlier: imported, newId };
    const result = importItem(placed, context);
    if ('obstacle' in result) {
      leftOut.push({ text: nameOf(placed.item), obstacle: result.obstacle });
    } else {
      imported.push(result);
      shown.push(placed.item, ...introductionOf(placed));
    }
    if (imported.length > MOST_QUESTIONS) return { problem: 'questionnaireFull' };
  }

  // An instruction inside a question is imported or left out with it, so it is not listed.
  for (const { item, parents } of items) {
    const isLone = item.type === 'display' && !shown.includes(item) && !parents.some(isQuestion);
    if (isLone) leftOut.push({ text: nameOf(item), obstacle: 'loneInstruction' });
  }

  const title = wordingOf(file.title ?? file.name, file._title, languages);
  const assessment = {
    ...blank,
    title: asLine(title.original),
    questions: imported.map(({ question }) => question),
  };
  return {
    assessment,
    translations: translationsOf(assessment, {
      ...blank,
      title: asLine(title.translation),
      questions: imported.map(({ translated }) => translated),
    }),
    isInOtherLanguage: shown.some((item) => {
      const wording = itemWording(item, languages);
      return wording.original !== '' && wording.language !== language;
    }),
    total: proposeTotal(imported, items, file),
    copyright: file.copyright,
    imported,
    leftOut,
  };
}

/** The two assessments have the same ids, so their texts have the same keys. */
function translationsOf(assessment: Assessment, translated: Assessment): Translation[] {
  const byKey = new Map(textsIn(translated).map(({ key, original }) => [key, original]));
  return textsIn(assessment).flatMap(({ key, original }) => {
    const text = byKey.get(key);
    return text ? { key, original, text } : [];
  });
}

function textsIn(assessment: Assessment): PathwayText[] {
  const nothingElse = { stages: [], contentItems: [], taskTemplates: [], alertRules: [] };
  const definition = { ...nothingElse, assessments: [assessment] };
  return textsOf({ name: '', treatment: '', definition });
}
