import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { publishDraft } from '#services/api/drafts.ts';
import { useAction } from '#store/useAction.ts';
import { useDraftWriter } from '../useDraftWriter';

interface Props {
  draft: Draft;
  smallCorrectionIds: string[];
  onPublished: () => void;
}

export function PublishControls({ draft, smallCorrectionIds, onPublished }: Props): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const writer = useDraftWriter(draft);
  const [isReviewed, setReviewed] = useState(false);

  const publish = useAction(async () => {
    await writer.send((api, seen) => publishDraft(api, seen, { isReviewed, smallCorrectionIds }));
    showToast(t('publishing.done', { name: draft.name }));
    onPublished();
  });

  return (
    <>
      {draft.isSample && (
        <Choice
          role="checkbox"
          label={t('publishing.reviewed')}
          isChosen={isReviewed}
          onPress={() => setReviewed(!isReviewed)}
        />
      )}
      <ActionButton
        label={t('publishing.publish')}
        action={publish}
        disabled={draft.problems.length > 0}
      />
    </>
  );
}
