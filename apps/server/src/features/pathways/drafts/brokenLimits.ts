import {
  pathwayDocumentSchema,
  type PathwayDocument,
  type PathwayPart,
  type PathwayProblem,
} from '@mendalong/shared/contracts/drafts';
import {
  assessmentPart,
  contentPart,
  keyMeasurePart,
  optionPart,
  rulePart,
  stagePart,
  targetPart,
  taskPart,
  wholePart,
} from '@mendalong/shared/rules/pathwayParts';
import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import { InvalidInput } from '#errors/refusal';

/** Each limit of the contract that the draft breaks, with the item that breaks it. */
export function brokenLimits(document: PathwayDocument): PathwayProblem[] {
  const { definition } = document;
  const parts: Record<string, PathwayPart[]> = {
    stages: definition.stages.map(stagePart),
    contentItems: definition.contentItems.map(contentPart),
    taskTemplates: definition.taskTemplates.map(taskPart),
    assessments: definition.assessments.map(assessmentPart),
    alertRules: definition.alertRules.map((rule) => rulePart(definition, rule)),
    options: (definition.options ?? []).map(optionPart),
    targets: (definition.targets ?? []).map(targetPart),
    keyMeasures: (definition.keyMeasures ?? []).map((each) => keyMeasurePart(definition, each)),
  };

  return issuesIn(document).map(({ path, message }) => {
    // For example: definition, assessments, 0, questions, 2, text.
    const [, list, position, field, questionPosition] = path;
    const part = parts[String(list)]?.[Number(position)] ?? wholePart(document.name);
    if (field !== 'questions') return { ...part, problem: message };

    const question = definition.assessments[Number(position)]?.questions[Number(questionPosition)];
    return { ...part, problem: message, questionId: question?.id };
  });
}

/**
 * Refuses every value that breaks a limit, unless it is stored already. So after a limit has been
 * tightened, the items that break it can be put right one save at a time.
 */
export function refuseNewlyBrokenLimits(sent: PathwayDocument, stored: PathwayDocument): void {
  const storedIssues = issuesIn(stored);
  const newIssues = issuesIn(sent).filter(
    ({ message, input }) =>
      !storedIssues.some((old) => old.message === message && isDeepStrictEqual(old.input, input))
  );
  if (newIssues.length > 0) throw new InvalidInput(newIssues);
}

function issuesIn(document: PathwayDocument): z.core.$ZodIssue[] {
  return pathwayDocumentSchema.safeParse(document, { reportInput: true }).error?.issues ?? [];
}
