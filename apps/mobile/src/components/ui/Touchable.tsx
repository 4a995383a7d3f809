import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED: ViewStyle = { opacity: 0.85, transform: [{ scale: 0.98 }] };

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped is one of these, so that everything answers a press in the same way. */
export function Touchable({ style, onPress, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...props}
    />
  );
}
