import type { EducationItem } from '@mendalong/shared/contracts/library';

export function countUnderstood(items: EducationItem[]): { understood: number; total: number } {
  const held = items.filter((item) => item.isInLibrary);
  const understood = held.filter(({ status }) => status === 'understood').length;
  return { understood, total: held.length };
}
