import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { SEVERITY_LOOKS } from '../severityLooks';
import { AlertActions } from './AlertActions';
import { AlertBreaches } from './AlertBreaches';
import { AlertDispatches } from './AlertDispatches';
import { AlertHistory } from './AlertHistory';

interface Props {
  enrolmentId: string;
  alert: Alert;
}

export function AlertCard({ enrolmentId, alert }: Props): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { severity } = alert.rule;
  const isUrgent = severity === 'high' && alert.state === 'open';
  const state = t(`alerts.state.${alert.state}`);

  return (
    <Card style={isUrgent && { borderColor: tones.error.ink }}>
      <Wrap $gap="xs">
        <Badge {...SEVERITY_LOOKS[severity]} label={t(`alerts.severity.${severity}`)} />
        <Badge tone={alert.state === 'resolved' ? 'success' : 'neutral'} label={state} />
      </Wrap>
      <AlertBreaches alert={alert} />
      <AlertHistory alert={alert} />
      {alert.state !== 'resolved' && <AlertActions enrolmentId={enrolmentId} alert={alert} />}
      <AlertDispatches dispatches={alert.calls} />
    </Card>
  );
}
