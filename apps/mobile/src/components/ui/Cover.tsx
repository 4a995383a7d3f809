import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  type EffectCallback,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

/** Why the app lock is hiding the screens: the app is not in front, or it is locked. */
export type Cover = 'away' | 'locked' | null;

export const CoverContext = createContext<Cover>(null);

export function useIsCovered(): boolean {
  return useContext(CoverContext) !== null;
}

export function useIsLocked(): boolean {
  return useContext(CoverContext) === 'locked';
}

/** Like `useFocusEffect`, but a screen behind the lock is not in view either. */
export function useEffectInView(effect: EffectCallback): void {
  const isLocked = useIsLocked();
  useFocusEffect(useCallback(() => (isLocked ? undefined : effect()), [effect, isLocked]));
}

/**
 * Hides its children under the cover, and keeps them mounted with their typing and scrolling.
 * A modal is drawn outside the app's own view, so its content needs one too.
 */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useIsCovered();
  const isLocked = useIsLocked();
  return (
    <View
      collapsable={false}
      aria-hidden={isLocked}
      style={{ flex: 1, opacity: isCovered ? 0 : 1, pointerEvents: isLocked ? 'none' : 'auto' }}
    >
      {children}
    </View>
  );
}
