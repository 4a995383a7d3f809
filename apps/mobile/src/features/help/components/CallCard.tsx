import type { Urgency } from '@mendalong/shared/rules/advice';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { LeadingIcon, type IconName } from '#components/ui/Icon.tsx';
import { Inline, Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import { useCareTeamLine } from '#hooks/useCareTeamLine.ts';
import type { HelpPhones } from '#store/outboxEntry.ts';
import type { Tone } from '#theme/theme.ts';
import { CallButton } from './CallButton';
import { CareTeamButton } from './CareTeamButton';
import { EmergencyButton } from './EmergencyButton';

const LOOKS: Record<Urgency, { tone: Tone; icon: IconName }> = {
  emergency: { tone: 'error', icon: 'warning' },
  call_either: { tone: 'error', icon: 'warning' },
  call_now: { tone: 'error', icon: 'alert-circle' },
  call_today: { tone: 'warning', icon: 'alert-circle' },
  self_care: { tone: 'info', icon: 'information-circle' },
};

interface CallProps {
  urgency: Urgency;
  phones: HelpPhones;
}

interface Props extends CallProps {
  headline: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** The main button comes before the words, so that no size or length of text pushes it out of view. */
export function CallCard({ headline, children, footer, ...call }: Props): ReactElement {
  const { tone, icon } = LOOKS[call.urgency];
  useAnnouncement(headline);
  return (
    <Frame $tone={tone}>
      <Inline $gap="xs">
        <LeadingIcon name={icon} ink={tone} size={28} />
        <Text variant="heading" ink={tone}>
          {headline}
        </Text>
      </Inline>
      <MainCalls {...call} />
      {children}
      <NightNote {...call} />
      <OtherCall {...call} />
      {footer}
    </Frame>
  );
}

function MainCalls({ urgency, phones }: CallProps): ReactElement | null {
  const { t } = useTranslation();
  const { emergencyPhone } = phones;
  switch (urgency) {
    case 'emergency':
      return <CallButton tone="error" phone={emergencyPhone} />;
    case 'call_either':
      return (
        <>
          <EmergencyButton phone={emergencyPhone} />
          <CareTeamButton tone="error" label={t('help.callCareTeam')} phones={phones} />
        </>
      );
    case 'call_now':
    case 'call_today':
      return <CareTeamButton label={t('help.callCareTeam')} phones={phones} />;
    case 'self_care':
      return null;
  }
}

/** Out of hours, someone who is told to call might otherwise wait for the morning. */
function NightNote({ urgency, phones }: CallProps): ReactElement | null {
  const { t } = useTranslation();
  const { isOutOfHours } = useCareTeamLine(phones);
  if (!isOutOfHours || urgency === 'emergency' || urgency === 'self_care') return null;
  return <Text>{t('help.callEvenAtNight')}</Text>;
}

function OtherCall({ urgency, phones }: CallProps): ReactElement | null {
  const { t } = useTranslation();
  const { emergencyPhone } = phones;
  switch (urgency) {
    case 'emergency':
    case 'self_care':
      return <CareTeamButton variant="tinted" label={t('help.callCareTeam')} phones={phones} />;
    case 'call_now':
    case 'call_today':
      return <EmergencyButton variant="plain" phone={emergencyPhone} />;
    case 'call_either':
      return null;
  }
}

const Frame = styled(Stack)<{ $tone: Tone }>`
  padding: ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border: 2px solid ${({ theme, $tone }) => theme.tones[$tone].ink};
  background-color: ${({ theme }) => theme.colors.card};
`;
