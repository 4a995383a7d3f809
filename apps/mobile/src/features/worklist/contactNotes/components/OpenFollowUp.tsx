import type { FollowUp } from '@mendalong/shared/contracts/contactNotes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Button } from '#components/ui/Button.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { Spread } from '#components/ui/layout.ts';
import { useToast } from '#components/ui/Toast.tsx';
import { markFollowedUp } from '#services/api/contactNotes.ts';
import { useCache, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useContactWords } from '../useContactWords';
import { useIsDue } from '../useIsDue';

interface Props {
  enrolmentId: string;
  noteId: string;
  followUp: FollowUp;
}

export function OpenFollowUp({ enrolmentId, noteId, followUp }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const showToast = useToast();
  const markStale = useCache((cache) => cache.markStale);
  const isDue = useIsDue()(followUp);
  const when = useContactWords().when(followUp);

  const markDone = useAction(async () => {
    await markFollowedUp(api, enrolmentId, noteId).finally(markStale);
    showToast(t('contactNotes.markedDone'));
  });

  return (
    <>
      <FailureNotice failure={markDone.failure} />
      <Spread $gap="xs">
        <Badge
          tone={isDue ? 'warning' : 'info'}
          icon="alarm-outline"
          label={t(isDue ? 'contactNotes.due' : 'contactNotes.planned', { when })}
        />
        <Button
          small
          variant="tinted"
          label={t('contactNotes.done')}
          spokenLabel={t('contactNotes.markDone', { when })}
          isBusy={markDone.isBusy}
          onPress={markDone.run}
        />
      </Spread>
    </>
  );
}
