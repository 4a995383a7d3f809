import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Stack } from '#components/ui/layout.ts';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { TextField } from '#components/ui/TextField.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { EmergencyButton } from '#features/help/components/EmergencyButton.tsx';
import { useIsMonitored } from '#features/help/useIsMonitored.ts';
import { useMonitoringHours } from '#hooks/useMonitoringHours.ts';
import { useProfile, useSpace } from '#store/hooks.ts';
import { hasContent } from '#store/unfinishedMessages.ts';
import { AttachedPhotos } from '../components/AttachedPhotos';
import { PhotoButtons } from '../components/PhotoButtons';
import { useComposer } from '../useComposer';

export function WriteMessageScreen(): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const { role, patientName } = useSpace();
  const hours = useMonitoringHours();
  const isMonitored = useIsMonitored();
  const { leave } = useLeaving();
  const composer = useComposer(null, (updateId) =>
    leave(StackActions.replace('UpdateThread', { updateId }))
  );

  return (
    <Screen
      footer={
        isMonitored && <ActionButton icon="send" label={t('updates.send')} action={composer.send} />
      }
    >
      <Notice
        tone="warning"
        message={isMonitored ? t('writing.notForEmergencies', { hours }) : t('writing.closed')}
      >
        <EmergencyButton small variant="plain" phone={provider.emergencyPhone} />
      </Notice>
      <TextField
        label={t('writing.yourMessage')}
        hint={role === 'carer' ? t('updates.patientSeesReplies', { name: patientName }) : undefined}
        value={composer.message.body}
        error={composer.bodyError}
        onChange={composer.setBody}
        multiline
      />
      <Stack>
        <AttachedPhotos composer={composer} />
        {isMonitored && <PhotoButtons composer={composer} />}
      </Stack>
      <LeaveGuard when={hasContent(composer.message)} onLeave={composer.discard} />
    </Screen>
  );
}
