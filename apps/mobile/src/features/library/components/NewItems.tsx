import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { LeadingIcon } from '#components/ui/Icon.tsx';
import { Inline, Stack } from '#components/ui/layout.ts';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { ItemRow } from './ItemRow';
import { NextToRead } from './NextToRead';

interface Props {
  items: LibraryItem[];
  onOpen: (item: LibraryItem) => void;
}

/** The first unread item leads. Once opened it shrinks to a row where it stood, and the next one leads. */
export function NewItems({ items, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const next = items.find(({ isRead }) => !isRead);
  const position = next ? items.indexOf(next) : items.length;

  function group(label: string, rows: LibraryItem[]): ReactElement | null {
    if (rows.length === 0) return null;
    return (
      <RowGroup label={label}>
        {rows.map((item) => (
          <ItemRow key={item.id} item={item} onOpen={onOpen} />
        ))}
      </RowGroup>
    );
  }

  return (
    <Stack $gap="lg">
      {group(t('library.justOpened'), items.slice(0, position))}
      {next ? (
        <Stack $gap="xs">
          <GroupLabel>{t('library.upNext')}</GroupLabel>
          <NextToRead item={next} onOpen={onOpen} />
        </Stack>
      ) : (
        <Inline $gap="xs">
          <LeadingIcon name="checkmark-circle-outline" ink="accent" />
          <Text ink="secondary">{t('library.nothingNew')}</Text>
        </Inline>
      )}
      {group(t('library.alsoNew'), items.slice(position + 1))}
    </Stack>
  );
}
