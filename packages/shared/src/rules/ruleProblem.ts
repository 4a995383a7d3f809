import { MOST_RULE_DAYS, type AlertRule, type ReadingField } from '../contracts/alertRules';
import { ruleDaysSchema } from '../contracts/drafts';
import type { Assessment, PathwayDefinition, TaskTemplate } from '../contracts/pathways';
import type { Question } from '../contracts/questions';
import { fieldOf } from '../readings/catalogue';
import type { Problem } from '../text/problems';
import { hasTotal } from './answers';
import { DAYS_BETWEEN_TURNS } from './waitingSpans';
import { isBreachedBy } from './breaches';
import { offeredOptions } from './choices';
import { watchedBy } from './pathwayParts';
import { possibleAnswers, possibleScores } from './possibleScores';
import { needsRun, takesRun } from './runs';
import { slotsOf } from './taskPlan';
import { valuesToTry, type ValueSet } from './valueSets';

const PERCENTAGES = Array.from({ length: 101 }, (_unused, percent) => percent);

/** A rule that can never be broken is a problem too: staff would trust an alarm that cannot ring. */
export function ruleProblem(definition: PathwayDefinition, rule: AlertRule): Problem | null {
  const { assessment, question, scale } = watchedBy(definition, rule.watch);
  if (rule.optionIds && rule.watch.kind !== 'answer') return 'ruleChoiceRemoved';
  if (needsRun(rule) && !takesRun(rule.watch)) return 'ruleTakesNoRun';
  if (rule.target !== undefined) return 'ruleHoldsTarget';
  switch (rule.watch.kind) {
    case 'answer':
      if (!assessment) return 'ruleAssessmentRemoved';
      if (!question) return 'ruleQuestionRemoved';
      if (question.type === 'text') return 'ruleOnFreeText';
      if (rule.optionIds) return choicesProblem(rule.optionIds, question);
      return reachProblem(rule, possibleAnswers(question));
    case 'score':
      if (!assessment) return 'ruleAssessmentRemoved';
      if (rule.watch.scaleId && !scale) return 'ruleScaleRemoved';
      if (!scale && !hasTotal(assessment)) return 'ruleWithoutScore';
      return reachProblem(rule, possibleScores(assessment, scale?.id));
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
      const template = definition.taskTemplates.find(({ id }) => id === templateId);
      if (!template) return 'ruleTaskRemoved';
      if (template.frequency === 'as_needed') return 'ruleTaskAsNeeded';
      return countProblem(rule, mostTurnsOf(template));
    }
    case 'unanswered':
      if (!assessment) return 'ruleAssessmentRemoved';
      if (assessment.isAnyTime) return 'ruleAssessmentNeverDue';
      return countProblem(rule, mostDaysAsked(assessment));
  }
}

/** For a rule that counts what did not happen. A patient who keeps to the plan has a count of 0. */
function countProblem(rule: AlertRule, highestCount: number): Problem | null {
  const { threshold } = rule;
  if (!Number.isInteger(threshold) || threshold < 0 || threshold > MOST_RULE_DAYS) {
    return 'ruleCountOutOfRange';
  }
  if (isBreachedBy(rule, 0)) return 'ruleBrokenByNothingMissed';
  return reachProblem(rule, { min: 0, max: highestCount });
}

function mostTurnsOf(template: TaskTemplate): number {
  const days = template.frequency === 'once' ? 1 : template.dayTo - template.dayFrom + 1;
  return days * slotsOf(template).length;
}

/** A one-off waits until it is answered, and any other until its last turn is over. */
function mostDaysAsked({ dueDayOffset, repeat, timePoints = [] }: Assessment): number {
  const days = timePoints.flatMap(({ opensDay, closesDay }) => [opensDay, closesDay]);
  if (days.length > 0) return Math.max(...days) - Math.min(...days) + 1;
  if (!repeat) return Infinity;
  return repeat.lastDay - dueDayOffset + DAYS_BETWEEN_TURNS[repeat.every];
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

function reachProblem(rule: AlertRule, possible: ValueSet): Problem | null {
  const candidates = valuesToTry(possible, rule.threshold);
  const breaking = candidates.filter((value) => isBreachedBy(rule, value));
  if (breaking.length === 0) return 'ruleOutOfReach';
  // "Above -1" is a way to hear of every entry, and pathways rely on it. "At least 0" is a slip.
  const includesThreshold = rule.operator === 'gte' || rule.operator === 'lte';
  return includesThreshold && breaking.length === candidates.length ? 'ruleAlwaysBroken' : null;
}
