import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False under the phone's "Reduce motion", and until the phone has said whether that is on. */
export function useIsMotionAllowed(): boolean {
  const [isReduced, setReduced] = useState(true);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);

  return !isReduced;
}
