import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { latestStageFirst, searchLibrary, videosIn } from '@mendalong/shared/rules/library';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Spread } from '#components/ui/layout.ts';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { SearchField } from '#components/ui/SearchField.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useConnection } from '#store/hooks.ts';
import { useRefreshInView } from '#store/useServerData.ts';
import { DownloadsButton } from '../components/DownloadsButton';
import { ItemRow } from '../components/ItemRow';
import { NewItems } from '../components/NewItems';
import { useLibrary } from '../useLibrary';
import { useNewItems } from '../useNewItems';
import { useOpenItem } from '../useOpenItem';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, failure, refresh } = useLibrary();
  const items = data ?? [];
  const isOffline = useConnection((connection) => connection.isOffline);
  const [search, setSearch] = useState('');
  const { newItems, keepInPlace } = useNewItems(items);
  const open = useOpenItem();
  useRefreshInView(refresh);

  function openNew(item: LibraryItem): void {
    keepInPlace(item);
    open(item);
  }

  const isSearching = search.trim() !== '';
  const inStages = isSearching
    ? searchLibrary(items, search)
    : items.filter((item) => !newItems.includes(item));

  const header = (
    <>
      <Spread>
        <Text variant="title">{t('library.title')}</Text>
        <DownloadsButton videos={videosIn(items)} />
      </Spread>
      <SearchField label={t('library.search')} value={search} onChange={setSearch} />
      {items.length > 0 && !isSearching && <NewItems items={newItems} onOpen={openNew} />}
    </>
  );
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title={t('library.noMatchTitle')}
      body={t('library.noMatchBody')}
    >
      <Button variant="tinted" label={t('library.clearSearch')} onPress={() => setSearch('')} />
    </EmptyState>
  );
  const nothingYet =
    items.length > 0 ? undefined : (
      <EmptyState
        icon="book-outline"
        title={t('library.emptyTitle')}
        body={t('library.emptyBody')}
      />
    );

  return (
    <ListScreen
      source={{
        data: data && latestStageFirst(inStages),
        // Reading with no signal is ordinary here, and the banner already says that there is none.
        failure: data && isOffline ? undefined : failure,
        refresh,
      }}
      header={header}
      empty={isSearching ? noMatch : nothingYet}
      keyOf={(item) => item.id}
      groupOf={(item) => item.stage.name}
      layout="grouped"
      renderItem={(item) => <ItemRow item={item} onOpen={open} />}
    />
  );
}
