import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { resumePlan, resumePreviewQuery } from '#services/api/planChanges.ts';
import type { ActionSheetProps } from '../actionSheetProps';
import { ChangePreview } from './ChangePreview';

export function ResumeSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const resume = useConfirmedChange({
    send: (api) => resumePlan(api, patient.enrolmentId),
    doneMessage: t('planChange.resumed'),
    onDone: onClose,
  });

  return (
    <Sheet title={t('planChange.resume')} onClose={onClose}>
      <Text ink="secondary">{t('planChange.resumeHelp')}</Text>
      <ChangePreview query={resumePreviewQuery(patient.enrolmentId)}>
        <Notice tone="info" message={t('planChange.atOnce')} />
        <ActionButton label={t('planChange.confirmResume')} action={resume} />
      </ChangePreview>
    </Sheet>
  );
}
