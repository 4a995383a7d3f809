import type { ReactElement } from 'react';
import { Dimensions, type TextProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Theme, Tone } from '#theme/theme.ts';

type Variant = keyof Theme['type'];
type PlainColor = 'text' | 'secondary' | 'caption' | 'onAccent' | 'onHero';
export type Ink = PlainColor | Tone;

const HEADINGS: Variant[] = ['title', 'heading', 'subheading'];

/** As the phones do with their own text styles, big text grows less than small text. */
const LARGEST_SIZE = 40;
/** Text taller than this share of the phone's width would break a long word in a card's row. */
const LARGEST_SHARE_OF_WIDTH = 0.1;

function largestSize(): number {
  const { width, height } = Dimensions.get('screen');
  return Math.min(LARGEST_SIZE, LARGEST_SHARE_OF_WIDTH * Math.min(width, height));
}

export function inkColor(theme: Theme, ink: Ink): string {
  switch (ink) {
    case 'text':
    case 'secondary':
    case 'caption':
    case 'onAccent':
    case 'onHero':
      return theme.colors[ink];
    default:
      return theme.tones[ink].ink;
  }
}

interface Props extends TextProps {
  variant?: Variant;
  ink?: Ink;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  ink = 'text',
  centered = false,
  ...props
}: Props): ReactElement {
  const { type } = useTheme();
  const role = HEADINGS.includes(variant) ? 'heading' : undefined;
  return (
    <Words
      role={role}
      maxFontSizeMultiplier={largestSize() / type[variant].size}
      $variant={variant}
      $ink={ink}
      $centered={centered}
      {...props}
    />
  );
}

const Words = styled.Text<{ $variant: Variant; $ink: Ink; $centered: boolean }>`
  flex-shrink: 1;
  font-size: ${({ theme, $variant }) => theme.type[$variant].size}px;
  line-height: ${({ theme, $variant }) => theme.type[$variant].line}px;
  font-weight: ${({ theme, $variant }) => theme.type[$variant].weight};
  color: ${({ theme, $ink }) => inkColor(theme, $ink)};
  text-align: ${({ $centered }) => ($centered ? 'center' : 'left')};
`;
