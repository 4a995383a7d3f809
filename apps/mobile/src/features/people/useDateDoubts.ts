import { daysBetween } from '@mendalong/shared/rules/calendar';
import {
  ageOn,
  isUnlikelyBirthDate,
  isUnlikelyStartDate,
  type AgeGroup,
} from '@mendalong/shared/rules/unlikelyDates';
import { useTranslation } from 'react-i18next';
import type { Doubt } from '#components/ui/useDoubleCheck.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { usePhoneDate } from '#store/usePhoneDate.ts';

interface DateDoubts {
  aboutBirth: (dateOfBirth: string, group: AgeGroup) => Doubt | null;
  /** `current` is the start date that the patient has, if they have one. */
  aboutStart: (startDate: string, current?: string) => Doubt | null;
}

export function useDateDoubts(): DateDoubts {
  const { t } = useTranslation();
  const format = useFormat();
  const today = usePhoneDate();

  return {
    aboutBirth(dateOfBirth, group) {
      if (!isUnlikelyBirthDate(dateOfBirth, group, today)) return null;
      const count = ageOn(dateOfBirth, today);
      return { message: t('doubleCheck.age', { date: format.date(dateOfBirth), count }) };
    },
    aboutStart(startDate, current) {
      if (!isUnlikelyStartDate(startDate, today, current)) return null;
      const days = format.number(Math.abs(daysBetween(today, startDate)));
      const key = startDate < today ? 'doubleCheck.startsLongAgo' : 'doubleCheck.startsFarAhead';
      return { message: t(key, { date: format.date(startDate), days }) };
    },
  };
}
