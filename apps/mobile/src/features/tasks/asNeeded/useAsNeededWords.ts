import type { AsNeededTask, TaskUse } from '@mendalong/shared/contracts/asNeeded';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { nextAllowedAt } from '@mendalong/shared/rules/taskUses';
import { useTranslation } from 'react-i18next';
import { calendarDateOf } from '#localization/localDates.ts';
import { useFormat } from '#localization/useFormat.ts';

interface AsNeededWords {
  /** "10:00 AM", with its date unless that is today's. */
  when: (use: TaskUse) => string;
  /** "Next allowed at 10:00 AM". Undefined when the limits allow one now. */
  wait: (task: AsNeededTask, uses: TaskUse[]) => string | undefined;
}

export function useAsNeededWords(nowMs: number): AsNeededWords {
  const { t } = useTranslation();
  const format = useFormat();
  const dateAt = (instantMs: number): string => calendarDateOf(new Date(instantMs));

  return {
    when: ({ usedAt }) =>
      dateAt(Date.parse(usedAt)) === dateAt(nowMs) ? format.time(usedAt) : format.dateTime(usedAt),
    wait({ limits }, uses) {
      const allowedMs = nextAllowedAt(limits, uses);
      if (allowedMs === null || allowedMs <= nowMs) return undefined;
      const date = dateAt(allowedMs);
      const time = format.time(new Date(allowedMs));
      if (date === dateAt(nowMs)) return t('asNeeded.nextToday', { time });
      if (date === dateAt(nowMs + DAY_MS)) return t('asNeeded.nextTomorrow', { time });
      return t('asNeeded.nextLater', { date: format.weekday(date), time });
    },
  };
}
