import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Answer, Question } from '@mendalong/shared/contracts/questions';
import { isNoneOfThese } from '@mendalong/shared/rules/choices';
import { isUpToDate, textsOf } from '@mendalong/shared/rules/translations';
import { bodyOf } from '#dev/people/client';
import type { Member } from '#dev/people/member';
import { libraryOf } from '#dev/people/reading';
import { progressOf } from '#dev/people/readings';

/** Stands in for a translator, so that a test can tell the two languages apart. */
export function spanish(text: string): string {
  return `${text.toUpperCase()} (ES)`;
}

/** With every text translated by `spanish`. `openClinic` gives this name, and it is the treatment too. */
export function withSpanish(
  definition: PathwayDefinition,
  name = 'Knee replacement'
): PathwayDefinition {
  const translations = textsOf({ name, treatment: name, definition }).map(({ key, original }) => ({
    key,
    original,
    text: spanish(original),
  }));
  return { ...definition, translations };
}

/**
 * Ticks each task, and gives each assessment its worst answers so that there is advice. Resolves to
 * every reply that the phone showed or kept for offline use, before and after.
 */
export async function liveWholeDay(member: Member): Promise<unknown[]> {
  const morning = await member.today();
  for (const task of morning.tasks) await member.sync(await member.taskRecord(task));
  for (const assessment of [morning.assessments, morning.anyTime ?? []].flat()) {
    const answers = assessment.questions.map((each) => [each.id, worstAnswer(each)] as const);
    await member.sync(await member.responseRecord(assessment, Object.fromEntries(answers)));
  }
  const evening = await Promise.all([
    member.today(),
    member.plan(),
    libraryOf(member),
    progressOf(member),
    bodyOf(member.get('/profile')),
  ]);
  return [morning, ...evening];
}

/** The pathway's original texts that are anywhere in the replies, unless a translation reads the same. */
export function originalsIn(
  replies: unknown,
  name: string,
  definition: PathwayDefinition
): string[] {
  const texts = textsOf({ name, treatment: '', definition });
  const translations = texts.flatMap(({ translation, original }) =>
    isUpToDate(translation, original) ? translation.text : []
  );
  const originals = new Set(texts.map(({ original }) => original));
  const shown = new Set(stringsIn(replies));
  return [...originals].filter((text) => shown.has(text) && !translations.includes(text));
}

function stringsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value ? Object.values(value).flatMap(stringsIn) : [];
}

function worstAnswer(question: Question): Answer {
  switch (question.type) {
    case 'scale':
      return 10;
    case 'number':
      return question.max ?? question.min ?? 1;
    case 'text':
      return 'Me duele.';
    case 'single':
      return question.options.reduce((worst, option) =>
        (option.points ?? 0) > (worst.points ?? 0) ? option : worst
      ).id;
    case 'multi':
      return question.options.filter((option) => !isNoneOfThese(option)).map(({ id }) => id);
  }
}
