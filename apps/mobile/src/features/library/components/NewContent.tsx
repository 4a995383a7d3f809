import { unreadNewestFirst } from '@mendalong/shared/rules/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useSpace } from '#store/hooks.ts';
import { useLibrary } from '../useLibrary';
import { useOpenItem } from '../useOpenItem';
import { ItemRow } from './ItemRow';

const SHOWN_ON_TODAY = 3;

export function NewContent(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useSpace();
  const open = useOpenItem();
  const unread = unreadNewestFirst(useLibrary().data ?? []);

  if (unread.length === 0 || status !== 'active') return null;
  return (
    <Stack $gap="xs">
      <RowGroup label={t('library.newForYou')}>
        {unread.slice(0, SHOWN_ON_TODAY).map((item) => (
          <ItemRow key={item.id} item={item} onOpen={open} />
        ))}
      </RowGroup>
      {unread.length > SHOWN_ON_TODAY && (
        <Button
          small
          variant="plain"
          label={t('library.moreNew', { count: unread.length - SHOWN_ON_TODAY })}
          onPress={() => navigation.navigate('MemberTabs', { screen: 'Library' })}
        />
      )}
    </Stack>
  );
}
