import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { unansweredAssessments, type DayProps } from '#store/day/dayProgress.ts';
import { useCanMakeEntries } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';

export function PendingAssessments({ day, askedAt }: DayProps): ReactElement {
  const navigation = useNavigation();
  const canAnswer = useCanMakeEntries();
  const assessments = unansweredAssessments(day, useOwnRecords('response', askedAt));
  const open = ({ assessmentId }: PendingAssessment): void =>
    navigation.navigate('Assessment', { assessmentId });

  return <PendingAssessmentsView assessments={assessments} onOpen={canAnswer ? open : undefined} />;
}

interface ViewProps {
  assessments: PendingAssessment[];
  onOpen?: (assessment: PendingAssessment) => void;
}

export function PendingAssessmentsView({ assessments, onOpen }: ViewProps): ReactElement | null {
  const { t } = useTranslation();
  if (assessments.length === 0) return null;
  return (
    <Stack>
      <Text variant="subheading">{t('today.assessments')}</Text>
      {assessments.map((assessment) => (
        <Card key={assessment.assessmentId}>
          <Row
            icon="clipboard-outline"
            tone="info"
            title={assessment.title}
            caption={t('today.questions', { count: assessment.questions.length })}
            onPress={onOpen && (() => onOpen(assessment))}
          />
        </Card>
      ))}
    </Stack>
  );
}
