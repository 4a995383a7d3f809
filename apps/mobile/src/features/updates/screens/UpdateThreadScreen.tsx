import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GoneScreen } from '#components/ui/GoneScreen.tsx';
import { memberUpdatesQuery } from '#services/api/updates.ts';
import { useSpace, useUnsentEntry } from '#store/hooks.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { MemberThread } from '../components/MemberThread';
import { PendingThread } from '../components/PendingThread';
import { useWithOwnThreads } from '../ownWriting';

type Props = StaticScreenProps<{ updateId: string }>;

export function UpdateThreadScreen({ route }: Props): ReactElement {
  const { updateId } = route.params;
  const feed = usePagedData(memberUpdatesQuery(useSpace().enrolmentId));
  const update = useWithOwnThreads(feed.data)?.find(({ id }) => id === updateId);
  const wasRefused = useUnsentEntry(updateId)?.answer?.status === 'refused';

  if (update) return <MemberThread key={update.id} update={update} onRefresh={feed.refresh} />;
  // A refused message that has been discarded will never be in the feed.
  return wasRefused ? <GoneScreen /> : <PendingThread feed={feed} />;
}
