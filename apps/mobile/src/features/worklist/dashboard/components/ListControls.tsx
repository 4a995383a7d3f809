import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Inline, Spread, Stack } from '#components/ui/layout.ts';
import { SearchField } from '#components/ui/SearchField.tsx';
import { showsTiles, type FilterControls } from '../useDashboardFilter';
import { ActiveFilters } from './ActiveFilters';
import { CountTiles } from './CountTiles';
import { DashboardFilters } from './DashboardFilters';
import { ScopeSwitch } from './ScopeSwitch';

export function ListControls({ controls }: { controls: FilterControls }): ReactElement {
  const { filter, typed, setTyped, change } = controls;
  const { t } = useTranslation();
  const [showsSearch, setShowsSearch] = useState(false);
  const [showsDropdowns, setShowsDropdowns] = useState(false);

  const toggleSearch = (): void => {
    setTyped('');
    setShowsSearch(!showsSearch);
  };

  return (
    <Stack $gap="xs">
      <Spread style={{ gap: 0 }}>
        <ScopeSwitch scope={filter.scope} onChange={(scope) => change({ scope })} />
        <Inline style={{ gap: 0 }}>
          <IconButton
            icon={showsSearch ? 'close' : 'search-outline'}
            label={t(showsSearch ? 'dashboard.closeSearch' : 'common.search')}
            onPress={toggleSearch}
          />
          <IconButton
            icon={showsDropdowns ? 'chevron-up' : 'options-outline'}
            label={t(showsDropdowns ? 'dashboard.closeFilters' : 'dashboard.filters')}
            onPress={() => setShowsDropdowns(!showsDropdowns)}
          />
        </Inline>
      </Spread>
      {showsSearch && (
        <SearchField autoFocus label={t('dashboard.search')} value={typed} onChange={setTyped} />
      )}
      {showsDropdowns && <DashboardFilters filter={filter} onChange={change} />}
      {showsTiles(filter) && <CountTiles filter={filter} onChange={(tile) => change({ tile })} />}
      <ActiveFilters controls={controls} />
    </Stack>
  );
}
