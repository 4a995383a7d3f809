import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { staffUpdatesQuery } from '#services/api/updates.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { StaffUpdateCard } from './StaffUpdateCard';

export function UnansweredReplies({ enrolmentId }: { enrolmentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: updates = [] } = usePagedData(staffUpdatesQuery(enrolmentId));
  const waiting = updates.filter(({ replies }) => replies.some((reply) => reply.needsAnswer));

  if (waiting.length === 0) return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('updates.unanswered')}</GroupLabel>
      {waiting.map((update) => (
        <StaffUpdateCard key={update.id} enrolmentId={enrolmentId} update={update} />
      ))}
    </Stack>
  );
}
