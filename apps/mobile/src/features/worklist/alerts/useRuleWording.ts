import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import { mainFieldOf } from '@mendalong/shared/readings/catalogue';
import { labelIn } from '@mendalong/shared/rules/choices';
import { useTranslation } from 'react-i18next';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';

interface RuleWording {
  /**
   * `subject` is the question or the assessment that the rule watches, if it watches one. Only a
   * question with choices has `choices`, which are empty where the rule adds up their points.
   */
  sentence: (rule: AlertRule, subject: string | null, choices?: string[]) => string;
  /** “Fever” or “Chest pain” */
  anyOf: (choices: string[]) => string;
  /** A stored threshold or value, in the reader's unit. */
  amount: (rule: AlertRule, value: number) => string;
}

export function useRuleWording(): RuleWording {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();

  const amount: RuleWording['amount'] = ({ watch }, value) => {
    switch (watch.kind) {
      case 'score':
      case 'answer':
        return format.number(value);
      case 'adherence':
        return format.percent(value);
      case 'reading':
      case 'rise':
        return amounts.withUnit(watch.field, value);
      case 'no_reading':
        return t('rules.days', { count: value });
      case 'out_of_range':
        return amounts.withUnit(mainFieldOf(watch.type), value);
    }
  };

  const anyOf: RuleWording['anyOf'] = (choices) =>
    choices
      .map((choice) => t('rules.choice', { choice: labelIn(format.language, choice) }))
      .join(` ${t('rules.or')} `);

  const sentence: RuleWording['sentence'] = (rule, subject, choices) => {
    const { watch, operator } = rule;
    if (choices?.length) return t('rules.answer', { subject, comparison: anyOf(choices) });
    if (rule.optionIds) return t('rules.answer', { subject, comparison: t('rules.removedChoice') });

    const threshold = amount(rule, rule.threshold);
    const comparison = t(`rules.operator.${operator}`, { threshold });
    switch (watch.kind) {
      case 'answer':
        return t(choices ? 'rules.points' : 'rules.answer', { subject, comparison });
      case 'score':
      case 'adherence':
        return t(`rules.${watch.kind}`, { subject, comparison });
      case 'reading':
        return t('rules.reading', { field: t(`readings.field.${watch.field}`), comparison });
      case 'rise':
        return t('rules.rise', {
          field: t(`readings.field.${watch.field}`),
          comparison: t(`rules.riseBy.${operator}`, { threshold }),
          days: t('rules.days', { count: watch.days }),
        });
      case 'no_reading':
        return t('rules.noReading', { type: t(`readings.type.${watch.type}`), days: threshold });
      case 'out_of_range':
        return t('rules.outOfRange', { type: t(`readings.type.${watch.type}`) });
    }
  };

  return { sentence, anyOf, amount };
}
