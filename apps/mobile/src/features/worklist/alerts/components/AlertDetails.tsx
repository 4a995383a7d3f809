import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Grow, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { AlertTrend } from '#features/readings/progress/components/AlertTrend.tsx';
import { patientProgressQuery } from '#services/api/progress.ts';
import { useKeptData } from '#store/useServerData.ts';
import { SEVERITY_LOOKS } from '../severityLooks';
import { AlertActions } from './AlertActions';
import { AlertBreaches } from './AlertBreaches';
import { AlertDispatches } from './AlertDispatches';
import { AlertHistory } from './AlertHistory';

interface Props {
  enrolmentId: string;
  alert: Alert;
  /** Its place among the patient's other alerts. */
  remark?: string;
}

/** One alert in full. The trend is below the buttons, so that they do not move when it loads. */
export function AlertDetails({ enrolmentId, alert, remark }: Props): ReactElement {
  const { t } = useTranslation();
  const { severity } = alert.rule;
  const isResolved = alert.state === 'resolved';

  return (
    <Stack $gap="xs">
      <Wrap $gap="xs">
        <Badge {...SEVERITY_LOOKS[severity]} label={t(`alerts.severity.${severity}`)} />
        <Grow>
          <Text variant="label" ink="secondary">
            {t(`alerts.state.${alert.state}`)}
          </Text>
        </Grow>
        {remark !== undefined && <Text variant="label">{remark}</Text>}
      </Wrap>
      <AlertBreaches alert={alert} />
      {!isResolved && <AlertActions enrolmentId={enrolmentId} alert={alert} />}
      {!isResolved && <Trend enrolmentId={enrolmentId} alert={alert} />}
      <AlertHistory alert={alert} />
      <AlertDispatches dispatches={alert.calls} />
    </Stack>
  );
}

/** From the charts that Patient Detail has already fetched. */
function Trend({ enrolmentId, alert }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: progress, failure } = useKeptData(patientProgressQuery(enrolmentId));
  if (progress) return <AlertTrend progress={progress} rule={alert.rule} />;
  if (failure === undefined) return null;
  return (
    <Text variant="small" ink="warning">
      {t('alerts.noTrend')}
    </Text>
  );
}
