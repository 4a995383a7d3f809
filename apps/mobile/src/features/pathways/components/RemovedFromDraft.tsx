import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';

/** For a screen whose item another administrator has taken out of the draft. */
export function RemovedFromDraft(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trash-outline"
      tone="neutral"
      title={t('pathways.goneTitle')}
      body={t('pathways.goneBody')}
    />
  );
}
