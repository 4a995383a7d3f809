import { requiredLineSchema } from '@mendalong/shared/contracts/fields';
import {
  subscaleSchema,
  type Question,
  type Questionnaire,
  type Subscale,
} from '@mendalong/shared/contracts/questions';
import { isRequired } from '@mendalong/shared/rules/answers';
import { readFineDecimal, readWholeNumber } from '@mendalong/shared/rules/numbers';
import { possibleRawScores, rawRange } from '@mendalong/shared/rules/possibleScores';
import { scaleProblem } from '@mendalong/shared/rules/scaleProblem';
import type { Problem } from '@mendalong/shared/text/problems';
import { z } from 'zod';
import { refuseField } from '#components/ui/refuseField.ts';
import { typedNumber } from '#components/ui/typedNumbers.ts';
import { including, isListed } from '../edits';
import { DIRECTIONS, isHigherBetterIn, toDirection } from './directions';
import { withMembersChanged, type MemberChanges } from './scoreEdits';
import { toTypedConversion, typedConversionSchema } from './typedConversion';

/** How many members must be answered. */
export const NEEDS = ['all', 'half', 'some'] as const;

/** How the sum or mean becomes the score. `rising` and `falling` both run from 0 to 100. */
export const SCALINGS = ['none', 'rising', 'falling', 'formula', 'table'] as const;
type Scaling = (typeof SCALINGS)[number];

const commonSchema = z.object({
  name: requiredLineSchema,
  memberIds: z.array(z.string()),
  method: subscaleSchema.shape.method,
  needs: z.enum(NEEDS),
  fewest: z.string(),
  maySkip: z.boolean().nullable(),
  evensPoints: z.boolean(),
  direction: z.enum(DIRECTIONS),
});
type Common = z.infer<typeof commonSchema>;

const fieldsSchema = z.discriminatedUnion('scaling', [
  commonSchema.extend({ scaling: z.enum(['none', 'rising', 'falling']) }),
  commonSchema.extend({
    scaling: z.literal('formula'),
    times: typedNumber(readFineDecimal),
    plus: typedNumber(readFineDecimal),
  }),
  commonSchema.extend({ scaling: z.literal('table'), conversion: typedConversionSchema }),
]);
export type TypedScale = z.input<typeof fieldsSchema>;

export interface CheckedScale {
  scale: Subscale;
  changes: MemberChanges;
}

export function withScale(
  questionnaire: Questionnaire,
  { scale, changes }: CheckedScale
): Questionnaire {
  const { scales = [] } = questionnaire;
  return { ...withMembersChanged(questionnaire, changes), scales: including(scales, scale) };
}

export function scorableQuestions({ questions }: Questionnaire): Question[] {
  return questions.filter(({ type }) => type !== 'text');
}

export function memberQuestions({ questions }: Questionnaire, memberIds: string[]): Question[] {
  return questions.filter(({ id }) => memberIds.includes(id));
}

export function mayAllBeSkipped(questions: Question[]): boolean {
  return questions.length > 0 && !questions.some(isRequired);
}

export function halfOf(memberIds: string[]): number {
  return Math.ceil(memberIds.length / 2);
}

/** A new scale is scored like the one before it, as the scales of one questionnaire mostly are. */
export function toTypedScale(questionnaire: Questionnaire, scale: Subscale): TypedScale {
  const { scales = [] } = questionnaire;
  const previous = isListed(scales, scale) ? undefined : scales.at(-1);
  const model = previous ?? scale;
  const possibleIds = [...scorableQuestions(questionnaire), ...scales].map(({ id }) => id);
  const skipsLikePrevious =
    previous && mayAllBeSkipped(memberQuestions(questionnaire, previous.memberIds));
  // It holds the fields of every scaling, so that trying another loses nothing that was typed.
  const typed = {
    name: scale.name,
    memberIds: [...new Set(scale.memberIds)].filter((id) => possibleIds.includes(id)),
    method: model.method,
    needs: needsOf(model),
    fewest: String(model.fewestAnswered ?? ''),
    maySkip: skipsLikePrevious ? true : null,
    evensPoints: false,
    direction: toDirection(model.isHigherBetter),
    scaling: scalingOf(questionnaire, model),
    times: String(model.transform?.times ?? 1),
    plus: String(model.transform?.plus ?? 0),
    conversion: toTypedConversion(
      scale.conversion?.length ? possibleRawScores(questionnaire, scale) : null,
      scale.conversion ?? []
    ),
  };
  return typed;
}

