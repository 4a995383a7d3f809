import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBoundField } from '#components/ui/formFields.tsx';
import { MomentField, type MomentFieldProps } from '#components/ui/MomentField.tsx';
import { useConnection } from '#store/hooks.ts';
import type { EntryValues } from '../entryValues';
import { datedBedtime, usualBedtime, usualWakeTime } from '../sleepTimes';

/** The dates are suggested. The times stay empty until they are picked. */
export function SleepTimes({ control }: { control: Control<EntryValues> }): ReactElement {
  const { t } = useTranslation();
  const now = new Date(useConnection(({ lastTick }) => lastTick));
  const wakeTime = useSleepTime(control, 'wakeTime', usualWakeTime(now));
  const bedtime = useSleepTime(control, 'bedtime', usualBedtime(wakeTime.value));
  const shown = { bedtime: bedtime.value, wakeTime: wakeTime.value, now };

  return (
    <>
      <MomentField
        {...bedtime}
        label={t('entry.bedtime')}
        onChange={(picked, half) =>
          bedtime.onChange(half === 'time' ? datedBedtime(picked, shown) : picked, half)
        }
      />
      <MomentField {...wakeTime} label={t('entry.wakeTime')} />
    </>
  );
}

/**
 * A date picked before its time is kept out of the form, so that a suggested time is never saved.
 */
function useSleepTime(
  control: Control<EntryValues>,
  name: 'bedtime' | 'wakeTime',
  suggested: Date
): Omit<MomentFieldProps, 'label'> {
  const field = useBoundField({ control, name });
  const given = useWatch({ control, name });
  const [dateAlone, setDateAlone] = useState<Date | null>(null);
  return {
    mode: 'dateAndTime',
    value: given ?? dateAlone ?? suggested,
    emptyHalf: given ? undefined : 'time',
    error: field.error,
    onChange(picked, half) {
      const hasTime = given !== null || half === 'time';
      setDateAlone(hasTime ? null : picked);
      if (hasTime) field.onChange(picked);
    },
  };
}
