import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { IconName } from '../../../components/ui/Icon';
import { Spinner } from '../../../components/ui/Pending';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';

interface Props {
  icon: IconName;
  title: string;
  /** What the user should be doing meanwhile. */
  body: string;
}

export function Waiting(props: Props): ReactElement {
  useAnnouncement(`${props.title}. ${props.body}`);
  return (
    <EmptyState {...props}>
      <Spinner />
    </EmptyState>
  );
}
