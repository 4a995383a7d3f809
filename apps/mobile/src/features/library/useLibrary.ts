import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { withMarks } from '@mendalong/shared/rules/library';
import { useMemo } from 'react';
import { libraryQuery } from '#services/api/library.ts';
import { useSpace } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';
import { useKeptData, type ServerData } from '#store/useServerData.ts';

/** The phone's offline copy of the library, with this phone's own marks laid over it. */
export function useLibrary(): ServerData<LibraryItem[]> {
  const kept = useKeptData(libraryQuery(useSpace().enrolmentId));
  const marks = useOwnRecords('content_mark', kept.askedAt);
  const data = useMemo(() => kept.data?.map((item) => withMarks(item, marks)), [kept.data, marks]);
  return { ...kept, data };
}
