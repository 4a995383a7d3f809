import type { ReactElement } from 'react';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import type { IconName } from '#components/ui/Icon.tsx';
import { Spinner } from '#components/ui/Pending.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';

interface Props {
  icon: IconName;
  title: string;
  /** What the user should be doing meanwhile. */
  body: string;
}

export function BluetoothProgress(props: Props): ReactElement {
  useAnnouncement(`${props.title}. ${props.body}`);
  return (
    <EmptyState {...props}>
      <Spinner />
    </EmptyState>
  );
}
