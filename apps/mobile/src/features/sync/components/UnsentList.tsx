import type { ReactElement, ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { useOutbox } from '#store/hooks.ts';
import { isOnItsWay, isRefused, isUnsent } from '#store/outboxEntry.ts';
import { UnreadableEntryCard } from './UnreadableEntryCard';
import { UnsentEntryCard } from './UnsentEntryCard';

interface Props {
  onRefresh: () => Promise<void>;
  /** A heading above the first entry. */
  label?: string;
  header?: ReactNode;
  footer: ReactNode;
  empty?: ReactElement;
}

/** Lists unreadable and refused entries first, because the user has to act on them. */
export function UnsentList({ onRefresh, label, ...frame }: Props): ReactElement {
  const unreadable = useOutbox((outbox) => outbox.unreadable);
  const unsent = useOutbox(useShallow(({ entries }) => entries.filter(isUnsent)));
  const data = [...unreadable, ...unsent.filter(isRefused), ...unsent.filter(isOnItsWay)];

  return (
    <ListScreen
      {...frame}
      source={{ data, failure: undefined, refresh: onRefresh }}
      keyOf={(entry) => ('name' in entry ? entry.name : entry.record.clientId)}
      groupOf={label ? () => label : undefined}
      renderItem={(entry) =>
        'name' in entry ? <UnreadableEntryCard entry={entry} /> : <UnsentEntryCard entry={entry} />
      }
    />
  );
}
