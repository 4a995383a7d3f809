import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '#theme/theme.ts';
import { Icon, LeadingIcon, type IconName } from './Icon';
import { Fill, Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Bars do not scroll away, so two of them at the largest text would leave little of the screen. */
const LARGEST_FONT_SCALE = 1.4;

interface Props {
  tone: Tone;
  icon: IconName;
  message: string;
  /** A second line, for something new that a press leads to. */
  news?: string;
  onPress?: () => void;
}

/** A bar across the top of a screen. */
export function Banner({ tone, icon, message, news, onPress }: Props): ReactElement {
  const bar = (
    <Bar $tone={tone} $gap="xs" aria-live="polite">
      <LeadingIcon name={icon} ink={tone} size={20} />
      <Fill>
        <Text variant="label" ink={tone} maxFontSizeMultiplier={LARGEST_FONT_SCALE}>
          {message}
        </Text>
        {news !== undefined && (
          <Inline $gap="xxs">
            <Icon name="ellipse" ink="error" size={10} />
            <Fill>
              <Text variant="small" ink="secondary" maxFontSizeMultiplier={LARGEST_FONT_SCALE}>
                {news}
              </Text>
            </Fill>
          </Inline>
        )}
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
