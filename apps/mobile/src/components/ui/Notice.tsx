import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '#theme/theme.ts';
import { LeadingIcon, type IconName } from './Icon';
import { Fill, Inline, Stack } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle-outline',
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface Props {
  tone: Tone;
  message: string;
  children?: ReactNode;
}

export function Notice(props: Props): ReactElement {
  useAnnouncement(props.tone === 'error' ? props.message : undefined);
  return <NoticeView {...props} />;
}

/** A notice that is not announced, and so works outside a screen. Toasts use it. */
export function NoticeView({ tone, message, children }: Props): ReactElement {
  return (
    <Strip $tone={tone}>
      <Inline $gap="xs" style={{ alignItems: 'flex-start' }}>
        <LeadingIcon name={ICONS[tone]} ink={tone} size={24} />
        <Fill>
          <Text>{message}</Text>
        </Fill>
      </Inline>
      {children}
    </Strip>
  );
}

const Strip = styled(Stack)<{ $tone: Tone }>`
  padding: ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;
