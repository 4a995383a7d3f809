import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Theme } from '#theme/theme.ts';
import { LeadingIcon, type IconName } from './Icon';
import { inkColor, Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'tinted' | 'plain';
type ButtonTone = 'accent' | 'error';

interface Props {
  label: string;
  /** For screen readers, where several buttons on a screen have the same label. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: Variant;
  tone?: ButtonTone;
  icon?: IconName;
  /** For an action inside a card or a header. */
  small?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  /** Every tap counts, as on a stepper. */
  repeats?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  small = false,
  isBusy = false,
  disabled = false,
  repeats,
}: Props): ReactElement {
  const theme = useTheme();
  const ink = variant === 'filled' ? 'onAccent' : tone;
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={{ maxWidth: '100%' }}
      repeats={repeats}
      onPress={onPress}
    >
      <Face $ground={groundOf(theme, variant, tone)} $small={small} $disabled={disabled}>
        {isBusy && <ActivityIndicator aria-hidden color={inkColor(theme, ink)} />}
        {icon && !isBusy && <LeadingIcon name={icon} ink={ink} size={20} />}
        <Text variant={small ? 'label' : 'strong'} ink={ink} centered>
          {label}
        </Text>
      </Face>
    </Touchable>
  );
}

function groundOf(theme: Theme, variant: Variant, tone: ButtonTone): string {
  if (variant === 'plain') return 'transparent';
  return variant === 'filled' ? theme.tones[tone].ink : theme.tones[tone].tint;
}

const Face = styled.View<{ $ground: string; $small: boolean; $disabled: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.xs}px;
  min-height: ${({ theme, $small }) => ($small ? theme.size.target : theme.size.control)}px;
  padding: ${({ theme }) => theme.space.xs}px ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ $ground }) => $ground};
  opacity: ${({ $disabled }) => ($disabled ? 0.5 : 1)};
`;
