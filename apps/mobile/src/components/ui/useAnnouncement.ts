import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say what has appeared by itself, but never from under another screen. */
export function useAnnouncement(message: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message])
  );
}
