import { NONE_OF_THESE_ID, type Answer, type Option, type Question } from '../contracts/questions';
import type { Language, Translated } from '../text/language';

const NONE_OF_THESE: Translated = { en: 'None of these', es: 'Ninguna de estas opciones' };

const WORDS_FOR_NONE =
  /^(none( of (these|them|the above))?|ningun[oa]( de (est[oa]s( opciones)?|l[oa]s anteriores))?)\.?$/i;

export const CHOICE_SEPARATOR = '; ';

type ChoiceQuestion = Extract<Question, { options: Option[] }>;

export function hasChoices(question?: Question | null): question is ChoiceQuestion {
  return question?.type === 'single' || question?.type === 'multi';
}

/** Also true where the pathway's author wrote it, or "None of the above", as a choice of their own. */
export function isNoneOfThese({ label, isNone }: Option): boolean {
  return isNone ?? WORDS_FOR_NONE.test(label);
}

/** The server names "None of these" in English. Every other choice stays in its author's words. */
export function labelIn(language: Language, label: string): string {
  return label === NONE_OF_THESE.en ? NONE_OF_THESE[language] : label;
}

/** What the patient chooses from. The language is only that of "None of these". */
export function offeredOptions(question: Question, language: Language = 'en'): Option[] {
  if (!hasChoices(question)) return [];
  if (question.type === 'single' || question.options.some(isNoneOfThese)) return question.options;
  return [...question.options, { id: NONE_OF_THESE_ID, label: NONE_OF_THESE[language], points: 0 }];
}

export function chosenOptions(
  question: Question,
  answer: Answer | undefined,
  language?: Language
): Option[] {
  const chosenIds = [answer].flat();
  return offeredOptions(question, language).filter((option) => chosenIds.includes(option.id));
}

/** The ids that are ticked after a tap on `tapped`. "None of these" and the rest untick each other. */
export function toggleChoice(
  question: Question,
  answer: Answer | undefined,
  tapped: Option
): string[] {
  const chosen = chosenOptions(question, answer);
  const ticked = chosen.some(({ id }) => id === tapped.id)
    ? chosen.filter(({ id }) => id !== tapped.id)
    : [...chosen.filter((other) => !isNoneOfThese(other) && !isNoneOfThese(tapped)), tapped];
  return ticked.map(({ id }) => id);
}

/** Null where nothing was chosen, as for a scale or a number. */
export function chosenLabels(
  question: Question,
  answer: Answer | undefined,
  language?: Language
): string | null {
  const labels = chosenOptions(question, answer, language).map((option) => option.label);
  return labels.length === 0 ? null : labels.join(CHOICE_SEPARATOR);
}

/** Leaves out the choices that are worth nothing. */
export function pointsOf(options: Option[]): number[] {
  return options.flatMap(({ points }) => points ?? []);
}
