import type { DashboardRow } from '@mendalong/shared/contracts/dashboard';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Badge } from '#components/ui/Badge.tsx';
import { Icon, LeadingIcon } from '#components/ui/Icon.tsx';
import { Inline, Spread, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { SEVERITY_LOOKS } from '#features/worklist/alerts/severityLooks.ts';
import type { Reason } from '../rowWords';
import { useRowWords } from '../useRowWords';

interface Props {
  patient: DashboardRow;
  /** A search must tell apart two people with one name. */
  isSearchResult: boolean;
}

/** Who, then why, then where they stand. */
export const PatientRow = memo(function PatientRow({
  patient,
  isSearchResult,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alert, reasons, asIcons, owed, day, identity, figures, hint } = useRowWords(patient);
  const mainReason = alert ? undefined : reasons[0];
  const asNotes = reasons.filter((reason) => reason !== mainReason && !asIcons.includes(reason));
  const isQuiet = !alert && reasons.every(({ tone }) => tone === 'neutral');

  return (
    <Touchable
      accessibilityHint={hint}
      onPress={() => navigation.navigate('PatientDetail', { enrolmentId: patient.enrolmentId })}
    >
      <Face>
        <Line>
          <Naming>
            <Text variant="strong">{patient.name}</Text>
            <Text variant="small" ink="secondary">
              {day}
            </Text>
          </Naming>
          {alert && (
            <Wrap $gap="xxs" style={{ maxWidth: '100%' }}>
              {asIcons.map(({ icon, tone }) => (
                <Icon key={icon} name={icon} ink={tone} size={16} />
              ))}
              <Badge {...SEVERITY_LOOKS[alert.severity]} label={alert.counts} />
            </Wrap>
          )}
        </Line>
        <Line>
          {alert && (
            <Text
              variant={patient.hasUnacknowledgedHigh ? 'subheading' : 'strong'}
              role="none"
              ink={SEVERITY_LOOKS[alert.severity].tone}
            >
              {alert.line}
            </Text>
          )}
          {mainReason && <MainReason reason={mainReason} />}
          {patient.hasUnacknowledgedHigh && (
            <Text variant="caption" ink="error">
              {t('dashboard.unacknowledged')}
            </Text>
          )}
          {patient.urgentAlert?.state === 'acknowledged' && (
            <Text variant="caption" ink="secondary">
              {t('dashboard.acknowledged')}
            </Text>
          )}
          {asNotes.map(({ words, tone }) => (
            <Text key={words} variant="caption" ink={tone}>
              {words}
            </Text>
          ))}
        </Line>
        {alert?.details.map((detail) => (
          <Text key={detail} variant="small" ink="secondary">
            {detail}
          </Text>
        ))}
        {owed.map(({ words, isOverdue }, position) => (
          <Text key={position} variant="label" ink={isOverdue ? 'warning' : 'info'}>
            {words}
          </Text>
        ))}
        {(isQuiet || isSearchResult) && (
          <Text variant="small" ink="secondary">
            {identity}
          </Text>
        )}
        <Line>
          <Text variant="caption" ink="caption">
            {patient.stageName}
          </Text>
          <Text variant="caption" ink="caption">
            {figures}
          </Text>
        </Line>
      </Face>
    </Touchable>
  );
});

function MainReason({ reason: { words, tone, icon } }: { reason: Reason }): ReactElement {
  return (
    <Inline $gap="xxs" style={{ maxWidth: '100%' }}>
      <LeadingIcon name={icon} ink={tone} size={16} />
      <Text variant={tone === 'neutral' ? 'small' : 'strong'} ink={tone}>
        {words}
      </Text>
    </Inline>
  );
}

/** With any more padding, the sixth patient would be out of view. */
const Face = styled.View`
  padding: 6px ${({ theme }) => theme.space.sm}px;
`;

const Line = styled(Spread)`
  row-gap: 0;
  column-gap: ${({ theme }) => theme.space.xs}px;
`;

const Naming = styled(Wrap)`
  max-width: 100%;
  align-items: baseline;
  row-gap: 0;
  column-gap: ${({ theme }) => theme.space.xs}px;
`;
