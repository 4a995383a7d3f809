import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { pausePlan } from '#services/api/planChanges.ts';
import type { ActionSheetProps } from '../actionSheetProps';

export function PauseSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const pause = useConfirmedChange({
    send: (api) => pausePlan(api, patient.enrolmentId),
    doneMessage: t('planChange.paused'),
    onDone: onClose,
  });

  return (
    <Sheet title={t('planChange.pause')} onClose={onClose}>
      <Text ink="secondary">{t('planChange.pauseHelp')}</Text>
      <Notice tone="info" message={t('planChange.atOnce')} />
      <ActionButton label={t('planChange.confirmPause')} action={pause} />
    </Sheet>
  );
}
