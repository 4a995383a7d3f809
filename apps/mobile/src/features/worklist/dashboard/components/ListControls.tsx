import { dashboardScopeSchema, type DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '#components/ui/Chips.tsx';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { SearchField } from '#components/ui/SearchField.tsx';
import { BroadcastButton } from '#features/updates/components/BroadcastButton.tsx';
import { showsTiles, type FilterControls } from '../useDashboardFilter';
import { CountTiles } from './CountTiles';
import { DashboardFilters } from './DashboardFilters';

const NO_DROPDOWNS: DashboardFilter = {
  pathwayId: undefined,
  stageId: undefined,
  alert: undefined,
  plan: undefined,
  questionnaire: undefined,
  assessmentId: undefined,
  timePointId: undefined,
};

export function ListControls({ controls }: { controls: FilterControls }): ReactElement {
  const { filter, typed, setTyped, change } = controls;
  const { t } = useTranslation();
  const [showsDropdowns, setShowsDropdowns] = useState(false);

  // Closing clears the filters, because a hidden filter would hide patients from the nurse.
  const closeDropdowns = (): void => {
    change(NO_DROPDOWNS);
    setShowsDropdowns(false);
  };

  return (
    <Stack $gap="xs">
      <Inline $gap="xxs">
        <Fill>
          <SearchField label={t('dashboard.search')} value={typed} onChange={setTyped} />
        </Fill>
        {showsDropdowns ? (
          <IconButton icon="close" label={t('dashboard.closeFilters')} onPress={closeDropdowns} />
        ) : (
          <IconButton
            icon="options-outline"
            label={t('dashboard.filters')}
            onPress={() => setShowsDropdowns(true)}
          />
        )}
        <BroadcastButton filter={filter} />
      </Inline>
      {showsDropdowns && <DashboardFilters filter={filter} onChange={change} />}
      <Chips
        label={t('dashboard.scope')}
        options={dashboardScopeSchema.options.map((value) => ({
          value,
          label: t(`dashboard.scopes.${value}`),
        }))}
        value={filter.scope}
        onChange={(scope) => change({ scope })}
      />
      {showsTiles(filter) && <CountTiles filter={filter} onChange={(tile) => change({ tile })} />}
    </Stack>
  );
}
