import type { Question } from '@mendalong/shared/contracts/questions';
import type { ImportedQuestion } from '@mendalong/shared/questionnaireImport/importItem';
import { offeredOptions } from '@mendalong/shared/rules/choices';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

interface Props extends ImportedQuestion {
  number: number;
}

export function ImportedQuestionCard({ number, question, caveats }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <Card>
      <Stack $gap="xxs">
        {question.introduction !== undefined && (
          <Text variant="small" ink="secondary">
            {question.introduction}
          </Text>
        )}
        <Text variant="strong">{`${number}. ${question.text}`}</Text>
        <Text variant="caption" ink="secondary">
          {describeType(question, t)}
        </Text>
      </Stack>
      {'options' in question && (
        <Stack $gap="xxs">
          {offeredOptions(question, language).map(({ id, label, points }) => (
            <Inline key={id} accessible>
              <Fill>
                <Text>{label}</Text>
              </Fill>
              {question.weight !== 0 && (
                <Text variant="small" ink="secondary">
                  {t('questionnaireImport.points', { count: points })}
                </Text>
              )}
            </Inline>
          ))}
        </Stack>
      )}
      {caveats.map((caveat) => (
        <Text
          key={caveat}
          variant="small"
          ink={caveat === 'madeRequired' ? 'secondary' : 'warning'}
        >
          {t(`questionnaireImport.caveats.${caveat}`)}
        </Text>
      ))}
    </Card>
  );
}

function describeType(question: Question, t: TFunction): string {
  const parts: string[] = [t(`pathwayForms.questionTypes.${question.type}`)];
  if (question.type === 'scale') parts.push(question.lowLabel, question.highLabel);
  if (question.type === 'number') {
    parts.push(question.unit);
    if (question.min !== null) {
      parts.push(t('questionnaireImport.atLeast', { limit: question.min }));
    }
    if (question.max !== null) parts.push(t('questionnaireImport.atMost', { limit: question.max }));
  }
  return parts.filter(Boolean).join(' · ');
}
