import { lineSchema, noteSchema } from '../contracts/fields';
import { FEWEST_OPTIONS, questionSchema, type Question } from '../contracts/questions';
import { choicesOf, valueSetAddressOf, type Choice } from './choices';
import {
  extensionNamed,
  numberNamed,
  type ContainedResource,
  type Item,
} from './fhirQuestionnaire';
import { importCondition, type EarlierQuestion } from './importCondition';
import {
  formulaOf,
  hasConditionFormula,
  isFromZeroToTen,
  isHidden,
  isNamedAsTotal,
  isNumber,
  unitOf,
} from './itemKinds';
import type { PlacedItem } from './placedItems';
import { itemWording, type Languages, type Wording } from './wording';

export type Obstacle =
  | 'calculated'
  | 'notAsked'
  | 'outsideChoices'
  | 'otherType'
  | 'unknownModifier'
  | 'outsideLimits'
  | 'loneInstruction';

/** How an imported question differs from what the administrator may expect. */
type Caveat = 'noCondition' | 'widerCondition' | 'longIntroduction' | 'noOwnAnswer' | 'askedOnce';

export interface ImportedQuestion extends EarlierQuestion {
  /** The same question in the pathway's second language. A text that the file lacks is empty. */
  translated: Question;
  /** Its 1 and 0 are there for alert rules, and are not the file's points. */
  isYesOrNo: boolean;
  caveats: Caveat[];
}

interface ImportContext {
  contained: ContainedResource[];
  languages: Languages;
  earlier: EarlierQuestion[];
  newId: () => string;
}

/** What a question is made from, in either language. */
interface Parts {
  id: string;
  item: Item;
  introduction: Wording[];
  choices: (Choice & { id: string })[] | undefined;
  languages: Languages;
}

type Side = 'original' | 'translation';

export function importItem(
  placed: PlacedItem,
  { contained, languages, earlier, newId }: ImportContext
): ImportedQuestion | { obstacle: Obstacle } {
  const { item, parents } = placed;
  const choices = choicesOf(item, contained, languages);
  const obstacle = behaviourObstacle(placed) ?? answerObstacle(item, choices);
  if (obstacle) return { obstacle };

  const parts = {
    id: newId(),
    item,
    introduction: introductionOf(placed)
      .map((part) => itemWording(part, languages))
      .filter(({ original }) => original !== ''),
    choices: choices?.map((choice) => ({ ...choice, id: newId() })),
    languages,
  };
  const { showIf, isWhole } = importCondition([...parents, item], earlier);
  // Someone whom the question was not meant for must be able to pass over it.
  const required = item.required && isWhole;
  const read = questionSchema.safeParse({ ...questionOf(parts, 'original'), showIf, required });
  if (!read.success) return { obstacle: 'outsideLimits' };

  const caveats: Caveat[] = [];
  if (!isWhole) caveats.push(showIf ? 'widerCondition' : 'noCondition');
  if (parts.introduction.length > 0 && !read.data.introduction) caveats.push('longIntroduction');
  if (item.type === 'open-choice' || item.answerConstraint !== 'optionsOnly') {
    caveats.push('noOwnAnswer');
  }
  if (parents.some(({ repeats }) => repeats) || (item.repeats && read.data.type !== 'multi')) {
    caveats.push('askedOnce');
  }
  return {
    linkId: item.linkId,
    question: read.data,
    translated: questionOf(parts, 'translation'),
    codes: choices?.map(({ code }) => code) ?? [],
    isYesOrNo: item.type === 'boolean',
    caveats,
  };
}

/** What is true of a group is true of every question in it. */
function behaviourObstacle({ item, parents }: PlacedItem): Obstacle | null {
  const family = [...parents, item];
  if (formulaOf(item) !== undefined || isNamedAsTotal(item)) return 'calculated';
  if (family.some((member) => member.readOnly || isHidden(member))) return 'notAsked';
  return family.some((member) => member.modifierExtension.length > 0) ? 'unknownModifier' : null;
}

function answerObstacle(item: Item, choices: Choice[] | null): Obstacle | null {
  if (choices) return choices.length < FEWEST_OPTIONS ? 'outsideLimits' : null;
  if (valueSetAddressOf(item) || ['choice', 'open-choice', 'coding'].includes(item.type)) {
    return 'outsideChoices';
  }
  return isNumber(item) || item.type === 'string' || item.type === 'text' ? null : 'otherType';
}

function questionOf({ id, item, introduction, choices, languages }: Parts, side: Side): Question {
  const lines = introduction.map((part) => part[side]);
  const common = {
    id,
    introduction: (lines.every(Boolean) && asNote(lines.join('\n'))) || undefined,
    text: asNote(itemWording(item, languages)[side]),
    required: item.required,
    // Nothing is scored until the administrator has confirmed it.
    weight: 0,
  };

  if (choices) {
    const options = choices.map((choice) => ({
      id: choice.id,
      label: asLine(choice.label[side]),
      points: choice.points,
    }));
    const takesSeveral = item.repeats && item.type !== 'boolean';
    return { ...common, type: takesSeveral ? 'multi' : 'single', options };
  }
  if (!isNumber(item)) return { ...common, type: 'text' };

  if (isScale(item)) {
    const labelAt = (end: 'lower' | 'upper'): string => {
      const label = endLabel(item, end);
      return label ? asLine(itemWording(label, languages)[side]) : '';
    };
    return { ...common, type: 'scale', lowLabel: labelAt('lower'), highLabel: labelAt('upper') };
  }

  return {
    ...common,
    type: 'number',
    // In braces, a unit is a note for programs, such as "{score}".
    unit: side === 'original' ? unitOf(item).replace(/^\{.*\}$/, '') : '',
    min: numberNamed(item, 'minValue'),
    max: numberNamed(item, 'maxValue'),
    isWhole: item.type === 'integer' || undefined,
  };
}

/** Empty if it is too long. */
export function asLine(text: string): string {
  return lineSchema.safeParse(text).data ?? '';
}

function asNote(text: string): string {
  return noteSchema.safeParse(text.replace(/\s*\n\s*/g, '\n')).data ?? '';
}

/** Questions are asked one at a time, so each repeats its lead-in, and its own help. */
export function introductionOf({ item, leadIn }: PlacedItem): Item[] {
  const ends = isScale(item) ? [endLabel(item, 'lower'), endLabel(item, 'upper')] : [];
  const help = item.item.filter((child) => child.type === 'display' && !ends.includes(child));
  return [...leadIn, ...help].filter((part) => !isConditionalInstruction(part) && !isHidden(part));
}

function isConditionalInstruction(item: Item): boolean {
  return item.type === 'display' && (item.enableWhen.length > 0 || hasConditionFormula(item));
}

function isScale(item: Item): boolean {
  return item.type === 'integer' && item.answerOption.length === 0 && isFromZeroToTen(item);
}

function endLabel(scale: Item, end: 'lower' | 'upper'): Item | undefined {
  return scale.item.find((child) => {
    const control = extensionNamed(child, 'questionnaire-itemControl')?.valueCodeableConcept;
    return control?.coding.some(({ code }) => code === end);
  });
}
