import { hasStaffWords } from '@mendalong/shared/rules/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { useNextUnreadUpdate, useRecentUpdates, useUrgentUpdates } from '../readState';
import { MemberUpdateCard } from './MemberUpdateCard';

export function NewestUpdate(): ReactElement | null {
  const { t } = useTranslation();
  const newest = useRecentUpdates().find(hasStaffWords);
  const shownAbove = [...useUrgentUpdates(), useNextUnreadUpdate()];

  if (!newest || shownAbove.some((update) => update?.id === newest.id)) return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('updates.newest')}</GroupLabel>
      <MemberUpdateCard update={newest} />
    </Stack>
  );
}
