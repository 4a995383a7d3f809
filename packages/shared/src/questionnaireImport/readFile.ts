import { z } from 'zod';
import type { Problem } from '../text/problems';
import { fhirQuestionnaireSchema, type FhirQuestionnaire } from './fhirQuestionnaire';

export interface FileProblem {
  problem: Problem;
  /** Completes the problem's sentence: the kind of resource, or the place in the file. */
  detail?: string;
}

const resourceSchema = z.object({ resourceType: z.string() });

/** These characters appear when a file that is not UTF-8 is decoded. They would garble the questions. */
const UNDECODED = /[\0\ufffd]/;

export function readQuestionnaireFile(text: string): FhirQuestionnaire | FileProblem {
  if (UNDECODED.test(text)) return { problem: 'fileNotUtf8' };
  try {
    // Trimming also removes the byte-order mark that Windows puts first.
    return readResource(JSON.parse(text.trim()));
  } catch {
    return { problem: 'fileNotJson' };
  }
}

function readResource(json: unknown): FhirQuestionnaire | FileProblem {
  const kind = resourceSchema.safeParse(json).data?.resourceType;
  if (kind === undefined) return { problem: 'fileNotFhir' };
  if (kind !== 'Questionnaire') return { problem: 'fileOtherResource', detail: kind };

  const read = fhirQuestionnaireSchema.safeParse(json);
  if (read.success) return read.data;
  return { problem: 'fileMalformed', detail: z.core.toDotPath(read.error.issues[0]?.path ?? []) };
}
