import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { PatientTarget, Point, Progress } from '@mendalong/shared/contracts/progress';
import { isVitalSign, kindOf, mainFieldOf } from '@mendalong/shared/readings/catalogue';
import { targetsOfType } from '@mendalong/shared/readings/chartTargets';
import { inUseFirst } from '@mendalong/shared/readings/readingsInUse';
import { toShown, unitOf } from '@mendalong/shared/readings/units';
import { roundTo } from '@mendalong/shared/rules/numbers';
import { isStillGrowing, reachesToday } from '@mendalong/shared/rules/points';
import { timePointScoresOf, type TimePointScore } from '@mendalong/shared/rules/scoreSeries';
import { SCALE_DECIMALS } from '@mendalong/shared/rules/scoring';
import { describeDirection } from '@mendalong/shared/text/responseWords';
import { useTranslation } from 'react-i18next';
import type { IconName } from '#components/ui/Icon.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile } from '#store/hooks.ts';

export interface Chart {
  key: string;
  title: string;
  unit: string;
  icon: IconName;
  /** Set for a chart of readings, whose entries can be opened. */
  type?: MeasurementType;
  /** The patient's plan asks for this kind of reading, or watches it. */
  isInUse?: boolean;
  targets?: PatientTarget[];
  /** Blood pressure has two. */
  lines: Point[][];
  /** Where there are any, they are all shown, whichever days are chosen. */
  timePoints?: TimePointScore[];
  /** The last point is today's count so far. */
  isUnfinished: boolean;
  /** A gain of 2 kg would vanish on an axis from zero. */
  axis: { includeZero: boolean; min?: number; max?: number };
  toAxis: (stored: number) => number;
  /** Takes a stored value from each line. */
  describe: (values: number[]) => string;
}

/** A chart for everything that has ever had a value, and for each kind of reading in use. */
export function useCharts(progress: Progress): Chart[] {
  const { today, completion, scores, earlierScores, readings, typesInUse } = progress;
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const { user } = useProfile();

  const completionChart: Chart = {
    key: 'completion',
    title: t('progress.completion'),
    unit: t('progress.completionUnit'),
    icon: 'checkbox-outline',
    lines: [completion],
    isUnfinished: reachesToday(completion, today),
    axis: { includeZero: true, max: 100 },
    toAxis: Math.round,
    describe: ([percent = 0]) => format.percent(Math.round(percent)),
  };

  const scoreCharts = [...scores, ...earlierScores].map((line): Chart => {
    const unit = t(scores.includes(line) ? 'progress.scoreUnit' : 'progress.earlierScoreUnit');
    const range =
      line.range &&
      t('progress.scoreRange', {
        min: format.number(line.range.min),
        max: format.number(line.range.max),
      });
    const direction = describeDirection(line.isHigherBetter, format.language);
    const decimals = line.scaleId ? SCALE_DECIMALS : 1;
    return {
      key: line.scoringId ?? line.assessmentId,
      title: line.title,
      unit: [unit, range, direction].filter(Boolean).join(' · '),
      icon: 'clipboard-outline',
      lines: [line.points],
      timePoints: timePointScoresOf(line),
      isUnfinished: false,
      axis: { includeZero: !line.range, ...line.range },
      toAxis: (score) => roundTo(score, decimals),
      describe: ([score = 0]) => format.number(roundTo(score, decimals)),
    };
  });

  const readingCharts = inUseFirst(typesInUse).map((type): Chart => {
    const { icon, fields } = kindOf(type);
    const mainField = mainFieldOf(type);
    const unit = amounts.unit(mainField);
    return {
      key: type,
      title: t(`readings.type.${type}`),
      unit: isVitalSign(type) ? unit : t('progress.eachDay', { unit }),
      icon,
      type,
      isInUse: typesInUse.includes(type),
      targets: targetsOfType(type, progress),
      lines: fields.map(({ field }) => readings[field] ?? []),
      isUnfinished: isStillGrowing(type, readings, today),
      axis: { includeZero: !isVitalSign(type) },
      toAxis: (stored) => toShown(stored, unitOf(mainField, user)),
      describe: ([value = 0, value2]) =>
        amounts.ofMeasurement({ type, value, value2: value2 ?? null }),
    };
  });

  return [completionChart, ...scoreCharts, ...readingCharts].filter(
    (chart) => chart.isInUse || hasValues(chart)
  );
}

export function hasValues({ lines }: Chart): boolean {
  return lines.some((points) => points.length > 0);
}
