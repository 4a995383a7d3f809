import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { discardDraft, setRetired } from '#services/api/drafts.ts';
import { useAction } from '#store/useAction.ts';
import { useDraftWriter } from '../useDraftWriter';

export function PathwayActions({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { leave } = useLeaving();
  const showToast = useToast();
  const writer = useDraftWriter(draft);
  const [asking, setAsking] = useState<'retire' | 'discard' | 'delete' | null>(null);
  const ending = draft.isPublished ? 'discard' : 'delete';

  const discard = useAction(async () => {
    await writer.send(async (api, seen) => {
      await discardDraft(api, seen);
      setAsking(null);
      // Leave first, or the screen would fetch the deleted draft and show an error.
      if (ending === 'delete') leave();
    });
    showToast(t(`pathways.${ending}.done`));
  });
  const retire = useAction(async () => {
    await writer.send((api) => setRetired(api, draft, true));
    setAsking(null);
    showToast(t('pathways.retire.done'));
  });
  const restore = useAction(async () => {
    await writer.send((api) => setRetired(api, draft, false));
    showToast(t('pathways.restored'));
  });

  return (
    <>
      <RowGroup label={t('pathways.manage')}>
        <Row
          icon="create-outline"
          tone="neutral"
          title={t('pathways.rename')}
          onPress={() => navigation.navigate('PathwayNameForm', { draft })}
        />
        <Row
          icon="copy-outline"
          tone="neutral"
          title={t('pathways.duplicate')}
          onPress={() => navigation.navigate('NewPathway', { copyOf: draft })}
        />
        {draft.isPublished && !draft.isRetired && (
          <Row
            icon="archive-outline"
            tone="neutral"
            title={t('pathways.retire.title')}
            onPress={() => setAsking('retire')}
          />
        )}
        {draft.isRetired && (
          <Row icon="refresh" tone="neutral" title={t('pathways.restore')} onPress={restore.run} />
        )}
        {draft.hasChanges && (
          <Row
            icon="trash-outline"
            tone="error"
            title={t(`pathways.${ending}.title`)}
            onPress={() => setAsking(ending)}
          />
        )}
      </RowGroup>
      <FailureNotice failure={restore.failure} />
      {asking && (
        <ConfirmSheet
          title={t(`pathways.${asking}.title`)}
          body={t(`pathways.${asking}.body`)}
          confirmLabel={t(`pathways.${asking}.confirm`)}
          action={asking === 'retire' ? retire : discard}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
