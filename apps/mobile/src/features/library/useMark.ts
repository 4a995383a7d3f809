import type { ContentMarkRecord, LibraryItem } from '@mendalong/shared/contracts/library';
import { useTranslation } from 'react-i18next';
import { useSpace, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

type Mark = (mark: ContentMarkRecord['mark'], words?: string) => Promise<void>;

export function useMark({ id, edition, shownAs, title }: LibraryItem): Mark {
  const { t } = useTranslation();
  const { outbox } = useStores();
  const { enrolmentId } = useSpace();
  return async (mark, words = '') => {
    await outbox.getState().add({
      title: t(`library.saved.${mark}`, { title }),
      draft: {
        kind: 'content_mark',
        enrolmentId,
        contentItemId: id,
        edition,
        shownAs,
        mark,
        words,
      },
    });
  };
}

export function useMarkOpened(item: LibraryItem): () => void {
  const mark = useMark(item);
  return useAction(async () => {
    if (!item.isRead) await mark('opened');
  }).run;
}
