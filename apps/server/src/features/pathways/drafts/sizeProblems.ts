import type { PathwayDocument, PathwayProblem } from '@mendalong/shared/contracts/drafts';
import { wholePart } from '@mendalong/shared/rules/pathwayParts';
import { rewordPathway } from '@mendalong/shared/rules/pathwayTexts';
import { KILOBYTE, LARGEST, phoneSizesOf } from '@mendalong/shared/rules/phoneSizes';
import type { Problem } from '@mendalong/shared/text/problems';

/** Each part that is too large for a phone to keep, in whichever language it is larger. */
export function sizeProblems({ name, definition }: PathwayDocument): PathwayProblem[] {
  const translations = new Map(definition.translations?.map(({ key, text }) => [key, text]));
  const own = phoneSizesOf(definition);
  const other = phoneSizesOf(
    rewordPathway(definition, (key, original) => translations.get(key) ?? original)
  );
  const { day, bytes } = other.day.bytes > own.day.bytes ? other.day : own.day;

  const past = (problem: Problem, size: number, limit: number): PathwayProblem[] =>
    size > limit
      ? [{ ...wholePart(name), problem, excessKilobytes: Math.ceil((size - limit) / KILOBYTE) }]
      : [];
  return [
    ...past('dayTooLarge', bytes, LARGEST.day).map((problem) => ({ ...problem, day })),
    ...past('rulesTooLarge', Math.max(own.rules, other.rules), LARGEST.rules),
    ...past('libraryTooLarge', Math.max(own.library, other.library), LARGEST.library),
  ];
}
