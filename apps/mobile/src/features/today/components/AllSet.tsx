import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useLiveTasks } from '#features/tasks/useTask.ts';
import { isDayDone, type DayProps } from '#store/day/dayProgress.ts';
import { useLastNight } from '#store/day/useLastNight.ts';
import { useRecordsOn } from '#store/day/useRecordsOn.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';

export function AllSet({ day, askedAt }: DayProps): ReactElement | null {
  const records = useRecordsOn(day.tasks, askedAt);
  const responses = useOwnRecords('response', askedAt);
  const lastNight = useLastNight(day);
  const isNightDone = useLiveTasks(lastNight.tasks, lastNight.askedAt).every(
    ({ state }) => state !== 'due'
  );

  return isNightDone && isDayDone(day, records, responses) ? <AllSetView /> : null;
}

export function AllSetView(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row
        icon="checkmark-done"
        tone="success"
        title={t('today.allSet')}
        caption={t('today.allSetBody')}
      />
    </Card>
  );
}
