import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Shown when the item that a screen is about was removed between the tap and the screen opening. */
export function GoneScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="time-outline"
        tone="neutral"
        title={t('common.goneTitle')}
        body={t('common.goneBody')}
      />
    </Screen>
  );
}
