import type { QuestionnaireResult, ScoreResult } from '@mendalong/shared/contracts/results';
import { roundTo } from '@mendalong/shared/rules/numbers';
import { describeDirection, describeScoreChange } from '@mendalong/shared/text/responseWords';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { ChangeChart, type NamedChange } from './ChangeChart';
import { Figure, ShareFigure } from './Figure';

interface Props {
  score: ScoreResult;
  timePoints: QuestionnaireResult['timePoints'];
  /** An administrator's button, at the foot. */
  children?: ReactNode;
}

export function ScoreCard({ score, timePoints, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, isHigherBetter, range, meaningfulChange, changes } = score;
  const nameOf = (pointId: string): string =>
    timePoints.find(({ id }) => id === pointId)?.name ?? '';
  const named = changes.map((change) => ({
    ...change,
    from: nameOf(change.fromPointId),
    to: nameOf(change.toPointId),
  }));
  const caption = [
    range &&
      t('progress.scoreRange', { min: format.number(range.min), max: format.number(range.max) }),
    describeDirection(isHigherBetter ?? undefined, format.language),
  ];
  const aim =
    meaningfulChange === null
      ? t('results.meaningful.unset')
      : t(meaningfulChange > 0 ? 'results.meaningful.isRise' : 'results.meaningful.isFall', {
          size: format.number(Math.abs(meaningfulChange)),
        });

  return (
    <Card $gap="md">
      <Row
        icon="clipboard-outline"
        title={name}
        caption={caption.filter(Boolean).join(' · ') || undefined}
      />
      <ChangeChart score={score} changes={named} />
      {named.map((change) => (
        <ChangeFigures key={change.toPointId} change={change} />
      ))}
      <Text variant="small" ink="secondary">
        {aim}
      </Text>
      {children}
    </Card>
  );
}

function ChangeFigures({ change }: { change: NamedChange }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to, meanBefore, meanAfter, meanChange, reached } = change;
  const label = t('results.meanChange', { to });
  if (meanBefore === null || meanAfter === null || meanChange.value === null) {
    return <Figure label={label} value="—" basis={t('results.nobodyPaired', { from, to })} />;
  }

  return (
    <Stack $gap="xs">
      <Figure
        label={label}
        value={describeScoreChange(roundTo(meanChange.value, 1), format)}
        basis={t('results.meanChangeBasis', {
          count: meanChange.of,
          from,
          to,
          before: format.number(roundTo(meanBefore, 1)),
          after: format.number(roundTo(meanAfter, 1)),
        })}
      />
      {reached && (
        <ShareFigure label={t('results.reached', { to })} share={reached} among="paired" />
      )}
    </Stack>
  );
}
