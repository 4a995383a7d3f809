import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../localization/useFormat';

interface RuleWording {
  /** `subject` is the question or the assessment that the rule watches, if it watches one. */
  sentence: (rule: AlertRule, subject: string | null) => string;
  /** A threshold or a breaching value, with its unit. */
  amount: (rule: AlertRule, value: number) => string;
}

export function useRuleWording(): RuleWording {
  const { t } = useTranslation();
  const format = useFormat();

  const amount: RuleWording['amount'] = ({ watch }, value) =>
    watch.kind === 'adherence' ? format.percent(value) : format.number(value);

  const sentence: RuleWording['sentence'] = (rule, subject) => {
    const comparison = t(`rules.operator.${rule.operator}`, {
      threshold: amount(rule, rule.threshold),
    });
    switch (rule.watch.kind) {
      case 'score':
      case 'answer':
      case 'adherence':
        return t(`rules.${rule.watch.kind}`, { subject, comparison });
      default:
        return t('rules.reading', { comparison });
    }
  };

  return { sentence, amount };
}
