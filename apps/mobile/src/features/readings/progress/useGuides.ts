import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { useFormat } from '#localization/useFormat.ts';
import { COMPLETION_KEY, type Measure, type MeasureLimit } from './measure';

/** A target or a limit: a line across the chart, which is named under it and never on it. */
export interface Guide {
  label: string;
  amount: string;
  /** In the unit of the axis. */
  level: number;
  /** The line begins on this date. */
  since: string | null;
  /** Otherwise it is only named. */
  isDrawn: boolean;
  color: string;
  dashes: number[];
}

export function useGuides({ key, targets, limits, toAxis, describe }: Measure): Guide[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors, tones } = useTheme();

  function labelOf({ field }: MeasureLimit): string {
    if (field === 'systolic' || field === 'diastolic') return t(`progress.limitOf.${field}`);
    return t(key === COMPLETION_KEY ? 'progress.limitOf.adherence' : 'progress.limitOf.other');
  }

  const ofTargets = targets.map(({ label, value, since }) => ({
    label: since ? t('progress.since', { label, date: format.dayAndMonth(since) }) : label,
    amount: describe([value]),
    level: toAxis(value),
    since,
    isDrawn: true,
    color: colors.text,
    dashes: [6, 4],
  }));
  const ofLimits = limits.map((limit) => ({
    label: labelOf(limit),
    amount: t(`progress.limitAt.${limit.operator}`, { amount: describe([limit.threshold]) }),
    level: toAxis(limit.threshold),
    since: null,
    // The bottom number's limit would lie on the top number's line, and seem to be broken.
    isDrawn: limit.field !== 'diastolic' || !limits.some(({ field }) => field === 'systolic'),
    color: tones.warning.ink,
    dashes: [2, 3],
  }));
  return [...ofTargets, ...ofLimits];
}
