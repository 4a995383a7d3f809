import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type { DashboardRow } from '@mendalong/shared/contracts/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { SEVERITY_LOOKS } from '#features/worklist/alerts/severityLooks.ts';
import { useFormat } from '#localization/useFormat.ts';

const MOST_SEVERE_FIRST: Severity[] = ['high', 'medium', 'low'];

/** Only what is out of the ordinary, the most urgent first. */
export function PatientBadges({ patient }: { patient: DashboardRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { openAlerts, silentDays, dischargedOn, status } = patient;

  return (
    <Wrap $gap="xxs" style={{ maxWidth: '100%' }}>
      {MOST_SEVERE_FIRST.filter((severity) => openAlerts[severity] > 0).map((severity) => (
        <Badge
          key={severity}
          {...SEVERITY_LOOKS[severity]}
          label={t(`dashboard.alertCount.${severity}`, { total: openAlerts[severity] })}
        />
      ))}
      {patient.hasUnacknowledgedHigh && (
        <Badge tone="error" icon="notifications" label={t('dashboard.unacknowledged')} />
      )}
      {patient.hasUnrepeatedReading && (
        <Badge tone="warning" icon="repeat" label={t('ownPlan.unrepeatedBadge')} />
      )}
      {patient.hasFollowUpDue && (
        <Badge tone="warning" icon="call" label={t('dashboard.followUpDue')} />
      )}
      {patient.needsAnswer && (
        <Badge tone="info" icon="chatbubble-ellipses" label={t('dashboard.needsAnswer')} />
      )}
      {silentDays !== null && (
        <Badge tone="warning" icon="time" label={t('dashboard.silent', { days: silentDays })} />
      )}
      {patient.hasPlanGaps && (
        <Badge tone="warning" icon="clipboard-outline" label={t('ownPlan.gapsBadge')} />
      )}
      {patient.hasHoldRunOut && (
        <Badge tone="warning" icon="hourglass-outline" label={t('dashboard.holdRunOut')} />
      )}
      {patient.hasAskedForDeletion && (
        <Badge tone="warning" icon="trash-outline" label={t('dashboard.askedForDeletion')} />
      )}
      {patient.isPaused && <Badge icon="pause" label={t('dashboard.paused')} />}
      {status === 'invited' && <Badge icon="mail-outline" label={t('dashboard.invited')} />}
      {dischargedOn !== null && (
        <Badge
          icon="exit-outline"
          label={t('dashboard.discharged', { date: format.date(dischargedOn) })}
        />
      )}
    </Wrap>
  );
}
