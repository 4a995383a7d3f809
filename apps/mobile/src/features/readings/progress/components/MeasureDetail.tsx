import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Progress } from '@mendalong/shared/contracts/progress';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { GoneScreen } from '#components/ui/GoneScreen.tsx';
import { Stack } from '#components/ui/layout.ts';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import type { Source } from '#components/ui/Pending.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { hasValues, isAtTimePoints } from '../measure';
import { rangeOf, within } from '../period';
import { useMeasures } from '../useMeasures';
import { MeasureFigures } from './MeasureFigures';
import { DayHistory, TimePointHistory } from './MeasureHistory';
import { MeasureStory } from './MeasureStory';
import { PeriodChips } from './PeriodChips';
import type { MeasureParams } from './ProgressOverview';

const CHART_HEIGHT = 220;

interface Props {
  progress: Progress;
  source: Source;
  params: MeasureParams;
  onOpenEntries: (type: MeasurementType) => void;
  /** Left out for someone who cannot make entries. */
  onLog?: (type: MeasurementType) => void;
}

/** One measure's whole screen, for the patient, their carers and staff. */
export function MeasureDetail(props: Props): ReactElement {
  const { progress, source, params, onOpenEntries, onLog } = props;
  const { t } = useTranslation();
  const [days, setDays] = useState(params.days);
  const measure = useMeasures(progress).find(({ key }) => key === params.measureKey);
  if (!measure) return <GoneScreen />;

  const { today } = progress;
  const { type } = measure;
  const shown = within(measure, rangeOf(measure, days, today));
  const isByDay = hasValues(measure) && !isAtTimePoints(measure);

  return (
    <Screen
      onRefresh={source.refresh}
      footer={
        type && onLog && <Button icon="add" label={t('entry.title')} onPress={() => onLog(type)} />
      }
    >
      <View>
        <Text variant="title">{measure.title}</Text>
        <Text ink="secondary">{measure.caption}</Text>
      </View>
      <OutOfDateNotice failure={source.failure} />
      <Stack>
        {isByDay && <PeriodChips days={days} onChange={setDays} />}
        <Card>
          <MeasureStory measure={measure} days={days} today={today} chartHeight={CHART_HEIGHT} />
          {isByDay && <MeasureFigures measure={shown} />}
        </Card>
      </Stack>
      {isAtTimePoints(measure) && <TimePointHistory measure={measure} />}
      {isByDay && hasValues(shown) && <DayHistory measure={shown} today={today} />}
      {type && hasValues(measure) && (
        <Button variant="tinted" label={t('entry.seeAll')} onPress={() => onOpenEntries(type)} />
      )}
    </Screen>
  );
}
