import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { useShallow } from 'zustand/react/shallow';
import { todayQuery } from '../../services/api/today';
import { useOutbox, useProfile, useSpace } from '../../store/hooks';
import type { OutboxEntry } from '../../store/outboxEntry';
import { useKeptData } from '../../store/useServerData';
import { bearsOnAdvice, isUrgent, standingAdvice, type ShownAdvice } from './shownAdvice';

export interface AdviceOfToday {
  advice: ShownAdvice[];
  /** For a carer: someone else's entry has emergency advice. */
  hasEmergencyAdvice: boolean;
  /** The user's other spaces, each with the advice on its urgent entries that are unsent. */
  elsewhere: { space: SpaceSummary; advice: ShownAdvice[] }[];
}

export function useTodayAdvice(): AdviceOfToday {
  const { enrolmentId } = useSpace();
  const { data: today, askedAt } = useKeptData(todayQuery(enrolmentId));
  const otherSpaces = useProfile().spaces.filter((space) => space.enrolmentId !== enrolmentId);
  const isStalled = useOutbox((outbox) => outbox.isStalled);
  const entries = useOutbox(useShallow((outbox) => outbox.entries.filter(bearsOnAdvice)));
  const entriesIn = (id: string): OutboxEntry[] =>
    entries.filter(({ record }) => record.enrolmentId === id);

  return {
    advice: standingAdvice(today?.advice ?? [], askedAt, {
      entries: entriesIn(enrolmentId),
      isStalled,
    }),
    hasEmergencyAdvice: today?.hasEmergencyAdvice ?? false,
    elsewhere: otherSpaces.map((space) => {
      const own = standingAdvice([], 0, { entries: entriesIn(space.enrolmentId), isStalled });
      return { space, advice: own.filter((advice) => advice.isUnsent && isUrgent(advice)) };
    }),
  };
}
