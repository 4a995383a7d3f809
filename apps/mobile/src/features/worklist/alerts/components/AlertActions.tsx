import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { acknowledgeAlerts } from '#services/api/alerts.ts';
import { useCache, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { ResolveSheet } from './ResolveSheet';

interface Props {
  enrolmentId: string;
  alert: Alert;
}

export function AlertActions({ enrolmentId, alert }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const markStale = useCache((cache) => cache.markStale);
  const openSheet = useOpenSheet();
  const acknowledge = useAction(() =>
    acknowledgeAlerts(api, enrolmentId, [alert]).finally(markStale)
  );

  function resolve(): void {
    openSheet((close) => (
      <ResolveSheet enrolmentId={enrolmentId} asOpened={[alert]} onClose={close} />
    ));
  }

  return (
    <ButtonRow>
      {alert.state === 'open' && (
        <ActionButton small label={t('alerts.acknowledge')} action={acknowledge} />
      )}
      <Button small variant="tinted" label={t('alerts.resolve')} onPress={resolve} />
    </ButtonRow>
  );
}
