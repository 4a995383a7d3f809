import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { keyOf } from '#features/help/shownAdvice.ts';
import type { AdvisedSpace } from '#features/help/useTodayAdvice.ts';
import type { StartedAssessment } from '#store/startedAssessments.ts';
import { isUrgent } from '#store/urgentEntries.ts';

/** Today stays where it was scrolled to, so urgent advice would otherwise arrive out of sight. */
export function useScrollToNewAdvice(
  advised: AdvisedSpace[],
  unsent: StartedAssessment[]
): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const urgent = JSON.stringify([
    advised.filter(({ hasEmergencyAdvice }) => hasEmergencyAdvice).length,
    advised.flatMap(({ advice }) => advice.filter(isUrgent).map(keyOf)),
    unsent.map(({ savedAt }) => savedAt),
  ]);
  const shown = useRef(urgent);

  useFocusEffect(
    useCallback(() => {
      if (urgent !== shown.current) scrollRef.current?.scrollTo({ y: 0 });
      shown.current = urgent;
    }, [urgent])
  );
  return scrollRef;
}
