import type { AssessmentResponse } from '@mendalong/shared/contracts/responses';
import { askedQuestions } from '@mendalong/shared/rules/conditions';
import { countedPointOf } from '@mendalong/shared/rules/placement';
import {
  describeFault,
  describeGivenAnswer,
  describeUncounted,
} from '@mendalong/shared/text/responseWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Spread } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { ResponseResults } from './ResponseResults';

export function ResponseCard({ response }: { response: AssessmentResponse }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, questions, answers, score, placement } = response;
  const uncounted = describeUncounted(placement, format.language);

  return (
    <Card>
      <View>
        <Spread $gap="xxs">
          <Text variant="subheading">
            {[title, countedPointOf(placement)?.name].filter(Boolean).join(' · ')}
          </Text>
          {score !== null && (
            <Badge tone="accent" label={t('patient.score', { score: format.number(score) })} />
          )}
        </Spread>
        <Text variant="small" ink="secondary">
          {[format.dateTime(response.submittedAt), response.submittedByName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {uncounted && (
          <Text variant="small" ink="warning">
            {uncounted}
          </Text>
        )}
      </View>
      <ResponseResults response={response} />
      {askedQuestions(questions, answers).map((question) => {
        const answer = answers[question.id];
        const fault = describeFault(question, answer, format.language);
        return (
          <View key={question.id} accessible>
            <Text variant="small" ink="secondary">
              {question.text}
            </Text>
            <Text variant="strong">{describeGivenAnswer(question, answer, format)}</Text>
            {fault && (
              <Text variant="small" ink="warning">
                {fault}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}
