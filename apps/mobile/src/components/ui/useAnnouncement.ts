import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say what has appeared without the user doing anything. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
