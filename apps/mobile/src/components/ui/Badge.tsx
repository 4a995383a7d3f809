import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '#theme/theme.ts';
import { LeadingIcon, type IconName } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  return (
    <Pill $tone={tone} $gap="xxs">
      {icon && <LeadingIcon name={icon} ink={tone} size={14} />}
      <Text variant="caption" ink={tone}>
        {label}
      </Text>
    </Pill>
  );
}

const Pill = styled(Inline)<{ $tone: Tone }>`
  max-width: 100%;
  padding: ${({ theme }) => theme.space.xxs}px ${({ theme }) => theme.space.xs}px;
  border-radius: ${({ theme }) => theme.radius.badge}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;
