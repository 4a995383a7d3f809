import type { ReadingField, Watch } from '@mendalong/shared/contracts/alertRules';
import type { Measurement, OutOfRangeReport } from '@mendalong/shared/contracts/measurements';
import { mainFieldOf } from '@mendalong/shared/readings/catalogue';
import { showThreshold, unitOf } from '@mendalong/shared/readings/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile } from '#store/hooks.ts';

interface Amounts {
  /** kg */
  unit: (field: ReadingField) => string;
  /** 71.4. With the `kind` of a rule, a rise is converted as a difference. */
  number: (field: ReadingField, stored: number, kind?: Watch['kind']) => string;
  /** 71.4 kg */
  withUnit: (field: ReadingField, stored: number, kind?: Watch['kind']) => string;
  /** 128/82 mmHg */
  ofMeasurement: (measurement: Pick<Measurement, 'type' | 'value' | 'value2'>) => string;
  ofReport: (report: Omit<OutOfRangeReport, 'id' | 'measuredAt'>) => string;
  /** Weight: 71.4 kg */
  named: (reading: Measurement | OutOfRangeReport) => string;
}

/** Stored values in the reader's own units and language. */
export function useAmounts(): Amounts {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useProfile();

  const unit: Amounts['unit'] = (field) => t(`readings.unit.${unitOf(field, user)}`);

  const number: Amounts['number'] = (field, stored, kind = 'reading') =>
    format.number(showThreshold(stored, kind, unitOf(field, user)));

  function duration(storedHours: number): string {
    const allMinutes = Math.round(storedHours * 60);
    const hours = Math.trunc(allMinutes / 60);
    const minutes = allMinutes % 60;
    return t(minutes === 0 ? 'readings.hours' : 'readings.hoursAndMinutes', { hours, minutes });
  }

  const withUnit: Amounts['withUnit'] = (field, stored, kind) => {
    if (field === 'sleep') return duration(stored);
    if (field === 'steps' && stored === 1) return t('readings.oneStep');
    return `${number(field, stored, kind)} ${unit(field)}`;
  };

  const ofMeasurement: Amounts['ofMeasurement'] = ({ type, value, value2 }) =>
    value2 === null
      ? withUnit(mainFieldOf(type), value)
      : `${number('systolic', value)}/${withUnit('diastolic', value2)}`;

  const ofReport: Amounts['ofReport'] = ({ type, value, value2, meterSays }) =>
    value === null
      ? t(`readings.meterSays.${meterSays ?? 'high'}`)
      : ofMeasurement({ type, value, value2 });

  const named: Amounts['named'] = (reading) =>
    t('entry.named', {
      type: t(`readings.type.${reading.type}`),
      amount: 'meterSays' in reading ? ofReport(reading) : ofMeasurement(reading),
    });

  return { unit, number, withUnit, ofMeasurement, ofReport, named };
}
