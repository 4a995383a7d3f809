import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row can be pressed, since a switch alone is a small target for an unsteady thumb. */
export function SwitchRow({ title, caption, value, onChange }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <Row
        title={title}
        caption={caption}
        trailing={
          <Switch
            aria-label={title}
            accessibilityHint={caption}
            value={value}
            onValueChange={onChange}
            thumbColor={colors.onHero}
            trackColor={{ false: colors.outline, true: tones.accent.ink }}
            ios_backgroundColor={colors.outline}
          />
        }
      />
    </Touchable>
  );
}
