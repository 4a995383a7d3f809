import type { Questionnaire } from '@mendalong/shared/contracts/questions';
import { scoreRangeOf } from '@mendalong/shared/rules/scoreRanges';
import { useTranslation } from 'react-i18next';
import { useFormat } from '#localization/useFormat.ts';

interface ScoreWording {
  /** For example: "Runs from 0 to 100. Higher is better." With no `scaleId`, of the total. */
  range: (scaleId?: string) => string;
  /** For example: "Pain, Sleep, 9 questions". */
  members: (memberIds: string[]) => string;
}

export function useScoreWording(questionnaire: Questionnaire): ScoreWording {
  const { t } = useTranslation();
  const format = useFormat();
  const { questions, scales = [] } = questionnaire;

  return {
    range(scaleId) {
      const range = scoreRangeOf(questionnaire, scaleId);
      const ends = range
        ? t('scoreForms.range', { min: format.number(range.min), max: format.number(range.max) })
        : t('scoreForms.noRange');
      const { isHigherBetter } = scales.find(({ id }) => id === scaleId) ?? questionnaire;
      if (isHigherBetter === undefined) return ends;
      return `${ends} ${t(isHigherBetter ? 'assessment.higherIsBetter' : 'assessment.lowerIsBetter')}`;
    },
    members(memberIds) {
      const isMember = ({ id }: { id: string }): boolean => memberIds.includes(id);
      const names = scales.filter(isMember).map(({ name }) => name);
      const count = questions.filter(isMember).length;
      if (count > 0 || names.length === 0) names.push(t('scoreForms.questions', { count }));
      return names.join(', ');
    },
  };
}
