import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { acceptTap } from './doubleTap';
import { useHasJustMoved } from './MovingRows';

const PRESSED: ViewStyle = { opacity: 0.85, transform: [{ scale: 0.98 }] };

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Every tap counts, as on a stepper. Otherwise a double tap counts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped is one of these, so that everything answers a press in the same way. */
export function Touchable({ style, onPress, repeats, ...props }: Props): ReactElement {
  const hasJustMoved = useHasJustMoved();
  return (
    <Pressable
      role="button"
      onPress={(event) => acceptTap(event, repeats, hasJustMoved()) && onPress()}
      // Without this, VoiceOver sends a touch, which could be taken for a second tap.
      onAccessibilityTap={props.disabled ? undefined : () => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...props}
    />
  );
}
