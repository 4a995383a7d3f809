import { unreadNewestFirst } from '@mendalong/shared/rules/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { useSpace } from '#store/hooks.ts';
import { useLibrary } from '../useLibrary';
import { LibraryRow } from './LibraryRow';

const SHOWN_ON_TODAY = 3;

export function NewContent(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useSpace();
  const unread = unreadNewestFirst(useLibrary().data ?? []);

  if (unread.length === 0 || status !== 'active') return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('library.newForYou')}</GroupLabel>
      {unread.slice(0, SHOWN_ON_TODAY).map((item) => (
        <LibraryRow key={item.id} item={item} />
      ))}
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
