import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader announce the message, but only while this screen is in view. */
export function useAnnouncement(message: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message])
  );
}
