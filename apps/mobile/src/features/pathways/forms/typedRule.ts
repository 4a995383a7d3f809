import {
  alertRuleSchema,
  readingFieldSchema,
  type AlertRule,
} from '@mendalong/shared/contracts/alertRules';
import { ruleDaysSchema } from '@mendalong/shared/contracts/drafts';
import { measurementTypeSchema } from '@mendalong/shared/contracts/measurements';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Units } from '@mendalong/shared/contracts/profile';
import type { Question } from '@mendalong/shared/contracts/questions';
import {
  readThreshold,
  showThreshold,
  thresholdUnit,
  unitOf,
  type Unit,
} from '@mendalong/shared/readings/units';
import { breakingOptions } from '@mendalong/shared/rules/alertingChoices';
import { chosenOptions, hasChoices } from '@mendalong/shared/rules/choices';
import type { TypedNumber } from '@mendalong/shared/rules/numbers';
import { watchedBy } from '@mendalong/shared/rules/pathwayParts';
import { ruleProblem } from '@mendalong/shared/rules/ruleProblem';
import { takesRun } from '@mendalong/shared/rules/runs';
import type { Problem } from '@mendalong/shared/text/problems';
import { z } from 'zod';
import { refuseField } from '#components/ui/refuseField.ts';
import { isListed } from '../edits';

export const WATCH_KINDS = [
  'answer',
  'score',
  'reading',
  'rise',
  'target',
  'no_reading',
  'task',
  'unanswered',
  'adherence',
] as const;

/** In place of a scale's id, where a rule on a score watches the total. */
export const THE_TOTAL = 'total';

/** The fields of every kind of watch, of which the form shows those for the chosen kind. */
const fieldsSchema = alertRuleSchema.omit({ watch: true, target: true }).extend({
  threshold: z.string(),
  inARow: z.string(),
  optionIds: z.array(z.string()),
  watch: z.object({
    kind: z.enum(WATCH_KINDS),
    assessmentId: z.string(),
    questionId: z.string(),
    scaleId: z.string(),
    field: readingFieldSchema,
    days: z.string(),
    direction: z.enum(['up', 'down']),
    templateId: z.string(),
    type: measurementTypeSchema,
  }),
});
export type TypedRule = z.input<typeof fieldsSchema>;

export function typedThresholdUnit({ kind, field }: TypedRule['watch'], units: Units): Unit | null {
  return kind === 'reading' || kind === 'rise' || kind === 'target' ? unitOf(field, units) : null;
}

export function watchesAssessment({ kind }: TypedRule['watch']): boolean {
  return kind === 'answer' || kind === 'score' || kind === 'unanswered';
}

/** These rules count what did not happen. */
export function countsLapse({ kind }: TypedRule['watch']): boolean {
  return kind === 'task' || kind === 'unanswered';
}

/** The watched question, if it has choices. They are then ticked, and no threshold is typed. */
export function questionWithChoices(
  definition: PathwayDefinition,
  { kind, assessmentId, questionId }: TypedRule['watch']
): Question | undefined {
  if (kind !== 'answer') return undefined;
  const { question } = watchedBy(definition, { kind, assessmentId, questionId });
  return hasChoices(question) ? question : undefined;
}

/** These two rules are for staff alone. */
export function takesAdvice({ kind }: TypedRule['watch']): boolean {
  return kind !== 'no_reading' && kind !== 'adherence';
}

export function needsAction({ watch, advice }: Pick<TypedRule, 'watch' | 'advice'>): boolean {
  return takesAdvice(watch) && advice.trim() !== '';
}

export function toTypedRule(
  rule: AlertRule,
  definition: PathwayDefinition,
  units: Units
): TypedRule {
  const { watch } = rule;
  const { assessment, question, scale } = watchedBy(definition, watch);
  const threshold = showThreshold(rule.threshold, watch.kind, thresholdUnit(watch, units));
  const hasThreshold =
    isListed(definition.alertRules, rule) && !rule.optionIds && !hasChoices(question);
  return {
    ...rule,
    threshold: hasThreshold ? String(threshold) : '',
    optionIds: breakingOptions(rule, question).map(({ id }) => id),
    inARow: String(rule.inARow ?? 1),
    watch: {
      kind: WATCH_KINDS.find((kind) => kind === watch.kind) ?? 'reading',
      assessmentId: assessment?.id ?? '',
      questionId: question?.id ?? '',
      scaleId: watch.kind === 'score' && watch.scaleId ? (scale?.id ?? '') : THE_TOTAL,
      field: 'field' in watch ? watch.field : 'weight',
      days: 'days' in watch ? String(watch.days) : '',
      type: 'type' in watch ? watch.type : 'weight',
      direction: ('direction' in watch && watch.direction) || 'up',
      templateId:
        definition.taskTemplates.find(({ id }) => watch.kind === 'task' && id === watch.templateId)
          ?.id ?? '',
    },
  };
}

