import type { AdviceDismissalRecord, StandingAdvice } from '@mendalong/shared/contracts/advice';
import type { SyncResult } from '@mendalong/shared/contracts/sync';
import type { Member } from './member';

type NamedAdvice = Pick<StandingAdvice, 'entryId' | 'rule' | 'value'>;

export async function adviceOf(member: Member): Promise<StandingAdvice[]> {
  return (await member.today()).advice;
}

export async function dismissalRecord(
  member: Member,
  { entryId, rule, value }: NamedAdvice
): Promise<AdviceDismissalRecord> {
  const change = await member.newChange();
  return { ...change, kind: 'advice_dismissal', entryId, ruleId: rule.id, value, hasCalled: false };
}

export async function dismiss(
  member: Member,
  advice: NamedAdvice,
  { hasCalled = false } = {}
): Promise<SyncResult[]> {
  return member.sync({ ...(await dismissalRecord(member, advice)), hasCalled });
}
