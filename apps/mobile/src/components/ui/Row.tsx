import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '../../theme/theme';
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
  /** A value or a badge at the far end. */
  trailing?: ReactNode;
  /** Adds a chevron. */
  onPress?: () => void;
}

export function Row({ title, caption, icon, tone, trailing, onPress }: Props): ReactElement {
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
      </Fill>
      {trailing}
      {onPress && <Chevron />}
    </Line>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const Line = styled(Inline)`
  min-height: ${({ theme }) => theme.size.target}px;
`;