export function typedRuleSchema(
  opened: AlertRule,
  definition: PathwayDefinition,
  units: Units
): z.ZodType<AlertRule, TypedRule> {
  function thresholdOf({ threshold, watch }: TypedRule): TypedNumber {
    const unit = typedThresholdUnit(watch, units);
    // 2 kg is shown as 4.4 lb, and must not come back as 1.996 kg when only the advice is edited.
    const isUntouched =
      unit !== null &&
      unit === thresholdUnit(opened.watch, units) &&
      threshold === String(showThreshold(opened.threshold, watch.kind, unit));
    return isUntouched ? { value: opened.threshold } : readThreshold(threshold, watch.kind, unit);
  }

  function choicesOf(typed: TypedRule, question: Question): Partial<AlertRule> {
    const optionIds = chosenOptions(question, typed.optionIds).map(({ id }) => id);
    // A rule that compares points keeps doing so, unless the ticked choices were changed.
    const keepsPoints =
      !opened.optionIds &&
      question === watchedBy(definition, opened.watch).question &&
      optionIds.join() === toTypedRule(opened, definition, units).optionIds.join();
    const { operator, threshold } = opened;
    return { operator, threshold, optionIds: keepsPoints ? undefined : optionIds };
  }

  return fieldsSchema
    .transform((typed, context): unknown => {
      checkWatch(typed.watch, context);
      if (needsAction(typed) && !typed.action) {
        refuseField(context, ['action'], 'choiceRequired');
      }
      const rule = {
        ...typed,
        watch: watchOf(typed.watch),
        inARow: inARowOf(typed, context),
        action: needsAction(typed) ? typed.action : undefined,
      };
      const question = questionWithChoices(definition, typed.watch);
      if (question) return { ...rule, ...choicesOf(typed, question) };

      const threshold = thresholdOf(typed);
      if ('problem' in threshold) return refuseField(context, ['threshold'], threshold.problem);
      return { ...rule, threshold: threshold.value, optionIds: undefined };
    })
    .pipe(alertRuleSchema)
    .transform((rule, context) => {
      const problem = ruleProblem(definition, rule);
      if (problem) refuseField(context, fieldWith(problem, definition, rule), problem);
      return rule;
    });
}

/** The field under which a problem is shown. */
function fieldWith(
  problem: Problem,
  definition: PathwayDefinition,
  { watch }: AlertRule
): string[] {
  if (problem === 'ruleTargetRemoved') return ['watch', 'field'];
  if (problem === 'ruleAssessmentNeverDue') return ['watch', 'assessmentId'];
  if (problem === 'ruleOnFreeText') return ['watch', 'questionId'];
  if (problem === 'ruleTaskAsNeeded') return ['watch', 'templateId'];
  return [hasChoices(watchedBy(definition, watch).question) ? 'optionIds' : 'threshold'];
}

/** A rise is stored with no direction, so that saving an old rule again does not change it. */
function watchOf({ direction, days, scaleId, ...watch }: TypedRule['watch']): object {
  const isPlainRise = watch.kind === 'rise' && direction === 'up';
  return {
    ...watch,
    days: Number(days),
    ...(!isPlainRise && { direction }),
    ...(scaleId !== THE_TOTAL && { scaleId }),
  };
}

/** Undefined where one breach is enough. */
function inARowOf({ watch, inARow }: TypedRule, context: z.RefinementCtx): number | undefined {
  const count = inARow.trim() === '' ? 1 : Number(inARow);
  if (!takesRun(watch) || count === 1) return undefined;
  if (!alertRuleSchema.shape.inARow.safeParse(count).success) {
    refuseField(context, ['inARow'], 'runOutOfRange');
  }
  return count;
}

function checkWatch(watch: TypedRule['watch'], context: z.RefinementCtx): void {
  const { kind, assessmentId, questionId, templateId, days } = watch;
  if (kind === 'task' && templateId === '') {
    refuseField(context, ['watch', 'templateId'], 'choiceRequired');
  }
  if (watchesAssessment(watch) && assessmentId === '') {
    refuseField(context, ['watch', 'assessmentId'], 'choiceRequired');
  }
  if (kind === 'answer' && questionId === '') {
    refuseField(context, ['watch', 'questionId'], 'choiceRequired');
  }
  if (kind === 'score' && assessmentId !== '' && watch.scaleId === '') {
    refuseField(context, ['watch', 'scaleId'], 'choiceRequired');
  }
  if (kind === 'rise' && !ruleDaysSchema.safeParse(Number(days)).success) {
    refuseField(context, ['watch', 'days'], 'daysOutOfRange');
  }
}
