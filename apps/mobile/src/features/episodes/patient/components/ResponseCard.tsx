import type { Question } from '@mendalong/shared/contracts/questions';
import type { AssessmentResponse } from '@mendalong/shared/contracts/responses';
import { chosenLabels } from '@mendalong/shared/rules/choices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Spread } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

export function ResponseCard({ response }: { response: AssessmentResponse }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function answerTo(question: Question): string {
    const answer = response.answers[question.id];
    if (typeof answer !== 'number') {
      return chosenLabels(question, answer, format.language) ?? t('patient.notAnswered');
    }
    return question.type === 'number'
      ? `${format.number(answer)} ${question.unit}`
      : `${answer} / 10`;
  }

  return (
    <Card>
      <View>
        <Spread $gap="xxs">
          <Text variant="subheading">{response.title}</Text>
          {response.score !== null && (
            <Badge
              tone="accent"
              label={t('patient.score', { score: format.number(response.score) })}
            />
          )}
        </Spread>
        <Text variant="small" ink="secondary">
          {[format.dateTime(response.submittedAt), response.submittedByName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {response.questions.map((question) => (
        <View key={question.id} accessible>
          <Text variant="small" ink="secondary">
            {question.text}
          </Text>
          <Text variant="strong">{answerTo(question)}</Text>
        </View>
      ))}
    </Card>
  );
}
