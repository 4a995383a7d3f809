import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useEffectInView } from './Cover';

/** Makes a screen reader announce the message, but only while this screen is in view. */
export function useAnnouncement(message: string | undefined): void {
  useEffectInView(
    useCallback(() => {
      if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message])
  );
}
