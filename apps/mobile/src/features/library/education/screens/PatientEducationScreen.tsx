import { countUnderstood } from '@mendalong/shared/rules/library';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { ProgressBar } from '#components/ui/ProgressBar.tsx';
import { Text } from '#components/ui/Text.tsx';
import { educationQuery } from '#services/api/library.ts';
import { useServerData } from '#store/useServerData.ts';
import { EducationCard } from '../components/EducationCard';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientEducationScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { enrolmentId } = route.params;
  const education = useServerData(educationQuery(enrolmentId));

  const { understood, total } = countUnderstood(education.data ?? []);
  const summary = t('education.understoodOf', { understood, total });
  const header = total > 0 && (
    <Card $gap="xs">
      <Text variant="subheading">{t('education.heading')}</Text>
      <Text ink="secondary">{summary}</Text>
      <ProgressBar label={summary} fraction={understood / total} />
    </Card>
  );

  return (
    <ListScreen
      source={education}
      header={header}
      keyOf={(item) => item.id}
      renderItem={(item) => <EducationCard enrolmentId={enrolmentId} item={item} />}
      empty={
        <EmptyState
          icon="book-outline"
          title={t('education.emptyTitle')}
          body={t('education.emptyBody')}
        />
      }
    />
  );
}
