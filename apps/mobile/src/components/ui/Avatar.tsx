import { initialsOf } from '@mendalong/shared/rules/names';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement | null {
  if (useIsCramped()) return null;
  return (
    <Disc aria-hidden $size={size}>
      <Text variant="strong" ink="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Disc>
  );
}

const Disc = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.tones.accent.tint};
`;
