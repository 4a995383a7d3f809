import { replacedIds } from '@mendalong/shared/rules/replacedEntries';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import type { PagedData } from '#store/usePagedData.ts';
import type { ShownEntry } from '../ownChanges';
import { EntryRow } from './EntryRow';

interface Props {
  source: PagedData<ShownEntry>;
  canEdit: boolean;
  header?: ReactNode;
}

const keyOf = ({ id }: ShownEntry): string => id;

export function EntryList({ source, canEdit, header }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replaced = replacedIds(source.data ?? []);
  const edit = ({ type, id }: ShownEntry): void =>
    navigation.navigate('EditEntry', { type, entryId: id });

  return (
    <ListScreen
      source={source}
      header={header}
      keyOf={keyOf}
      renderItem={(entry) => (
        <EntryRow
          entry={entry}
          isReplaced={replaced.has(entry.id)}
          onPress={canEdit ? () => edit(entry) : undefined}
        />
      )}
      empty={
        <EmptyState
          icon="create-outline"
          title={t('entry.emptyTitle')}
          body={t('entry.emptyBody')}
        />
      }
    />
  );
}
