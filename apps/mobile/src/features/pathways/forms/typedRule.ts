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
import { z } from 'zod';
import { isListed } from '../edits';

export const WATCH_KINDS = [
  'answer',
  'score',
  'reading',
  'rise',
  'no_reading',
  'adherence',
] as const;

/** The fields of every kind of watch, of which the form shows those for the chosen kind. */
const fieldsSchema = alertRuleSchema.omit({ watch: true }).extend({
  threshold: z.string(),
  optionIds: z.array(z.string()),
  watch: z.object({
    kind: z.enum(WATCH_KINDS),
    assessmentId: z.string(),
    questionId: z.string(),
    field: readingFieldSchema,
    days: z.string(),
    type: measurementTypeSchema,
  }),
});
export type TypedRule = z.input<typeof fieldsSchema>;

export function typedThresholdUnit({ kind, field }: TypedRule['watch'], units: Units): Unit | null {
  return kind === 'reading' || kind === 'rise' ? unitOf(field, units) : null;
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

/** Advice is shown after an entry, and these two rules are broken by a lack of entries. */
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
  const { assessment, question } = watchedBy(definition, watch);
  const threshold = showThreshold(rule.threshold, watch.kind, thresholdUnit(watch, units));
  const hasThreshold =
    isListed(definition.alertRules, rule) && !rule.optionIds && !hasChoices(question);
  return {
    ...rule,
    threshold: hasThreshold ? String(threshold) : '',
    optionIds: breakingOptions(rule, question).map(({ id }) => id),
    watch: {
      kind: WATCH_KINDS.find((kind) => kind === watch.kind) ?? 'reading',
      assessmentId: assessment?.id ?? '',
      questionId: question?.id ?? '',
      field: 'field' in watch ? watch.field : 'weight',
      days: 'days' in watch ? String(watch.days) : '',
      type: 'type' in watch ? watch.type : 'weight',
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
        context.addIssue({ code: 'custom', path: ['action'], message: 'choiceRequired' });
      }
      const rule = {
        ...typed,
        watch: { ...typed.watch, days: Number(typed.watch.days) },
        action: needsAction(typed) ? typed.action : undefined,
      };
      const question = questionWithChoices(definition, typed.watch);
      if (question) return { ...rule, ...choicesOf(typed, question) };

      const threshold = thresholdOf(typed);
      if ('problem' in threshold) {
        context.addIssue({ code: 'custom', path: ['threshold'], message: threshold.problem });
        return z.NEVER;
      }
      return { ...rule, threshold: threshold.value, optionIds: undefined };
    })
    .pipe(alertRuleSchema)
    .transform((rule, context) => {
      const problem = ruleProblem(definition, rule);
      const field = hasChoices(watchedBy(definition, rule.watch).question)
        ? 'optionIds'
        : 'threshold';
      if (problem) context.addIssue({ code: 'custom', path: [field], message: problem });
      return rule;
    });
}

function checkWatch(
  { kind, assessmentId, questionId, days }: TypedRule['watch'],
  context: z.RefinementCtx
): void {
  if ((kind === 'answer' || kind === 'score') && assessmentId === '') {
    context.addIssue({
      code: 'custom',
      path: ['watch', 'assessmentId'],
      message: 'choiceRequired',
    });
  }
  if (kind === 'answer' && questionId === '') {
    context.addIssue({ code: 'custom', path: ['watch', 'questionId'], message: 'choiceRequired' });
  }
  if (kind === 'rise' && !ruleDaysSchema.safeParse(Number(days)).success) {
    context.addIssue({ code: 'custom', path: ['watch', 'days'], message: 'daysOutOfRange' });
  }
}
