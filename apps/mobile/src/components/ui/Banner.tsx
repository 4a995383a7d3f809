import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Fill, Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  tone: Tone;
  icon: IconName;
  message: string;
  onPress?: () => void;
}

/** A bar across the top of a screen. */
export function Banner({ tone, icon, message, onPress }: Props): ReactElement {
  const bar = (
    <Bar $tone={tone} $gap="xs" aria-live="polite">
      <Icon name={icon} ink={tone} size={20} />
      <Fill>
        <Text variant="label" ink={tone}>
          {message}
        </Text>
      </Fill>
      {onPress && <Icon name="chevron-forward" ink={tone} size={18} />}
    </Bar>
  );
  return onPress ? <Touchable onPress={onPress}>{bar}</Touchable> : bar;
}

const Bar = styled(Inline)<{ $tone: Tone }>`
  min-height: ${({ theme }) => theme.size.target}px;
  padding: ${({ theme }) => theme.space.xxs}px ${({ theme }) => theme.space.lg}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;
