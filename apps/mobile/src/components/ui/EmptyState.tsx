import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '#theme/theme.ts';
import { IconTile, type IconName } from './Icon';
import { Centered } from './layout';
import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  /** At most one button. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, body, children }: Props): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Holder $gap="md">
      {!isCramped && <IconTile name={icon} tone={tone} size={72} />}
      <Centered $gap="xxs">
        <Text variant="subheading" centered>
          {title}
        </Text>
        <Text ink="secondary" centered>
          {body}
        </Text>
      </Centered>
      {children}
    </Holder>
  );
}

const Holder = styled(Centered)`
  padding: ${({ theme }) => theme.space.xl}px 0;
`;
