import type { ReactElement, ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '#theme/theme.ts';
import { Chevron, IconTile, type IconName } from './Icon';
import { Fill, Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

interface Props {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** More lines under the caption. */
  children?: ReactNode;
  /** A value or a badge at the far end. */
  trailing?: ReactNode;
  /** With this, the row ends in a chevron. */
  onPress?: () => void;
}

export function Row({
  title,
  caption,
  icon,
  tone,
  children,
  trailing,
  onPress,
}: Props): ReactElement {
  const { space } = useTheme();
  const isCramped = useIsCramped();
  const content = (
    <Line>
      {icon && !isCramped && <IconTile name={icon} tone={tone} />}
      <Fill>
        <Text variant="strong">{title}</Text>
        {caption !== undefined && (
          <Text variant="small" ink="secondary">
            {caption}
          </Text>
        )}
        {children}
      </Fill>
      {trailing}
      {onPress && <Chevron />}
    </Line>
  );
  if (!onPress) return content;
  return (
    <Touchable hitSlop={space.xs} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const Line = styled(Inline)`
  min-height: ${({ theme }) => theme.size.target}px;
`;
