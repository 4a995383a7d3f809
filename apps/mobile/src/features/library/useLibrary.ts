import type { ContentMarkRecord, LibraryItem } from '@mendalong/shared/contracts/library';
import { withMarks } from '@mendalong/shared/rules/library';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { libraryQuery } from '../../services/api/library';
import { useSpace, useStores } from '../../store/hooks';
import { useAction } from '../../store/useAction';
import { useOwnRecords } from '../../store/useOwnRecords';
import { useKeptData, type ServerData } from '../../store/useServerData';

/** The phone's offline copy of the library, with this phone's own marks laid over it. */
export function useLibrary(): ServerData<LibraryItem[]> {
  const kept = useKeptData(libraryQuery(useSpace().enrolmentId));
  const marks = useOwnRecords('content_mark', kept.askedAt);
  const data = useMemo(() => kept.data?.map((item) => withMarks(item, marks)), [kept.data, marks]);
  return { ...kept, data };
}

type Mark = (mark: ContentMarkRecord['mark'], words?: string) => Promise<void>;

export function useMark({ id, title }: LibraryItem): Mark {
  const { t } = useTranslation();
  const { outbox } = useStores();
  const { enrolmentId } = useSpace();
  return async (mark, words = '') => {
    await outbox.getState().add({
      title: t(`library.saved.${mark}`, { title }),
      draft: { kind: 'content_mark', enrolmentId, contentItemId: id, mark, words },
    });
  };
}

export function useMarkOpened(item: LibraryItem): () => void {
  const mark = useMark(item);
  return useAction(async () => {
    if (!item.isRead) await mark('opened');
  }).run;
}
