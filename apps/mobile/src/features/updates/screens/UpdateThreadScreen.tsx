import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { memberUpdatesQuery } from '#services/api/updates.ts';
import { useSpace } from '#store/hooks.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { MemberThread } from '../components/MemberThread';
import { PendingThread } from '../components/PendingThread';

type Props = StaticScreenProps<{ updateId: string }>;

export function UpdateThreadScreen({ route }: Props): ReactElement {
  const feed = usePagedData(memberUpdatesQuery(useSpace().enrolmentId));
  const update = feed.data?.find(({ id }) => id === route.params.updateId);

  if (!update) return <PendingThread feed={feed} />;
  return <MemberThread key={update.id} update={update} onRefresh={feed.refresh} />;
}
