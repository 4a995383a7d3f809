import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Alert, AlertBreach } from '@mendalong/shared/contracts/alerts';
import { isAboutChoices, needsThresholdOnEachBreach } from '@mendalong/shared/rules/alertRecord';
import { labelIn } from '@mendalong/shared/rules/choices';
import { useTranslation } from 'react-i18next';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useRuleWording } from './useRuleWording';

interface AlertWording {
  heading: (alert: Alert) => string | null;
  /** What broke the rule on one occasion. */
  breach: (rule: AlertRule, breach: AlertBreach) => string;
  /** What the threshold was on that occasion. */
  threshold: (rule: AlertRule, breach: AlertBreach) => string;
}

export function useAlertWording(): AlertWording {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const { sentence, amount } = useRuleWording();

  /** What the rule watches, without its threshold. */
  function topic({ rule: { watch }, subject }: Alert): string | null {
    switch (watch.kind) {
      case 'answer':
        return subject;
      case 'score':
        return t('alerts.topic.score', { subject });
      case 'adherence':
        return t('patient.adherence');
      case 'reading':
        return t(`readings.field.${watch.field}`);
      case 'rise':
        return t('alerts.topic.rise', {
          field: t(`readings.field.${watch.field}`),
          days: t('rules.days', { count: watch.days }),
        });
      case 'no_reading':
        return t('alerts.topic.noReading', { type: t(`readings.type.${watch.type}`) });
      case 'out_of_range':
        return t(`readings.type.${watch.type}`);
    }
  }

  const heading: AlertWording['heading'] = (alert) =>
    isAboutChoices(alert) || needsThresholdOnEachBreach(alert)
      ? topic(alert)
      : sentence(alert.rule, alert.subject);

  const breach: AlertWording['breach'] = (rule, { value, valueLabel, pressure }) => {
    if (value === null) return t(`readings.meterSays.${valueLabel === 'low' ? 'low' : 'high'}`);
    if (valueLabel) return labelIn(format.language, valueLabel);

    const bothNumbers =
      pressure &&
      amounts.ofMeasurement({
        type: 'blood_pressure',
        value: pressure.systolic,
        value2: pressure.diastolic,
      });
    if (rule.watch.kind !== 'rise') return bothNumbers ?? amount(rule, value);

    const rise = t('rules.up', { amount: amount(rule, value) });
    return bothNumbers ? `${rise} (${bothNumbers})` : rise;
  };

  const threshold: AlertWording['threshold'] = (rule, { threshold: stored }) => {
    if (stored === null) return t('alerts.noThreshold');
    const limit = amount(rule, stored);
    const comparison =
      rule.watch.kind === 'no_reading'
        ? limit
        : t(`rules.operator.${rule.operator}`, { threshold: limit });
    return t('alerts.threshold', { comparison });
  };

  return { heading, breach, threshold };
}
