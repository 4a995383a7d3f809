import { useRef, type ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';
import { acceptTap } from './doubleTap';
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
  // A switch takes its own touches, and its change does not say where the finger was.
  const isSecondTap = useRef(false);

  function turn(isOn: boolean): void {
    if (!isSecondTap.current) onChange(isOn);
    isSecondTap.current = false;
  }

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
            onTouchStart={(event) => {
              isSecondTap.current = !acceptTap(event);
            }}
            onValueChange={turn}
            thumbColor={colors.onHero}
            trackColor={{ false: colors.outline, true: tones.accent.ink }}
            ios_backgroundColor={colors.outline}
          />
        }
      />
    </Touchable>
  );
}