/** The sums that a table needs a score for, as the form now stands. */
export function sumsOfTyped(
  questionnaire: Questionnaire,
  scaleId: string,
  typed: Omit<Common, 'name' | 'direction'>
): number[] | null {
  const { scale, changes } = unscaled(scaleId, { ...typed, name: '', direction: 'unsaid' });
  return possibleRawScores(withMembersChanged(questionnaire, changes), scale);
}

export function typedScaleSchema(
  questionnaire: Questionnaire,
  scaleId: string
): z.ZodType<CheckedScale, TypedScale> {
  return fieldsSchema.transform((typed, context) => {
    const refuse = (field: string, problem: Problem): never =>
      refuseField(context, [field], problem);
    const { scale, changes } = unscaled(scaleId, typed);
    const changed = withScale(questionnaire, { scale, changes });
    const problem = scaleProblem(changed, scale);
    if (problem === 'scaleNeedsTooMany') return refuse('fewest', 'scaleFewestOutOfRange');
    if (problem) return refuse('memberIds', problem);
    if (scale.fewestAnswered === 0) return refuse('fewest', 'scaleFewestOutOfRange');

    switch (typed.scaling) {
      case 'none':
        return { scale, changes };
      case 'formula':
        return {
          scale: { ...scale, transform: { times: typed.times, plus: typed.plus } },
          changes,
        };
      case 'table':
        if (!possibleRawScores(changed, scale)) return refuse('scaling', 'conversionOpenEnded');
        if (typed.conversion.length === 0) return refuse('scaling', 'scaleTableEmpty');
        return { scale: { ...scale, conversion: typed.conversion }, changes };
      case 'rising':
      case 'falling': {
        const transform = presetsFor(changed, scale)?.[typed.scaling];
        if (!transform) return refuse('scaling', 'scaleWithoutRange');
        return { scale: { ...scale, transform }, changes };
      }
    }
  });
}

/** The scale with neither a transform nor a table. */
function unscaled(id: string, typed: Common): CheckedScale {
  const { name, memberIds, method, maySkip, evensPoints } = typed;
  const isHigherBetter = isHigherBetterIn(typed.direction);
  return {
    scale: { id, name, memberIds, method, fewestAnswered: fewestOf(typed), isHigherBetter },
    changes: { memberIds, maySkip, evensPoints },
  };
}

/** Zero where what was typed is no whole number. */
function fewestOf({ needs, fewest, memberIds }: Common): number | undefined {
  if (needs === 'all') return undefined;
  if (needs === 'half') return halfOf(memberIds);
  const read = readWholeNumber(fewest);
  return 'value' in read ? read.value : 0;
}

function needsOf({ fewestAnswered, memberIds }: Subscale): Common['needs'] {
  if (fewestAnswered === undefined) return 'all';
  return fewestAnswered === halfOf(memberIds) ? 'half' : 'some';
}

function scalingOf(questionnaire: Questionnaire, scale: Subscale): Scaling {
  const { transform, conversion } = scale;
  if (conversion?.length) return 'table';
  if (!transform) return 'none';
  const presets = presetsFor(questionnaire, scale);
  const isPreset = (name: 'rising' | 'falling'): boolean =>
    presets?.[name].times === transform.times && presets[name].plus === transform.plus;
  if (isPreset('rising')) return 'rising';
  return isPreset('falling') ? 'falling' : 'formula';
}

type Presets = Record<'rising' | 'falling', NonNullable<Subscale['transform']>>;

/** The two transforms that give 0 to 100. Null where the sum or mean has no two ends. */
function presetsFor(questionnaire: Questionnaire, scale: Subscale): Presets | null {
  const { min, max } = rawRange(questionnaire, scale) ?? { min: 0, max: 0 };
  if (!Number.isFinite(max - min) || max === min) return null;
  const times = 100 / (max - min);
  return {
    rising: { times, plus: 0 - min * times },
    falling: { times: -times, plus: max * times },
  };
}
