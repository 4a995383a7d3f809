import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { isUrgent, keyOf } from '../help/shownAdvice';
import type { AdviceOfToday } from '../help/useTodayAdvice';

/** Today stays where it was scrolled to, so urgent advice would otherwise arrive out of sight. */
export function useScrollToNewAdvice({
  advice,
  hasEmergencyAdvice,
}: AdviceOfToday): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const urgent = JSON.stringify([hasEmergencyAdvice, advice.filter(isUrgent).map(keyOf)]);
  const shown = useRef(urgent);

  useFocusEffect(
    useCallback(() => {
      if (urgent !== shown.current) scrollRef.current?.scrollTo({ y: 0 });
      shown.current = urgent;
    }, [urgent])
  );
  return scrollRef;
}
