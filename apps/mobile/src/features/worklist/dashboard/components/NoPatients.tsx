import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { SetupNotice } from '#features/clinic/components/SetupNotice.tsx';
import { useProfile } from '#store/hooks.ts';
import type { FilterControls } from '../useDashboardFilter';

export function NoPatients({ controls }: { controls: FilterControls }): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { scope = 'all', ...narrowing } = controls.filter;
  const showAll = (
    <Button
      variant="tinted"
      label={t('dashboard.showAll')}
      onPress={() => controls.change({ scope: 'all' })}
    />
  );

  if (scope === 'mine' && narrowing.search !== undefined) {
    return (
      <EmptyState
        icon="search"
        title={t('dashboard.notMineTitle')}
        body={t('dashboard.notMineBody')}
      >
        {showAll}
      </EmptyState>
    );
  }
  if (Object.values(narrowing).some(Boolean)) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('dashboard.noMatchTitle')}
        body={t('dashboard.noMatchBody')}
      >
        <Button variant="tinted" label={t('dashboard.clearFilters')} onPress={controls.clear} />
      </EmptyState>
    );
  }
  return (
    <>
      {user.role === 'admin' && <SetupNotice />}
      <EmptyState
        icon="people-outline"
        title={t(`dashboard.empty.${scope}.title`)}
        body={t(`dashboard.empty.${scope}.body`)}
      >
        {scope === 'mine' && showAll}
      </EmptyState>
    </>
  );
}
