import type { ReactElement } from 'react';
import { useNextUnreadUpdate } from '../readState';
import { MemberUpdateCard } from './MemberUpdateCard';

/** It stands above the day's tasks, because it may change what the patient should do. */
export function UnreadUpdate(): ReactElement | null {
  const unread = useNextUnreadUpdate();
  return unread ? <MemberUpdateCard update={unread} /> : null;
}
