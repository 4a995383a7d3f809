import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { acknowledgeAlerts } from '#services/api/alerts.ts';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useChosenAlerts } from '../useChosenAlerts';
import { AlertsSheet } from './AlertsSheet';

interface Props {
  enrolmentId: string;
  asOpened: Alert[];
  onClose: () => void;
}

/** Acknowledging stops an alert's escalation, so the nurse first sees each one that it covers. */
export function AcknowledgeSheet({ enrolmentId, asOpened, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const alerts = useChosenAlerts(enrolmentId, asOpened, onClose);
  const count = alerts.chosen.filter(({ state }) => state !== 'resolved').length;
  const acknowledge = useAction(() =>
    alerts.send(
      (seen) => acknowledgeAlerts(api, enrolmentId, seen),
      t('alerts.acknowledged', { count })
    )
  );

  return (
    <AlertsSheet title={t('alerts.acknowledgeTitle')} alerts={alerts} onClose={onClose}>
      <ActionButton
        label={t('alerts.confirmAcknowledge', { count })}
        disabled={count === 0}
        action={acknowledge}
      />
    </AlertsSheet>
  );
}
