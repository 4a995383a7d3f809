import { z } from 'zod';

// The parts of a FHIR Questionnaire that the import reads, in STU3, R4 and R5. A list that is left
// out is empty.

const bareCodingSchema = z.object({
  system: z.string().optional(),
  code: z.string().optional(),
  display: z.string().optional(),
});

const numberValueSchema = z.object({
  valueDecimal: z.number().optional(),
  valueInteger: z.number().optional(),
});

const simpleExtensionSchema = z.object({
  url: z.string().default(''),
  ...numberValueSchema.shape,
  valueBoolean: z.boolean().optional(),
  valueCode: z.string().optional(),
  valueString: z.string().optional(),
  valueMarkdown: z.string().optional(),
  valueCoding: bareCodingSchema.optional(),
  valueCodeableConcept: z.object({ coding: z.array(bareCodingSchema).default([]) }).optional(),
  valueExpression: z
    .object({ name: z.string().optional(), expression: z.string().default('') })
    .optional(),
});

/** A translation is an extension that holds two more: its language and its words. */
const extensionsSchema = z
  .array(simpleExtensionSchema.extend({ extension: z.array(simpleExtensionSchema).default([]) }))
  .default([]);

/** FHIR keeps the translations and the markup of a field `text` beside it, in `_text`. */
const companionSchema = z.object({ extension: extensionsSchema }).optional();

const codingSchema = bareCodingSchema.extend({
  extension: extensionsSchema,
  _display: companionSchema,
  designation: z
    .array(z.object({ language: z.string().optional(), value: z.string().optional() }))
    .default([]),
  property: z.array(numberValueSchema.extend({ code: z.string().optional() })).default([]),
});
export type Coding = z.infer<typeof codingSchema>;

/** A CodeSystem nests these under `concept`, and a ValueSet's expansion under `contains`. */
export interface Concept extends Coding {
  abstract: boolean;
  concept: Concept[];
  contains: Concept[];
}

const conceptsSchema: z.ZodType<Concept[]> = z
  .array(
    z.lazy(() =>
      codingSchema.extend({
        abstract: z.boolean().default(false),
        concept: conceptsSchema,
        contains: conceptsSchema,
      })
    )
  )
  .default([]);

const unreadListSchema = z.array(z.unknown()).default([]);

const includeSchema = z.object({
  system: z.string().optional(),
  concept: conceptsSchema,
  valueSet: unreadListSchema,
  filter: unreadListSchema,
});

const containedSchema = z.object({
  resourceType: z.string(),
  id: z.string().optional(),
  url: z.string().optional(),
  content: z.unknown().optional(),
  concept: conceptsSchema,
  compose: z
    .object({ include: z.array(includeSchema).default([]), exclude: unreadListSchema })
    .optional(),
  expansion: z.object({ contains: conceptsSchema }).optional(),
});
export type ContainedResource = z.infer<typeof containedSchema>;

const answerOptionSchema = z.object({
  extension: extensionsSchema,
  valueCoding: codingSchema.optional(),
  valueString: z.string().optional(),
  _valueString: companionSchema,
  valueInteger: z.number().optional(),
});

const enableWhenSchema = z.object({
  question: z.string().default(''),
  // STU3 has no operator, and says `hasAnswer` in place of `exists`.
  operator: z.string().default('='),
  hasAnswer: z.boolean().optional(),
  answerBoolean: z.boolean().optional(),
  answerDecimal: z.number().optional(),
  answerInteger: z.number().optional(),
  answerString: z.string().optional(),
  answerCoding: bareCodingSchema.optional(),
});
export type EnableWhen = z.infer<typeof enableWhenSchema>;

const itemSchema = z.object({
  extension: extensionsSchema,
  modifierExtension: unreadListSchema,
  linkId: z.string().default(''),
  text: z.string().trim().default(''),
  _text: companionSchema,
  code: z.array(codingSchema).default([]),
  type: z.string(),
  required: z.boolean().default(false),
  repeats: z.boolean().default(false),
  readOnly: z.boolean().default(false),
  enableWhen: z.array(enableWhenSchema).default([]),
  enableBehavior: z.string().default('any'),
  answerConstraint: z.string().default('optionsOnly'),
  answerValueSet: z.string().optional(),
  answerOption: z.array(answerOptionSchema).default([]),
  // STU3's names for the two above.
  options: z.object({ reference: z.string().optional() }).optional(),
  option: z.array(answerOptionSchema).default([]),
  get item(): z.ZodDefault<z.ZodArray<typeof itemSchema>> {
    return z.array(itemSchema).default([]);
  },
});
export type Item = z.infer<typeof itemSchema>;

export const fhirQuestionnaireSchema = z.object({
  extension: extensionsSchema,
  title: z.string().optional(),
  _title: companionSchema,
  name: z.string().optional(),
  language: z.string().optional(),
  copyright: z.string().default(''),
  contained: z.array(containedSchema).default([]),
  item: z.array(itemSchema).default([]),
});
export type FhirQuestionnaire = z.infer<typeof fhirQuestionnaireSchema>;

export interface Extensible {
  extension?: Extension[];
}

type Extension = z.infer<typeof simpleExtensionSchema> & Extensible;

/** Matches the last part of the extension's URL, which is the same in FHIR and in guides built on it. */
export function extensionsNamed(element: Extensible | undefined, ...names: string[]): Extension[] {
  const extensions = element?.extension ?? [];
  return extensions.filter(({ url }) => names.some((name) => `/${url}`.endsWith(`/${name}`)));
}

export function extensionNamed(
  element: Extensible | undefined,
  ...names: string[]
): Extension | undefined {
  return extensionsNamed(element, ...names)[0];
}

export function numberNamed(element: Extensible, ...names: string[]): number | null {
  const extension = extensionNamed(element, ...names);
  return extension?.valueDecimal ?? extension?.valueInteger ?? null;
}
