import { latestStageFirst, searchLibrary, videosIn } from '@mendalong/shared/rules/library';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { SearchField } from '#components/ui/SearchField.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useConnection } from '#store/hooks.ts';
import { useRefreshInView } from '#store/useServerData.ts';
import { DownloadAllCard } from '../components/DownloadAllCard';
import { LibraryRow } from '../components/LibraryRow';
import { useLibrary } from '../useLibrary';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: items, failure, refresh } = useLibrary();
  const isOffline = useConnection((connection) => connection.isOffline);
  const [search, setSearch] = useState('');
  useRefreshInView(refresh);

  const header = (
    <>
      <Text variant="title">{t('library.title')}</Text>
      <SearchField label={t('library.search')} value={search} onChange={setSearch} />
      {items && search === '' && <DownloadAllCard videos={videosIn(items)} />}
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
  const nothingYet = (
    <EmptyState icon="book-outline" title={t('library.emptyTitle')} body={t('library.emptyBody')} />
  );

  return (
    <ListScreen
      source={{
        data: items && latestStageFirst(searchLibrary(items, search)),
        // Reading with no signal is ordinary here, and the banner already says that there is none.
        failure: items && isOffline ? undefined : failure,
        refresh,
      }}
      header={header}
      empty={search === '' ? nothingYet : noMatch}
      keyOf={(item) => item.id}
      groupOf={(item) => item.stage.name}
      renderItem={(item) => <LibraryRow item={item} />}
    />
  );
}
