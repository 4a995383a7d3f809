import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { GroupLabel } from '../../../components/ui/GroupLabel';
import { Stack } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import { patientTasksQuery } from '../../../services/api/enrolments';
import { usePagedData } from '../../../store/usePagedData';

const NOTES_SHOWN = 3;

/** A note raises no alert, so without this it would be read only by someone who opened Tasks. */
export function TaskNotes({ enrolmentId }: { enrolmentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: tasks = [] } = usePagedData(patientTasksQuery(enrolmentId));
  const noted = tasks.filter(({ note }) => note !== '').slice(0, NOTES_SHOWN);

  if (noted.length === 0) return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('task.latestNotes')}</GroupLabel>
      <Card>
        {noted.map(({ templateId, dueDate, title, state, note }) => (
          <View key={`${dueDate} ${templateId}`} accessible>
            <Text variant="small" ink="secondary">
              {format.dayAndMonth(dueDate)} · {title} · {t(`task.state.${state}`)}
            </Text>
            <Text>{note}</Text>
          </View>
        ))}
      </Card>
    </Stack>
  );
}
