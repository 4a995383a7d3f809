import { z } from 'zod';

// The parts of a FHIR R4 Questionnaire that the import reads. A list that is left out is empty.

const extensionsSchema = z
  .array(
    z.object({
      url: z.string(),
      valueBoolean: z.boolean().optional(),
      valueDecimal: z.number().optional(),
      valueInteger: z.number().optional(),
      valueCoding: z
        .object({ code: z.string().optional(), display: z.string().optional() })
        .optional(),
      valueCodeableConcept: z
        .object({ coding: z.array(z.object({ code: z.string().optional() })).default([]) })
        .optional(),
    })
  )
  .default([]);
type Extension = z.infer<typeof extensionsSchema>[number];

const codingSchema = z.object({
  extension: extensionsSchema,
  system: z.string().optional(),
  code: z.string().optional(),
  display: z.string().optional(),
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
});

const containedSchema = z.object({
  resourceType: z.string(),
  id: z.string().optional(),
  url: z.string().optional(),
  concept: conceptsSchema,
  compose: z.object({ include: z.array(includeSchema), exclude: unreadListSchema }).optional(),
  expansion: z.object({ contains: conceptsSchema }).optional(),
});
export type ContainedResource = z.infer<typeof containedSchema>;

const answerOptionSchema = z.object({
  extension: extensionsSchema,
  valueCoding: codingSchema.optional(),
  valueString: z.string().optional(),
  valueInteger: z.number().optional(),
});

const itemSchema = z.object({
  extension: extensionsSchema,
  modifierExtension: unreadListSchema,
  linkId: z.string().default(''),
  text: z.string().trim().default(''),
  type: z.string(),
  required: z.boolean().default(false),
  repeats: z.boolean().default(false),
  readOnly: z.boolean().default(false),
  enableWhen: unreadListSchema,
  answerValueSet: z.string().optional(),
  answerOption: z.array(answerOptionSchema).default([]),
  get item(): z.ZodDefault<z.ZodArray<typeof itemSchema>> {
    return z.array(itemSchema).default([]);
  },
});
export type Item = z.infer<typeof itemSchema>;

export const fhirQuestionnaireSchema = z.object({
  title: z.string().optional(),
  name: z.string().optional(),
  language: z.string().optional(),
  copyright: z.string().default(''),
  contained: z.array(containedSchema).default([]),
  item: z.array(itemSchema).default([]),
});
export type FhirQuestionnaire = z.infer<typeof fhirQuestionnaireSchema>;

export interface Extensible {
  extension: Extension[];
}

/** Matches the last part of the extension's URL, which is the same in FHIR and in guides built on it. */
export function extensionNamed(element: Extensible, ...names: string[]): Extension | undefined {
  return element.extension.find(({ url }) => names.some((name) => url.endsWith(`/${name}`)));
}

export function numberNamed(element: Extensible, ...names: string[]): number | null {
  const extension = extensionNamed(element, ...names);
  return extension?.valueDecimal ?? extension?.valueInteger ?? null;
}
