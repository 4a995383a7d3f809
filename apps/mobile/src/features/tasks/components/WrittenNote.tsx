import type { TaskNote } from '@mendalong/shared/contracts/taskNotes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile } from '#store/hooks.ts';

export function WrittenNote({ note }: { note: TaskNote }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useProfile();
  const kind = note.state === 'skipped' ? 'reason' : 'note';
  const name = note.author?.name ?? t('updates.formerMember');
  const whose = note.author?.id === user.id ? 'own' : 'others';

  return (
    <View accessible>
      <Text variant="small" ink="secondary">
        {t(`task.written.${whose}.${kind}`, { name })} · {format.dateTime(note.writtenAt)}
      </Text>
      <Text>{note.words}</Text>
    </View>
  );
}
