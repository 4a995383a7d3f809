import { addDays } from '@mendalong/shared/rules/calendar';
import type { DatedValue } from '@mendalong/shared/rules/trend';
import { useTranslation } from 'react-i18next';
import { useFormat } from '#localization/useFormat.ts';
import type { Measure } from './measure';

/** Says when a value is from: "Today so far", "Yesterday", a date, or the span of grouped days. */
export function useDayName(measure: Measure, today: string): (value: DatedValue) => string {
  const { t } = useTranslation();
  const { dayAndMonth } = useFormat();
  return ({ date, days }) => {
    if (days > 1) return `${dayAndMonth(date)} – ${dayAndMonth(addDays(date, days - 1))}`;
    if (date === today) return t(measure.isUnfinished ? 'progress.figure.soFar' : 'progress.today');
    return date === addDays(today, -1) ? t('progress.yesterday') : dayAndMonth(date);
  };
}
