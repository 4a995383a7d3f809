import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Limit, PatientTarget } from '@mendalong/shared/contracts/progress';
import type { AxisRule } from '@mendalong/shared/readings/axis';
import type { TimePointScore } from '@mendalong/shared/rules/scoreSeries';
import type { Series } from '@mendalong/shared/rules/trend';
import type { IconName } from '#components/ui/Icon.tsx';

export const COMPLETION_KEY = 'completion';

export interface MeasureLimit extends Pick<Limit, 'operator' | 'threshold'> {
  field?: ReadingField;
}

/** Anything that can be charted: completion, a score, a key question or a kind of reading. */
export interface Measure extends Series {
  key: string;
  title: string;
  /** Its unit or its range, and which way is better if the pathway says so. */
  caption: string;
  isHigherBetter?: boolean;
  icon: IconName;
  /** Begins its sentence. */
  subject: string;
  /** The top of a scale that starts at zero. */
  outOf?: string;
  /** Set for a kind of reading, whose entries can be opened. */
  type?: MeasurementType;
  /** A score from before the scoring was changed. */
  isEarlierScoring?: boolean;
  /** Where there are any, they are all shown, whichever period is chosen. */
  timePoints: TimePointScore[];
  /** Each value sums up a whole day, and is drawn as a bar. */
  isOfDays: boolean;
  targets: PatientTarget[];
  limits: MeasureLimit[];
  axis: AxisRule;
  toAxis: (stored: number) => number;
  /** Takes a stored value from each line. */
  describe: (values: number[]) => string;
}

export function hasValues({ lines }: Series): boolean {
  return lines.some((points) => points.length > 0);
}

export function isAtTimePoints({ timePoints }: Measure): boolean {
  return timePoints.length > 0;
}
