import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useSession } from '#store/hooks.ts';

/** Shown on Sign in to someone who has just asked for deletion. */
export function DeletionRequestedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const purgeAt = useSession((session) => session.purgeAt);
  if (purgeAt === null) return null;
  return <Notice tone="info" message={t('deletion.farewell', { date: format.dateOf(purgeAt) })} />;
}
