import type { Answers, Questionnaire } from '@mendalong/shared/contracts/questions';
import { hasTotal } from '@mendalong/shared/rules/answers';
import { scoreRangeOf } from '@mendalong/shared/rules/scoreRanges';
import { scaleScoresOf, scoreOf } from '@mendalong/shared/rules/scoring';
import type { ScoreRange } from '@mendalong/shared/rules/valueSets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Inline, Spread, Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

interface Props {
  questionnaire: Questionnaire;
  answers: Answers;
}

/** The total and each scale. A questionnaire that has neither shows nothing. */
export function Scores({ questionnaire, answers }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { scales = [] } = questionnaire;
  if (!hasTotal(questionnaire) && scales.length === 0) return null;

  const scaleScores = scaleScoresOf(questionnaire, answers);
  return (
    <Card $gap="xl">
      {hasTotal(questionnaire) && (
        <Score
          name={t('assessment.score')}
          value={scoreOf(questionnaire, answers)}
          range={scoreRangeOf(questionnaire)}
          isHigherBetter={questionnaire.isHigherBetter}
        />
      )}
      {scales.map(({ id, name, isHigherBetter }) => (
        <Score
          key={id}
          name={name}
          value={scaleScores[id] ?? null}
          range={scoreRangeOf(questionnaire, id)}
          isHigherBetter={isHigherBetter}
        />
      ))}
    </Card>
  );
}

interface ScoreProps {
  name: string;
  value: number | null;
  range: ScoreRange | null;
  isHigherBetter: boolean | undefined;
}

function Score({ name, value, range, isHigherBetter }: ScoreProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (value === null) {
    return (
      <Stack $gap="xxs" accessible>
        <Text variant="strong">{name}</Text>
        <Text ink="secondary">{t('assessment.tooFewAnswered')}</Text>
      </Stack>
    );
  }

  return (
    <Stack $gap="xxs" accessible>
      <Spread>
        <Text variant="strong">{name}</Text>
        <Inline $gap="xs" style={{ alignItems: 'baseline', maxWidth: '100%' }}>
          <Text variant="display" ink="accent">
            {format.number(value)}
          </Text>
          {range && (
            <Text ink="secondary">
              {t(range.min === 0 ? 'assessment.outOf' : 'assessment.between', {
                lowest: format.number(range.min),
                highest: format.number(range.max),
              })}
            </Text>
          )}
        </Inline>
      </Spread>
      {isHigherBetter !== undefined && (
        <Text variant="small" ink="secondary">
          {t(isHigherBetter ? 'assessment.higherIsBetter' : 'assessment.lowerIsBetter')}
        </Text>
      )}
    </Stack>
  );
}
