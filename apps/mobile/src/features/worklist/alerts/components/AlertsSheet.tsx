import type { Alert } from '@mendalong/shared/contracts/alerts';
import { describeAlert } from '@mendalong/shared/text/alertWords';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';
import type { ChosenAlerts } from '../useChosenAlerts';
import { ListedAlerts } from './ListedAlerts';

interface Props {
  title: string;
  alerts: ChosenAlerts;
  holdsInput?: boolean;
  onClose: () => void;
  /** What to do with the alerts, under their list. */
  children: ReactNode;
}

/** Lists the alerts that are about to be handled, and tells of any that arrives meanwhile. */
export function AlertsSheet({ title, alerts, holdsInput, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { arrivals, isDoneWithArrival } = alerts;

  if (isDoneWithArrival) {
    return (
      <Sheet title={t('alerts.arrivedTitle')} step="done" onClose={onClose}>
        <Arrivals message={t('alerts.arrivedBody')} arrivals={arrivals} />
        <Button label={t('alerts.seeArrived')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} holdsInput={holdsInput} onClose={onClose}>
      <ListedAlerts alerts={alerts} />
      {arrivals.length > 0 && <Arrivals message={t('alerts.arrived')} arrivals={arrivals} />}
      {children}
    </Sheet>
  );
}

function Arrivals({ message, arrivals }: { message: string; arrivals: Alert[] }): ReactElement {
  const reader = useReader();
  return (
    <Notice tone="error" message={message}>
      {arrivals.map((alert) => (
        <Text key={alert.id} variant="strong">
          {describeAlert(alert, reader)}
        </Text>
      ))}
    </Notice>
  );
}
