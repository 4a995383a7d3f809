import {
  pathwayDocumentSchema,
  type PathwayDocument,
  type PathwayPart,
  type PathwayProblem,
} from '@mendalong/shared/contracts/drafts';
import {
  assessmentPart,
  contentPart,
  rulePart,
  stagePart,
  taskPart,
  wholePart,
} from '@mendalong/shared/rules/pathwayParts';

/** Each limit of the contract that the draft breaks, with the item that breaks it. */
export function brokenLimits(document: PathwayDocument): PathwayProblem[] {
  const { definition } = document;
  const parts: Record<string, PathwayPart[]> = {
    stages: definition.stages.map(stagePart),
    contentItems: definition.contentItems.map(contentPart),
    taskTemplates: definition.taskTemplates.map(taskPart),
    assessments: definition.assessments.map(assessmentPart),
    alertRules: definition.alertRules.map((rule) => rulePart(definition, rule)),
  };
  const issues = pathwayDocumentSchema.safeParse(document).error?.issues ?? [];
  return issues.map(({ path, message }) => {
    // For example: definition, assessments, 0, questions, 2, text.
    const [, list, position, field, questionPosition] = path;
    const part = parts[String(list)]?.[Number(position)] ?? wholePart(document.name);
    if (field !== 'questions') return { ...part, problem: message };

    const question = definition.assessments[Number(position)]?.questions[Number(questionPosition)];
    return { ...part, problem: message, questionId: question?.id };
  });
}
