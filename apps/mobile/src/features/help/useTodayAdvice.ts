import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { useShallow } from 'zustand/react/shallow';
import { todayQuery } from '#services/api/today.ts';
import { useCache, useOutbox, useProfile, useSpace } from '#store/hooks.ts';
import { isUrgent } from '#store/urgentEntries.ts';
import { bearsOnAdvice, standingAdvice, type ShownAdvice } from './shownAdvice';

export interface AdvisedSpace {
  space: SpaceSummary;
  advice: ShownAdvice[];
  /** For a carer: someone else's entry has emergency advice. */
  hasEmergencyAdvice: boolean;
}

/** All advice in the open space, and urgent advice in the others. Omits a space with none. */
export function useTodayAdvice(): AdvisedSpace[] {
  const openSpace = useSpace();
  const others = useProfile().spaces.filter((space) => space.enrolmentId !== openSpace.enrolmentId);
  const spaces = [openSpace, ...others];
  const copies = useCache(
    useShallow((cache) => spaces.map((space) => cache.copies[todayQuery(space.enrolmentId).url]))
  );
  const isStalled = useOutbox((outbox) => outbox.isStalled);
  const entries = useOutbox(useShallow((outbox) => outbox.entries.filter(bearsOnAdvice)));

  return spaces.flatMap((space, position) => {
    const copy = copies[position];
    const today = copy && todayQuery(space.enrolmentId).read(copy.reply);
    if (today?.isQuiet) return [];
    const advice = standingAdvice(today?.advice ?? [], copy?.askedAt ?? 0, {
      entries: entries.filter(({ record }) => record.enrolmentId === space.enrolmentId),
      isStalled,
    }).filter((item) => space === openSpace || isUrgent(item));
    const hasEmergencyAdvice = today?.hasEmergencyAdvice ?? false;
    return advice.length > 0 || hasEmergencyAdvice ? { space, advice, hasEmergencyAdvice } : [];
  });
}
