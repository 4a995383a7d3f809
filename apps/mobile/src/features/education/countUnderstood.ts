import type { EducationItem } from '@mendalong/shared/contracts/library';

export function countUnderstood(items: EducationItem[]): { understood: number; total: number } {
  const understood = items.filter(({ status }) => status === 'understood').length;
  return { understood, total: items.length };
}
