import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { pausePlan } from '#services/api/planChanges.ts';
import type { ActionSheetProps } from '../actionSheetProps';

interface Props extends ActionSheetProps {
  /** Given when the app offers the pause, and staff did not ask for it. */
  question?: string;
}

export function PauseSheet({ patient, question, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const pause = useConfirmedChange({
    send: (api) => pausePlan(api, patient.enrolmentId),
    doneMessage: t('planChange.paused'),
    onDone: onClose,
  });

  return (
    <Sheet title={t('planChange.pause')} onClose={onClose}>
      {question !== undefined && <Text variant="strong">{question}</Text>}
      <Text ink="secondary">{t('planChange.pauseHelp')}</Text>
      <Notice tone="info" message={t('planChange.atOnce')} />
      <ActionButton label={t('planChange.confirmPause')} action={pause} />
      {question !== undefined && (
        <Button variant="tinted" label={t('discharge.readmission.noPause')} onPress={onClose} />
      )}
    </Sheet>
  );
}
