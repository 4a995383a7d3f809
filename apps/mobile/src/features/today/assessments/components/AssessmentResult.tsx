import type { Answers } from '@mendalong/shared/contracts/questions';
import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import { highestScore } from '@mendalong/shared/rules/possibleScores';
import { scoreOf } from '@mendalong/shared/rules/scoring';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Inline, Spread } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Advice } from '#features/help/components/Advice.tsx';
import { useAdviceOn } from '#features/help/useAdviceOn.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useUnsentEntry } from '#store/hooks.ts';

interface Props {
  assessment: PendingAssessment;
  answers: Answers;
  clientId: string;
}

export function AssessmentResult({ assessment, answers, clientId }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const advice = useAdviceOn([clientId]);
  const unsent = useUnsentEntry(clientId);
  const score = scoreOf(assessment, answers);
  const highest = highestScore(assessment);

  return (
    <Screen
      footer={
        <Button
          variant="tinted"
          label={t('assessment.backToToday')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <Advice advice={advice} />
      <Text variant="title">{t('assessment.thanks')}</Text>
      {score !== null && (
        <Card>
          <Spread accessible>
            <Text variant="strong">{t('assessment.score')}</Text>
            <Inline $gap="xs" style={{ alignItems: 'baseline', maxWidth: '100%' }}>
              <Text variant="display" ink="accent">
                {format.number(score)}
              </Text>
              {highest !== null && (
                <Text ink="secondary">
                  {t('assessment.outOf', { highest: format.number(highest) })}
                </Text>
              )}
            </Inline>
          </Spread>
        </Card>
      )}
      {!unsent && <Notice tone="success" message={t('assessment.sent')} />}
      {unsent?.answer === null && <Notice tone="info" message={t('assessment.saved')} />}
      {unsent?.answer?.status === 'refused' && (
        <Notice tone="error" message={unsent.answer.reason} />
      )}
    </Screen>
  );
}
