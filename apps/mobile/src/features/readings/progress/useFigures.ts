import { combine, combineUnfinished, extremesOf, hasMean } from '@mendalong/shared/rules/points';
import { useTranslation } from 'react-i18next';
import type { Measure } from './measure';

export interface Figure {
  label: string;
  value: string;
}

/** The average and the extremes of a measure's points. */
export function useFigures({ lines, isUnfinished, describe }: Measure): Figure[] {
  const { t } = useTranslation();
  const summarise = isUnfinished ? combineUnfinished : combine;
  const summaries = lines.flatMap((line) => summarise(line) ?? []);
  const [main, diastolic] = summaries;
  if (!main) return [];

  const mean = { name: 'mean', values: summaries.map((summary) => summary.mean) } as const;
  return [...(hasMean(main) ? [mean] : []), ...extremesOf(main, diastolic)].map(
    ({ name, values }) => ({ label: t(`progress.figure.${name}`), value: describe(values) })
  );
}
