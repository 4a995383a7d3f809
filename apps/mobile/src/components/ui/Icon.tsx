import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '#theme/theme.ts';
import { inkColor, type Ink } from './Text';
import { useIsCramped } from './useIsCramped';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  ink?: Ink;
  size?: number;
}

/** Decoration: screen readers pass over it, so the meaning must also be in words. */
export function Icon({ name, ink = 'secondary', size = 22 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={inkColor(useTheme(), ink)} />;
}

/** An icon before some words. It is hidden when the text is large, to leave them room. */
export function LeadingIcon(props: IconProps): ReactElement | null {
  return useIsCramped() ? null : <Icon {...props} />;
}

/** Ends a row or a card that opens something. */
export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" ink="caption" size={20} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 44 }: IconTileProps): ReactElement {
  return (
    <Tile $tone={tone} $size={size}>
      <Icon name={name} ink={tone} size={size / 2} />
    </Tile>
  );
}

const Tile = styled.View<{ $tone: Tone; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => Math.round($size * 0.28)}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;
