import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { ReactElement } from 'react';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useOpenItem } from '../useOpenItem';
import { ItemRow } from './ItemRow';

/** An item in a card of its own, as on a task's screen. */
export function LibraryRow({ item }: { item: LibraryItem }): ReactElement {
  const open = useOpenItem();
  return (
    <RowGroup>
      <ItemRow item={item} onOpen={open} />
    </RowGroup>
  );
}
