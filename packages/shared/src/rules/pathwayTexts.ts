import type { Assessment, ContentItem, PathwayDefinition } from '../contracts/pathways';
import type { Question } from '../contracts/questions';
import { isNoneOfThese } from './choices';

/** The keys of the pathway's own name and treatment, which are not part of its definition. */
export const NAME_KEY = 'name';
export const TREATMENT_KEY = 'treatment';

/** Gives the words to put in place of one text. */
type Rewording = (key: string, text: string) => string;

/**
 * A copy with every text that a patient can read reworded, in the pathway's order. This is the one
 * list of those texts: a field that is added here is translated, listed and reviewed.
 */
export function rewordPathway(definition: PathwayDefinition, reword: Rewording): PathwayDefinition {
  const { stages, taskTemplates, contentItems, assessments, alertRules, targets } = definition;
  const within = (id: string): Rewording => inside(reword, id);
  return {
    ...definition,
    alertRules: alertRules.map((rule) => ({
      ...rule,
      advice: within(rule.id)('advice', rule.advice),
    })),
    stages: stages.map((stage) => ({ ...stage, name: within(stage.id)('name', stage.name) })),
    taskTemplates: taskTemplates.map((task) => ({
      ...task,
      title: within(task.id)('title', task.title),
      instructions: within(task.id)('instructions', task.instructions),
    })),
    assessments: assessments.map((each) => rewordAssessment(each, within(each.id))),
    contentItems: contentItems.map((item) => rewordContent(item, within(item.id))),
    targets: targets?.map((target) => ({
      ...target,
      label: within(target.id)('label', target.label),
    })),
    keyMeasures: definition.keyMeasures?.map((measure) =>
      measure.kind === 'question'
        ? { ...measure, name: within(measure.id)('name', measure.name) }
        : measure
    ),
  };
}

/** An empty text has nothing to translate. */
function inside(reword: Rewording, id: string): Rewording {
  return (key, text) => (text === '' ? text : reword(`${id}/${key}`, text));
}

function rewordAssessment(assessment: Assessment, reword: Rewording): Assessment {
  const renamed = <Named extends { id: string; name: string }>(named: Named): Named => ({
    ...named,
    name: inside(reword, named.id)('name', named.name),
  });
  return {
    ...assessment,
    title: reword('title', assessment.title),
    timePoints: assessment.timePoints?.map(renamed),
    questions: assessment.questions.map((each) => rewordQuestion(each, inside(reword, each.id))),
    scales: assessment.scales?.map(renamed),
    reassurance: assessment.reassurance && reword('reassurance', assessment.reassurance),
  };
}

function rewordQuestion(question: Question, reword: Rewording): Question {
  const words = {
    introduction: question.introduction && reword('introduction', question.introduction),
    text: reword('text', question.text),
  };
  switch (question.type) {
    case 'single':
    case 'multi': {
      const options = question.options.map((option) => ({
        ...option,
        label: inside(reword, option.id)('label', option.label),
        isNone: isNoneOfThese(option),
      }));
      return { ...question, ...words, options };
    }
    case 'scale': {
      const lowLabel = reword('lowLabel', question.lowLabel);
      return {
        ...question,
        ...words,
        lowLabel,
        highLabel: reword('highLabel', question.highLabel),
      };
    }
    case 'number':
      return { ...question, ...words, unit: reword('unit', question.unit) };
    case 'text':
      return { ...question, ...words };
  }
}

function rewordContent(item: ContentItem, reword: Rewording): ContentItem {
  return {
    ...item,
    title: reword('title', item.title),
    body: reword('body', item.body),
    steps: item.steps.map((step, index) => reword(`step${index + 1}`, step)),
    repetitions: reword('repetitions', item.repetitions),
    captions: reword('captions', item.captions),
    pictures: item.pictures?.map((picture) => ({
      ...picture,
      description: inside(reword, picture.mediaId)('description', picture.description),
    })),
  };
}
