import type { Breach } from '@mendalong/shared/rules/breaches';
import { readingBreaches } from '@mendalong/shared/rules/readingBreaches';
import { responseBreaches } from '@mendalong/shared/rules/responseBreaches';
import { useShallow } from 'zustand/react/shallow';
import { progressQuery } from '../../services/api/progress';
import { planQuery, todayQuery } from '../../services/api/today';
import { useOutbox, useSpace } from '../../store/hooks';
import { isWaiting, type OutboxEntry } from '../../store/outboxEntry';
import { usePhoneDate } from '../../store/usePhoneDate';
import { useKeptData } from '../../store/useServerData';
import { useOwnChanges, withOwnChanges } from '../measurements/ownChanges';
import { useAdviceRules } from './useAdviceRules';

/** An entry that will raise a high alert, and is still waiting on this phone. */
export function useUrgentUnsentEntry(): OutboxEntry | undefined {
  const [report] = useWaiting('out_of_range');
  const response = useUrgentResponse();
  const reading = useUrgentReading();
  return report ?? response ?? reading;
}

function useUrgentResponse(): OutboxEntry | undefined {
  const { enrolmentId } = useSpace();
  const rules = useAdviceRules();
  const today = useKeptData(todayQuery(enrolmentId)).data;
  const plan = useKeptData(planQuery(enrolmentId)).data;
  const assessments = [today, ...(plan?.days ?? [])].flatMap((day) => day?.assessments ?? []);

  return useWaiting('response').find(({ record }) => {
    if (record.kind !== 'response') return false;
    const assessment = assessments.find(({ assessmentId }) => assessmentId === record.assessmentId);
    return assessment && responseBreaches(rules, assessment, record.answers).some(isHigh);
  });
}

function useUrgentReading(): OutboxEntry | undefined {
  const rules = useAdviceRules();
  const today = usePhoneDate();
  const progress = useKeptData(progressQuery(useSpace().enrolmentId));
  const changes = useOwnChanges(progress.askedAt);
  const waitingById = new Map<string, OutboxEntry>();
  for (const entry of useWaiting('measurement')) {
    if (entry.record.kind === 'measurement') waitingById.set(entry.record.id, entry);
  }
  if (waitingById.size === 0) return undefined;

  const breach = readingBreaches(rules, {
    entries: withOwnChanges(progress.data?.recent ?? [], changes),
    changedIds: new Set(waitingById.keys()),
    today,
  }).find(isHigh);
  return breach && waitingById.get(breach.entry.id);
}

function useWaiting(kind: OutboxEntry['record']['kind']): OutboxEntry[] {
  const { enrolmentId } = useSpace();
  return useOutbox(
    useShallow(({ entries }) =>
      entries
        .filter(({ record }) => record.kind === kind && record.enrolmentId === enrolmentId)
        .filter(isWaiting)
    )
  );
}

function isHigh({ rule }: Breach): boolean {
  return rule.severity === 'high';
}
