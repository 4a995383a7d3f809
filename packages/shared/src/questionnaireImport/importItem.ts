import { FEWEST_OPTIONS, questionSchema, type Question } from '../contracts/questions';
import type { Language } from '../text/language';
import { choicesOf, type Choice } from './choices';
import {
  extensionNamed,
  numberNamed,
  type ContainedResource,
  type Item,
} from './fhirQuestionnaire';
import type { PlacedItem } from './placedItems';

export type Obstacle =
  | 'conditional'
  | 'calculated'
  | 'notAsked'
  | 'freeText'
  | 'outsideChoices'
  | 'otherType'
  | 'unknownModifier'
  | 'outsideLimits'
  | 'loneInstruction';

/** How an imported question differs from what the administrator may expect. */
type Caveat = 'noPoints' | 'somePoints' | 'noOwnAnswer' | 'askedOnce' | 'madeRequired';

export interface ImportedQuestion {
  question: Question;
  caveats: Caveat[];
}

export interface ImportContext {
  contained: ContainedResource[];
  /** For "Yes" and "No", which a file does not spell out. */
  language: Language;
  newId: () => string;
}

const YES_AND_NO = {
  en: [
    { label: 'Yes', points: 1 },
    { label: 'No', points: 0 },
  ],
  es: [
    { label: 'Sí', points: 1 },
    { label: 'No', points: 0 },
  ],
};

const NUMBER_TYPES = ['integer', 'decimal', 'quantity'];

export function importItem(
  placed: PlacedItem,
  context: ImportContext
): ImportedQuestion | { obstacle: Obstacle } {
  const choices = choicesOf(placed.item, context.contained);
  const obstacle = behaviourObstacle(placed) ?? answerObstacle(placed.item, choices);
  if (obstacle) return { obstacle };

  const { data: question } = questionSchema.safeParse(questionOf(placed, choices, context));
  if (!question) return { obstacle: 'outsideLimits' };
  return { question, caveats: caveatsOf(placed, choices, question) };
}

/** What is true of a group is true of every question in it. */
function behaviourObstacle({ item, parents }: PlacedItem): Obstacle | null {
  const family = [...parents, item];
  if (family.some(isConditional)) return 'conditional';
  if (extensionNamed(item, 'sdc-questionnaire-calculatedExpression', 'cqf-expression')) {
    return 'calculated';
  }
  if (family.some((member) => member.readOnly || isHidden(member))) return 'notAsked';
  return family.some((member) => member.modifierExtension.length > 0) ? 'unknownModifier' : null;
}

function answerObstacle({ type, answerValueSet }: Item, choices: Choice[] | null): Obstacle | null {
  if (choices) return choices.length < FEWEST_OPTIONS ? 'outsideLimits' : null;
  if (answerValueSet || type === 'choice' || type === 'open-choice') return 'outsideChoices';
  if (type === 'string' || type === 'text') return 'freeText';
  return type === 'boolean' || NUMBER_TYPES.includes(type) ? null : 'otherType';
}

function questionOf(
  placed: PlacedItem,
  choices: Choice[] | null,
  context: ImportContext
): Question {
  const { item } = placed;
  const common = {
    id: context.newId(),
    introduction:
      introductionOf(placed)
        .map(({ text }) => text)
        .join('\n') || undefined,
    text: item.text,
    required: item.required,
    // Only the file's own points make a score, and only if every choice has some.
    weight: choices?.every(({ points }) => points !== null) ? 1 : 0,
  };

  const listed = item.type === 'boolean' ? YES_AND_NO[context.language] : choices;
  if (listed) {
    const options = listed.map(({ label, points }) => ({
      id: context.newId(),
      label,
      points: points ?? 0,
    }));
    return { ...common, type: choices && item.repeats ? 'multi' : 'single', options };
  }

  if (isScale(item)) {
    const [lowLabel, highLabel] = [endLabel(item, 'lower'), endLabel(item, 'upper')];
    return {
      ...common,
      type: 'scale',
      lowLabel: lowLabel?.text ?? '',
      highLabel: highLabel?.text ?? '',
    };
  }

  const unit = extensionNamed(item, 'questionnaire-unit', 'questionnaire-unitOption')?.valueCoding;
  return {
    ...common,
    type: 'number',
    unit: unit?.display ?? unit?.code ?? '',
    min: numberNamed(item, 'minValue'),
    max: numberNamed(item, 'maxValue'),
    isWhole: item.type === 'integer' || undefined,
  };
}

/** Questions are asked one at a time, so each repeats its lead-in, and its own help. */
export function introductionOf({ item, leadIn }: PlacedItem): Item[] {
  const ends = isScale(item) ? [endLabel(item, 'lower'), endLabel(item, 'upper')] : [];
  const help = item.item.filter((child) => child.type === 'display' && !ends.includes(child));
  return [...leadIn, ...help].filter(
    (part) => part.text && !isConditional(part) && !isHidden(part)
  );
}

function caveatsOf(
  { item, parents }: PlacedItem,
  choices: Choice[] | null,
  question: Question
): Caveat[] {
  const caveats: Caveat[] = [];
  const hasPoints = choices?.some(({ points }) => points !== null);
  const isRepeated = parents.some(({ repeats }) => repeats) || (item.repeats && !choices);

  if (question.weight === 0) caveats.push(hasPoints ? 'somePoints' : 'noPoints');
  else if (!item.required) caveats.push('madeRequired');
  if (item.type === 'open-choice') caveats.push('noOwnAnswer');
  if (isRepeated) caveats.push('askedOnce');
  return caveats;
}

function isConditional(item: Item): boolean {
  const expression = extensionNamed(item, 'sdc-questionnaire-enableWhenExpression');
  return item.enableWhen.length > 0 || expression !== undefined;
}

function isHidden(item: Item): boolean {
  return extensionNamed(item, 'questionnaire-hidden')?.valueBoolean === true;
}

function isScale(item: Item): boolean {
  const [min, max] = [numberNamed(item, 'minValue'), numberNamed(item, 'maxValue')];
  return item.type === 'integer' && item.answerOption.length === 0 && min === 0 && max === 10;
}

function endLabel(scale: Item, end: 'lower' | 'upper'): Item | undefined {
  return scale.item.find((child) => {
    const control = extensionNamed(child, 'questionnaire-itemControl')?.valueCodeableConcept;
    return control?.coding.some(({ code }) => code === end);
  });
}
