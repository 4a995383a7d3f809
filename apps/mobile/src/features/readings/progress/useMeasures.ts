import type { KeyQuestion } from '@mendalong/shared/contracts/keyMeasures';
import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Progress, ScoreLine } from '@mendalong/shared/contracts/progress';
import { axisOfReading, axisOfScale, type Bounds } from '@mendalong/shared/readings/axis';
import {
  isVitalSign,
  kindOf,
  mainFieldOf,
  typeOfField,
} from '@mendalong/shared/readings/catalogue';
import { targetsOfType } from '@mendalong/shared/readings/chartTargets';
import { inUseFirst } from '@mendalong/shared/readings/readingsInUse';
import { toShown, unitOf } from '@mendalong/shared/readings/units';
import { isKeyQuestion } from '@mendalong/shared/rules/keyQuestions';
import { roundTo } from '@mendalong/shared/rules/numbers';
import { isStillGrowing, reachesToday } from '@mendalong/shared/rules/points';
import { timePointScoresOf } from '@mendalong/shared/rules/scoreSeries';
import { SCALE_DECIMALS } from '@mendalong/shared/rules/scoring';
import { describeDirection } from '@mendalong/shared/text/responseWords';
import { useTranslation } from 'react-i18next';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile } from '#store/hooks.ts';
import { nearestLimits } from './limits';
import { COMPLETION_KEY, hasValues, type Measure, type MeasureLimit } from './measure';
import { keyOfKeyMeasure, keyOfLine } from './measureKeys';

const PLAIN = { timePoints: [], targets: [], limits: [], isOfDays: false, isUnfinished: false };
const ANSWER_DECIMALS = 2;

/** Everything that has ever had a value, and what the plan asks for or marks as key. */
export function useMeasures(progress: Progress): Measure[] {
  const { today, completion, scores, earlierScores, readings, typesInUse, keyMeasures } = progress;
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const { user } = useProfile();

  function captionOf(unit: string, range?: Bounds, isHigherBetter?: boolean): string {
    const ends =
      range &&
      t('progress.scoreRange', { min: format.number(range.min), max: format.number(range.max) });
    const direction = describeDirection(isHigherBetter, format.language);
    return [unit, ends, direction].filter(Boolean).join(' · ');
  }

  function ofScore(line: ScoreLine): Measure {
    const { title, range, isHigherBetter } = line;
    const isEarlierScoring = !scores.includes(line);
    const unit = t(isEarlierScoring ? 'progress.earlierScoreUnit' : 'progress.scoreUnit');
    const decimals = line.scaleId ? SCALE_DECIMALS : 1;
    return {
      ...PLAIN,
      key: keyOfLine(line),
      title,
      caption: captionOf(unit, range, isHigherBetter),
      isHigherBetter,
      icon: 'clipboard-outline',
      subject: t('progress.subject.score'),
      outOf: range?.min === 0 ? format.number(range.max) : undefined,
      isEarlierScoring,
      lines: [line.points],
      timePoints: timePointScoresOf(line),
      limits: limitsOf(keyOfLine(line), progress),
      axis: axisOfScale(range),
      toAxis: (score) => roundTo(score, decimals),
      describe: ([score = 0]) => format.number(roundTo(score, decimals)),
    };
  }

  function ofQuestion({ id, name, isHigherBetter }: KeyQuestion): Measure {
    const line = progress.answers.find(({ measureId }) => measureId === id);
    const { unit = '', range, points = [] } = line ?? {};
    // A count, such as of pillows, may have a highest answer, but is not "out of" it.
    const isZeroToTen = unit === '' && range?.min === 0 && range.max === 10;
    return {
      ...PLAIN,
      key: id,
      title: name,
      caption: captionOf(unit, range, isHigherBetter),
      isHigherBetter,
      icon: 'chatbox-ellipses-outline',
      subject: name,
      outOf: isZeroToTen ? format.number(range.max) : undefined,
      lines: [points],
      limits: limitsOf(id, progress),
      axis: axisOfScale(range),
      toAxis: (answer) => answer,
      describe: ([answer = 0]) =>
        `${format.number(roundTo(answer, ANSWER_DECIMALS))} ${unit}`.trim(),
    };
  }

  function ofReading(type: MeasurementType): Measure {
    const { icon, fields } = kindOf(type);
    const title = t(`readings.type.${type}`);
    const unit = unitOf(mainFieldOf(type), user);
    const unitName = t(`readings.unit.${unit}`);
    const isOfDays = !isVitalSign(type);
    return {
      ...PLAIN,
      key: type,
      title,
      caption: isOfDays ? t('progress.eachDay', { unit: unitName }) : unitName,
      icon,
      subject: isOfDays ? t('progress.subject.total') : title,
      type,
      lines: fields.map(({ field }) => readings[field] ?? []),
      isUnfinished: isStillGrowing(type, readings, today),
      isOfDays,
      targets: targetsOfType(type, progress),
      limits: limitsOf(type, progress),
      axis: axisOfReading(type, unit),
      toAxis: (stored) => toShown(stored, unit),
      describe: ([value = 0, value2]) =>
        amounts.ofMeasurement({ type, value, value2: value2 ?? null }),
    };
  }

  const ofCompletion: Measure = {
    ...PLAIN,
    key: COMPLETION_KEY,
    title: t('progress.completion'),
    caption: t('progress.completionUnit'),
    icon: 'checkbox-outline',
    subject: t('progress.subject.completion'),
    lines: [completion],
    isUnfinished: reachesToday(completion, today),
    isOfDays: true,
    axis: axisOfScale({ min: 0, max: 100 }),
    toAxis: Math.round,
    describe: ([percent = 0]) => format.percent(Math.round(percent)),
  };

  const expected = [...typesInUse, ...keyMeasures.map((each) => keyOfKeyMeasure(each, progress))];
  return [
    ...keyMeasures.filter(isKeyQuestion).map(ofQuestion),
    ofCompletion,
    ...inUseFirst(typesInUse).map(ofReading),
    ...[...scores, ...earlierScores].map(ofScore),
  ].filter((measure) => hasValues(measure) || expected.includes(measure.key));
}

function limitsOf(key: string, progress: Progress): MeasureLimit[] {
  const limits = progress.limits.flatMap(({ on, ...limit }): MeasureLimit[] => {
    if (on.kind === 'reading') {
      return typeOfField(on.field) === key ? [{ ...limit, field: on.field }] : [];
    }
    const keyMeasure = progress.keyMeasures.find(({ id }) => id === on.measureId);
    return keyMeasure && keyOfKeyMeasure(keyMeasure, progress) === key ? [limit] : [];
  });
  return nearestLimits(limits);
}
