import type { Alert } from '@mendalong/shared/contracts/alerts';
import { describeAlert, describeBreach } from '@mendalong/shared/text/alertWords';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useReader } from '#hooks/useReader.ts';
import { SEVERITY_LOOKS } from '../severityLooks';
import { AlertDetails } from './AlertDetails';
import { AllAlertsActions } from './AllAlertsActions';

interface Props {
  enrolmentId: string;
  /** The most urgent first. That one has a card of its own, and no row here. */
  unresolved: Alert[];
}

export function OtherAlerts({ enrolmentId, unresolved }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (unresolved.length < 2) return null;
  return (
    <RowGroup label={t('alerts.others')}>
      {unresolved.slice(1).map((alert) => (
        <FoldedAlert key={alert.id} enrolmentId={enrolmentId} alert={alert} />
      ))}
      <AllAlertsActions enrolmentId={enrolmentId} unresolved={unresolved} />
    </RowGroup>
  );
}

function FoldedAlert({ enrolmentId, alert }: { enrolmentId: string; alert: Alert }): ReactElement {
  const { rule, state, breaches } = alert;
  const [latest] = breaches;
  const { t } = useTranslation();
  const reader = useReader();
  const [isOpen, setOpen] = useState(false);

  if (isOpen) return <AlertDetails enrolmentId={enrolmentId} alert={alert} />;
  return (
    <Touchable aria-expanded={false} onPress={() => setOpen(true)}>
      <Inline $gap="xs">
        <Fill>
          {latest && (
            <Text variant="strong" ink={SEVERITY_LOOKS[rule.severity].tone}>
              {describeBreach(rule, latest, reader)}
            </Text>
          )}
          <Text variant="small">{describeAlert(alert, reader)}</Text>
          <Text variant="small" ink="secondary">
            {`${t(`alerts.severity.${rule.severity}`)} · ${t(`alerts.state.${state}`)}`}
          </Text>
        </Fill>
        <Icon name="chevron-down" ink="caption" size={20} />
      </Inline>
    </Touchable>
  );
}
