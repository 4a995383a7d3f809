import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadCard } from '#components/ui/LeadCard.tsx';
import { SEVERITY_LOOKS } from '../severityLooks';
import { AlertDetails } from './AlertDetails';

interface Props {
  enrolmentId: string;
  alert: Alert;
  /** How many of the patient's alerts are unresolved. */
  total: number;
}

export function LeadAlert({ enrolmentId, alert, total }: Props): ReactElement {
  const { t } = useTranslation();
  const remark = total > 1 ? t('alerts.mostUrgentOf', { total }) : undefined;
  return (
    <LeadCard $tone={SEVERITY_LOOKS[alert.rule.severity].tone}>
      <AlertDetails key={alert.id} enrolmentId={enrolmentId} alert={alert} remark={remark} />
    </LeadCard>
  );
}
