import { z } from 'zod';
import type { Problem } from '../text/problems';
import { fhirQuestionnaireSchema, type FhirQuestionnaire } from './fhirQuestionnaire';

export interface FileProblem {
  problem: Problem;
  /** Completes the problem's sentence: the kind of resource, or the place in the file. */
  detail?: string;
}

const resourceSchema = z.looseObject({
  resourceType: z.string(),
  title: z.string().optional().catch(undefined),
  name: z.string().optional().catch(undefined),
  id: z.string().optional().catch(undefined),
});
type Resource = z.infer<typeof resourceSchema>;

/** It is checked only once it is chosen, so that a fault in another does not refuse it. */
export interface FoundQuestionnaire {
  title: string;
  resource: Resource;
  /** The ValueSets and CodeSystems that stand beside it in the file. */
  answerLists: Resource[];
}

/** These characters appear when a file that is not UTF-8 is decoded. They would garble the questions. */
const UNDECODED = /[\0\ufffd]/;

/** The file is one Questionnaire, or a Bundle, a list or a map that holds some. */
export function questionnairesIn(text: string): FoundQuestionnaire[] | FileProblem {
  if (UNDECODED.test(text)) return { problem: 'fileNotUtf8' };
  let resources: Resource[];
  try {
    // Trimming also removes the byte-order mark that Windows puts first.
    resources = resourcesIn(JSON.parse(text.trim(), withoutNulls));
  } catch {
    return { problem: 'fileNotJson' };
  }

  const [first] = resources;
  if (!first) return { problem: 'fileNotFhir' };
  const answerLists = ofKind(resources, 'ValueSet', 'CodeSystem');
  const found = ofKind(resources, 'Questionnaire').map((resource) => ({
    title: resource.title ?? resource.name ?? resource.id ?? '',
    resource,
    answerLists,
  }));
  return found.length > 0 ? found : { problem: 'fileOtherResource', detail: first.resourceType };
}

export function readQuestionnaire({
  resource,
  answerLists,
}: FoundQuestionnaire): FhirQuestionnaire | FileProblem {
  const contained = [resource.contained ?? [], answerLists].flat();
  const read = fhirQuestionnaireSchema.safeParse({ ...resource, contained });
  if (read.success) return read.data;
  return { problem: 'fileMalformed', detail: z.core.toDotPath(read.error.issues[0]?.path ?? []) };
}

/** FHIR leaves an empty field out, but many programs write null for it. */
function withoutNulls(_key: string, value: unknown): unknown {
  if (Array.isArray(value)) return value.filter((entry) => entry !== undefined);
  return value ?? undefined;
}

function resourcesIn(json: unknown): Resource[] {
  if (typeof json !== 'object' || json === null) return [];
  const resource = resourceSchema.safeParse(json).data;
  if (resource && resource.resourceType !== 'Bundle') return [resource];
  return Object.values(json).flatMap(resourcesIn);
}

function ofKind(resources: Resource[], ...kinds: string[]): Resource[] {
  return resources.filter(({ resourceType }) => kinds.includes(resourceType));
}
