import type { Update } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { MemberUpdateCard } from './MemberUpdateCard';

export function UrgentUpdates({ updates }: { updates: Update[] }): ReactElement | null {
  const { t } = useTranslation();
  if (updates.length === 0) return null;
  return (
    <Notice tone="error" message={t('followUps.readNow', { count: updates.length })}>
      {updates.map((update) => (
        <MemberUpdateCard key={update.id} update={update} />
      ))}
    </Notice>
  );
}
