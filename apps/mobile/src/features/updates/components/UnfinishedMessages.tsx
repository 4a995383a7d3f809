import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useIsMonitored } from '#features/help/useIsMonitored.ts';
import { DiscardButton } from '#features/sync/components/DiscardButton.tsx';
import { useSpace, useStores } from '#store/hooks.ts';
import { hasContent, type UnfinishedMessage } from '#store/unfinishedMessages.ts';

/** Leads back to a message that was being written when the app was closed. */
export function UnfinishedMessages(): ReactElement[] | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enrolmentId } = useSpace();
  const { all, discard } = useStore(useStores().unfinishedMessages);
  const isMonitored = useIsMonitored();
  // Otherwise it would also stand behind the screen on which the message is being written.
  const isInView = useIsFocused();

  function open({ updateId }: UnfinishedMessage): void {
    if (updateId === null) navigation.navigate('WriteMessage');
    else navigation.navigate('UpdateThread', { updateId });
  }

  if (!isMonitored || !isInView) return null;
  return all
    .filter((message) => message.enrolmentId === enrolmentId && hasContent(message))
    .map((message) => (
      <Card key={message.updateId ?? 'new'}>
        <Row
          icon="create-outline"
          tone="warning"
          title={t('writing.unfinished')}
          caption={t('writing.unfinishedBody')}
        />
        <ButtonRow>
          <Button small label={t('writing.finish')} onPress={() => open(message)} />
          <DiscardButton warning={t('outbox.discardBody')} onDiscard={() => discard([message])} />
        </ButtonRow>
      </Card>
    ));
}
