import { useTranslation } from 'react-i18next';
import type { Option } from '#components/ui/Choice.tsx';

/** The three answers that staff can give to one of a pathway's options. */
export function useAnswerChoices(): Option<boolean | null>[] {
  const { t } = useTranslation();
  return [
    { value: true, label: t('ownPlan.yes') },
    { value: false, label: t('ownPlan.no') },
    { value: null, label: t('ownPlan.unanswered') },
  ];
}
