import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since a switch alone is a small target for an unsteady thumb. */
export function SwitchRow({ title, caption, value, onChange }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={caption}
      onPress={() => onChange(!value)}
    >
      <Row
        title={title}
        caption={caption}
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={value}
              thumbColor={colors.onHero}
              trackColor={{ false: colors.outline, true: tones.accent.ink }}
              ios_backgroundColor={colors.outline}
            />
          </View>
        }
      />
    </Touchable>
  );
}
