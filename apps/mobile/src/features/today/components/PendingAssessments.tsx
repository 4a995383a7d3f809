import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import { askedQuestions } from '@mendalong/shared/rules/conditions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { unansweredAssessments, type DayProps } from '#store/day/dayProgress.ts';
import { useCanMakeEntries } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';
import { useResumable } from '#store/useStartedAssessments.ts';
import { TimePointLine } from '../assessments/components/TimePointLine';

export function PendingAssessments({ day, askedAt }: DayProps): ReactElement {
  const navigation = useNavigation();
  const canAnswer = useCanMakeEntries();
  const assessments = unansweredAssessments(day, useOwnRecords('response', askedAt));
  const startedIds = useResumable(assessments).map(({ assessment }) => assessment.assessmentId);
  const open = ({ assessmentId }: PendingAssessment): void =>
    navigation.navigate('Assessment', { assessmentId });

  return (
    <PendingAssessmentsView
      assessments={assessments}
      startedIds={canAnswer ? startedIds : []}
      onOpen={canAnswer ? open : undefined}
    />
  );
}

interface ViewProps {
  assessments: PendingAssessment[];
  startedIds?: string[];
  onOpen?: (assessment: PendingAssessment) => void;
}

export function PendingAssessmentsView({
  assessments,
  startedIds = [],
  onOpen,
}: ViewProps): ReactElement | null {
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
            caption={t('today.questions', {
              count: askedQuestions(assessment.questions, {}).length,
            })}
            onPress={onOpen && (() => onOpen(assessment))}
          >
            {assessment.timePoint && <TimePointLine timePoint={assessment.timePoint} />}
            {startedIds.includes(assessment.assessmentId) && (
              <Wrap>
                <Badge tone="accent" icon="play" label={t('assessment.continue')} />
              </Wrap>
            )}
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
