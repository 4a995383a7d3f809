import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For a screen whose subject went in the moment between the tap and its opening. */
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
