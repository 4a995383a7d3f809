import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { historyQuery } from '#services/api/measurements.ts';
import { progressQuery } from '#services/api/progress.ts';
import { pageAt } from '#services/api/query.ts';
import { useCanMakeEntries, useSpace } from '#store/hooks.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { useKeptData } from '#store/useServerData.ts';
import { EntryList } from '../components/EntryList';
import { useOwnChanges, withOwnChanges } from '../ownChanges';

type Props = StaticScreenProps<{ type: MeasurementType }>;

export function EntryHistoryScreen({ route }: Props): ReactElement {
  const { type } = route.params;
  const { enrolmentId } = useSpace();
  const query = historyQuery(enrolmentId, type);
  const history = usePagedData(query);
  const firstPage = useKeptData(pageAt(query, 0));
  const progress = useKeptData(progressQuery(enrolmentId));

  // If a refresh fails, a newer offline copy is used, since old pages lack recently sent entries.
  const usesOfflineCopy = history.failure !== undefined && firstPage.askedAt < progress.askedAt;
  const stored = usesOfflineCopy ? progress.data?.recent : history.data;
  const changes = useOwnChanges(Math.min(firstPage.askedAt, progress.askedAt));
  const data =
    stored &&
    withOwnChanges(stored, changes, progress.data?.deleted).filter((entry) => entry.type === type);

  return <EntryList source={{ ...history, data }} canEdit={useCanMakeEntries()} />;
}
