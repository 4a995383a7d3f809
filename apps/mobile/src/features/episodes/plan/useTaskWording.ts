import type { TailoredTask } from '@mendalong/shared/contracts/tailoredPlan';
import { describeTiming } from '@mendalong/shared/text/timingWords';
import { useTranslation } from 'react-i18next';
import { useFormat } from '#localization/useFormat.ts';

interface TaskWording {
  /** "Mar 1 to Mar 3", "Mar 1" or "From Mar 1". */
  dates: (first: string, last: string | null) => string;
  /** "Every day at 8:00 AM", with its dates on a second line. */
  schedule: (task: TailoredTask) => string;
}

export function useTaskWording(): TaskWording {
  const { t } = useTranslation();
  const format = useFormat();

  const dates: TaskWording['dates'] = (firstDate, lastDate) => {
    const first = format.dayAndMonth(firstDate);
    if (lastDate === null) return t('patientPlan.fromDate', { first });
    if (lastDate === firstDate) return first;
    return t('patientPlan.betweenDates', { first, last: format.dayAndMonth(lastDate) });
  };
  const schedule: TaskWording['schedule'] = (task) => {
    const timing = describeTiming(task, format);
    if (task.firstDate === null || task.offsets?.length) return timing;
    return `${timing}\n${dates(task.firstDate, task.lastDate)}`;
  };
  return { dates, schedule };
}
