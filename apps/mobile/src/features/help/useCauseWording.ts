import type { StandingAdvice } from '@mendalong/shared/contracts/advice';
import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import { readingAt } from '@mendalong/shared/rules/readingBreaches';
import { useTranslation } from 'react-i18next';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';

/** Names the entry that advice is about, as in "Heart rate: 150 bpm · Mar 1, 10:00 AM". */
export function useCauseWording(): (advice: StandingAdvice) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();

  function nameOf(field: ReadingField): string {
    const isPressure = field === 'systolic' || field === 'diastolic';
    return isPressure ? t(`advice.cause.${field}`) : t(`readings.type.${field}`);
  }

  function entryOf({ rule: { watch, target = 0 }, value }: StandingAdvice): string {
    switch (watch.kind) {
      case 'score':
      case 'answer':
        return t('advice.cause.answers');
      case 'adherence':
        return t('advice.cause.tasks');
      case 'task':
      case 'unanswered':
        return t(`advice.cause.${watch.kind}`);
      case 'reading':
        return t('advice.cause.reading', {
          type: nameOf(watch.field),
          amount: amounts.withUnit(watch.field, value ?? 0, watch.kind),
        });
      case 'rise':
        return t(watch.direction === 'down' ? 'advice.cause.fall' : 'advice.cause.rise', {
          type: nameOf(watch.field),
          amount: amounts.withUnit(watch.field, value ?? 0, watch.kind),
          count: watch.days,
        });
      case 'target':
        return t('advice.cause.target', {
          type: nameOf(watch.field),
          amount: amounts.withUnit(watch.field, readingAt(value ?? 0, watch, target)),
          target: amounts.withUnit(watch.field, target),
        });
      case 'no_reading':
      case 'out_of_range':
        return t(`advice.cause.${watch.kind}`, { type: t(`readings.type.${watch.type}`) });
    }
  }

  return (advice) =>
    t(advice.isCorrected ? 'advice.cause.corrected' : 'advice.cause.dated', {
      entry: entryOf(advice),
      time: format.dateTime(advice.occurredAt),
    });
}
