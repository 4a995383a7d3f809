import type { StandingAdvice } from '@mendalong/shared/contracts/advice';
import type { SyncResult } from '@mendalong/shared/contracts/sync';
import type { Member } from './member';

export async function adviceOf(member: Member): Promise<StandingAdvice[]> {
  return (await member.today()).advice;
}

export async function dismiss(
  member: Member,
  { entryId, rule, value }: Pick<StandingAdvice, 'entryId' | 'rule' | 'value'>,
  { hasCalled = false } = {}
): Promise<SyncResult[]> {
  const dismissal = { kind: 'advice_dismissal', entryId, ruleId: rule.id, value, hasCalled };
  return member.sync({ ...(await member.newChange()), ...dismissal });
}
