import type { AsNeededTask } from '@mendalong/shared/contracts/asNeeded';

export function pastWordOf({ kind }: AsNeededTask): 'taken' | 'done' {
  return kind === 'medicine' ? 'taken' : 'done';
}
