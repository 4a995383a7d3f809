import type { AlertRule, ReadingField } from '../contracts/alertRules';
import { ruleDaysSchema } from '../contracts/drafts';
import type { PathwayDefinition } from '../contracts/pathways';
import type { Question } from '../contracts/questions';
import { fieldOf } from '../readings/catalogue';
import type { Problem } from '../text/problems';
import { isBreachedBy } from './breaches';
import { offeredOptions } from './choices';
import { watchedBy } from './pathwayParts';
import { answerScale, scoreScale, type Scale } from './possibleScores';

const PERCENTAGES = Array.from({ length: 101 }, (_unused, percent) => percent);

/** A rule that can never be broken is a problem too: staff would trust an alarm that cannot ring. */
export function ruleProblem(definition: PathwayDefinition, rule: AlertRule): Problem | null {
  const { assessment, question } = watchedBy(definition, rule.watch);
  if (rule.optionIds && rule.watch.kind !== 'answer') return 'ruleChoiceRemoved';
  switch (rule.watch.kind) {
    case 'answer':
      if (!assessment) return 'ruleAssessmentRemoved';
      if (!question) return 'ruleQuestionRemoved';
      if (rule.optionIds) return choicesProblem(rule.optionIds, question);
      return reachProblem(rule, answerScale(question));
    case 'score':
      if (!assessment) return 'ruleAssessmentRemoved';
      if (assessment.questions.every(({ weight }) => weight === 0)) return 'ruleWithoutScore';
      return reachProblem(rule, scoreScale(assessment));
    case 'adherence':
      return reachProblem(rule, PERCENTAGES);
    case 'no_reading':
      return ruleDaysSchema.safeParse(rule.threshold).success ? null : 'daysOutOfRange';
    case 'out_of_range':
      return 'ruleBuiltIn';
    case 'reading':
      // A value outside the limits is never stored, and so is never judged.
      return reachProblem(rule, fieldOf(rule.watch.field));
    case 'rise':
      return differenceProblem(rule, rule.watch.field);
    case 'target': {
      const { field } = rule.watch;
      const isAsked = definition.targets?.some((target) => target.field === field);
      return isAsked ? differenceProblem(rule, field) : 'ruleTargetRemoved';
    }
    case 'task': {
      const { templateId } = rule.watch;
      const isListed = definition.taskTemplates.some(({ id }) => id === templateId);
      return isListed ? null : 'ruleTaskRemoved';
    }
    case 'unanswered':
      return assessment ? null : 'ruleAssessmentRemoved';
  }
}

function choicesProblem(optionIds: string[], question: Question): Problem | null {
  if (optionIds.length === 0) return 'ruleWithoutChoices';
  const offeredIds = offeredOptions(question).map(({ id }) => id);
  return optionIds.every((id) => offeredIds.includes(id)) ? null : 'ruleChoiceRemoved';
}

function differenceProblem(rule: AlertRule, field: ReadingField): Problem | null {
  const { min, max } = fieldOf(field);
  return Math.abs(rule.threshold) < max - min ? null : 'ruleOutOfReach';
}

function reachProblem(rule: AlertRule, scale: Scale): Problem | null {
  const candidates = Array.isArray(scale)
    ? scale
    : [scale.min, rule.threshold, scale.max].filter(
        (value) => value >= scale.min && value <= scale.max
      );
  return candidates.some((value) => isBreachedBy(rule, value)) ? null : 'ruleOutOfReach';
}
