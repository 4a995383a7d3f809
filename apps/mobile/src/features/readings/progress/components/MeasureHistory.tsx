import { datedValuesOf } from '@mendalong/shared/rules/trend';
import { describeScoreChange } from '@mendalong/shared/text/responseWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Fact } from '#components/ui/Fact.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { ShowMore } from '#components/ui/ShowMore.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import type { Measure } from '../measure';
import { useDayName } from '../useDayName';

const SHOWN_AT_FIRST = 7;

/** The chart's values as a list, newest first. */
export function DayHistory({ measure, today }: { measure: Measure; today: string }): ReactElement {
  const { t } = useTranslation();
  const dayName = useDayName(measure, today);
  const facts = datedValuesOf(measure.lines)
    .reverse()
    .map((day) => (
      <Fact key={day.date} label={dayName(day)} value={measure.describe(day.values)} />
    ));
  const earlier = facts.slice(SHOWN_AT_FIRST);
  const hasSeveralInOne = measure.lines.flat().some(({ count }) => count > 1);

  return (
    <Stack $gap="xs">
      <GroupLabel>{t(hasSeveralInOne ? 'progress.lastOfEach' : 'progress.dayByDay')}</GroupLabel>
      <Card>
        {facts.slice(0, SHOWN_AT_FIRST)}
        {earlier.length > 0 && <ShowMore label={t('progress.earlierDays')}>{earlier}</ShowMore>}
      </Card>
    </Stack>
  );
}

export function TimePointHistory({ measure }: { measure: Measure }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timePoints, describe } = measure;
  return (
    <RowGroup label={t('progress.eachScore')}>
      {timePoints.map(({ name, date, score, change }) => (
        <Row
          key={date}
          title={name}
          caption={format.date(date)}
          trailing={
            <Text role="none" variant="heading">
              {describe([score])}
            </Text>
          }
        >
          {change !== null && (
            <Text variant="small" ink="secondary">
              {t('progress.changeSince', {
                change: describeScoreChange(change, format),
                name: timePoints[0]?.name,
              })}
            </Text>
          )}
        </Row>
      ))}
    </RowGroup>
  );
}
