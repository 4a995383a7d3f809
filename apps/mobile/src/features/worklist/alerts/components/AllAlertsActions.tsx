import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { AcknowledgeSheet } from './AcknowledgeSheet';
import { ResolveSheet } from './ResolveSheet';

interface Props {
  enrolmentId: string;
  unresolved: Alert[];
}

export function AllAlertsActions({ enrolmentId, unresolved }: Props): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const open = unresolved.filter(({ state }) => state === 'open');

  function acknowledge(): void {
    openSheet((close) => (
      <AcknowledgeSheet enrolmentId={enrolmentId} asOpened={open} onClose={close} />
    ));
  }

  function resolve(): void {
    openSheet((close) => (
      <ResolveSheet enrolmentId={enrolmentId} asOpened={unresolved} onClose={close} />
    ));
  }

  return (
    <ButtonRow>
      {open.length > 1 && (
        <Button small variant="tinted" label={t('alerts.acknowledgeAll')} onPress={acknowledge} />
      )}
      <Button small variant="tinted" label={t('alerts.resolveAll')} onPress={resolve} />
    </ButtonRow>
  );
}
