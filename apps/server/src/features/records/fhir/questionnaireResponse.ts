import type {
  Extension,
  QuestionnaireResponse,
  QuestionnaireResponseItemAnswer,
} from '@medplum/fhirtypes';
import type { Answer, Question } from '@mendalong/shared/contracts/questions';
import { answerProblem } from '@mendalong/shared/rules/answers';
import { chosenOptions } from '@mendalong/shared/rules/choices';
import { askedQuestions } from '@mendalong/shared/rules/conditions';
import { countedPointOf } from '@mendalong/shared/rules/placement';
import { straysIn } from '@mendalong/shared/text/responseWords';
import type { StoredResponse } from '#features/today/responses/responses.repository';
import type { Episode } from '../episodes.repository';
import { hashedId, personOf, referenceTo, unlessEmpty, urnOf } from './elements';

const EXTENSIONS = 'http://hl7.org/fhir/StructureDefinition';

/** The receiver cannot look our questionnaire up, so its title travels beside its address. */
interface TitledResponse extends QuestionnaireResponse {
  _questionnaire: { extension: Extension[] };
}

export function responseIdOf({ enrolmentId }: Episode, { id }: StoredResponse): string {
  return hashedId(`response${enrolmentId}${id}`);
}

export function questionnaireResponseOf(
  episode: Episode,
  response: StoredResponse
): TitledResponse {
  const timePoint = countedPointOf(response.placement);
  return {
    resourceType: 'QuestionnaireResponse',
    id: responseIdOf(episode, response),
    meta: timePoint
      ? {
          tag: [
            { system: urnOf(response.assessmentId), code: timePoint.id, display: timePoint.name },
          ],
        }
      : undefined,
    basedOn: [referenceTo('CarePlan', episode.enrolmentId)],
    questionnaire: `${urnOf(response.assessmentId)}|${response.versionId}`,
    _questionnaire: { extension: [{ url: `${EXTENSIONS}/display`, valueString: response.title }] },
    status: wasStopped(response) ? 'stopped' : 'completed',
    subject: referenceTo('Patient', episode.patientId),
    authored: response.submittedAt,
    author: personOf(episode, response.author),
    item: askedQuestions(response.questions, response.answers).map((question) => ({
      linkId: question.id,
      text: [question.introduction, question.text].filter(Boolean).join('\n'),
      answer: unlessEmpty(answersTo(question, response.answers[question.id])),
    })),
  };
}

function wasStopped({ questions, answers, placement }: StoredResponse): boolean {
  const lacksAnswer = askedQuestions(questions, answers).some(
    (question) => answerProblem(question, answers[question.id]) === 'answerRequired'
  );
  return lacksAnswer || placement?.isUnfinished === true;
}

/** An answer that does not fit its question goes out as it came, in a type that can hold it. */
function answersTo(
  question: Question,
  answer: Answer | undefined
): QuestionnaireResponseItemAnswer[] {
  if (typeof answer === 'number') return [numberIn(question, answer)];
  const choices = chosenOptions(question, answer).map((option) => ({
    valueCoding: {
      // A receiver may add up every point that it is given.
      extension:
        question.weight === 0 || option.points === null
          ? undefined
          : [ordinalValueOf(option.points)],
      system: urnOf(question.id),
      code: option.id,
      display: option.label,
    },
  }));
  return [...choices, ...straysIn(question, answer).map((valueString) => ({ valueString }))];
}

function numberIn(question: Question, answer: number): QuestionnaireResponseItemAnswer {
  if (question.type === 'number' && question.unit !== '') {
    return { valueQuantity: { value: answer, unit: question.unit } };
  }
  const takesWhole = question.type !== 'number' || question.isWhole;
  return takesWhole && Number.isInteger(answer)
    ? { valueInteger: answer }
    : { valueDecimal: answer };
}

function ordinalValueOf(points: number): Extension {
  return { url: `${EXTENSIONS}/ordinalValue`, valueDecimal: points };
}
