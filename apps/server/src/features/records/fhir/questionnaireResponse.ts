import type {
  Extension,
  QuestionnaireResponse,
  QuestionnaireResponseItemAnswer,
} from '@medplum/fhirtypes';
import type { Answer, Question } from '@mendalong/shared/contracts/questions';
import { chosenOptions } from '@mendalong/shared/rules/choices';
import type { Episode } from '../episodes.repository';
import { personOf, referenceTo, unlessEmpty, urnOf } from './elements';
import type { ResponseEntry } from './entries.repository';

const EXTENSIONS = 'http://hl7.org/fhir/StructureDefinition';

/** The receiver cannot look our questionnaire up, so its title travels beside its address. */
interface TitledResponse extends QuestionnaireResponse {
  _questionnaire: { extension: Extension[] };
}

export function questionnaireResponseOf(episode: Episode, response: ResponseEntry): TitledResponse {
  return {
    resourceType: 'QuestionnaireResponse',
    id: response.id,
    basedOn: [referenceTo('CarePlan', episode.enrolmentId)],
    questionnaire: `${urnOf(response.assessmentId)}|${response.versionId}`,
    _questionnaire: { extension: [{ url: `${EXTENSIONS}/display`, valueString: response.title }] },
    status: 'completed',
    subject: referenceTo('Patient', episode.patientId),
    authored: response.submittedAt,
    author: personOf(episode, response.author),
    item: response.questions.map((question) => ({
      linkId: question.id,
      text: [question.introduction, question.text].filter(Boolean).join('\n'),
      answer: unlessEmpty(answersTo(question, response.answers[question.id])),
    })),
  };
}

function answersTo(
  question: Question,
  answer: Answer | undefined
): QuestionnaireResponseItemAnswer[] {
  if (typeof answer !== 'number') {
    return chosenOptions(question, answer).map((option) => ({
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
  }
  if (question.type !== 'number') return [{ valueInteger: answer }];
  if (question.unit !== '') return [{ valueQuantity: { value: answer, unit: question.unit } }];
  if (question.isWhole && Number.isInteger(answer)) return [{ valueInteger: answer }];
  return [{ valueDecimal: answer }];
}

function ordinalValueOf(points: number): Extension {
  return { url: `${EXTENSIONS}/ordinalValue`, valueDecimal: points };
}
