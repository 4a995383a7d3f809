import type { Observation } from '@medplum/fhirtypes';
import { countedPointOf } from '@mendalong/shared/rules/placement';
import { resultsOf, type Result } from '@mendalong/shared/rules/responseResults';
import { scoreTitleOf } from '@mendalong/shared/rules/scoring';
import {
  describeDirection,
  describeUncounted,
  responseWords,
} from '@mendalong/shared/text/responseWords';
import type { StoredResponse } from '#features/today/responses/responses.repository';
import type { Episode } from '../episodes.repository';
import { hashedId, referenceTo, ucum, unlessEmpty, urnOf } from './elements';
import { categoryOf, observed } from './observation';
import { responseIdOf } from './questionnaireResponse';

const ABSENT_REASONS = 'http://terminology.hl7.org/CodeSystem/data-absent-reason';

/** One for the total, if the assessment has one, and one for each scale. */
export function scoreObservationsOf(episode: Episode, response: StoredResponse): Observation[] {
  const timePoint = countedPointOf(response.placement);
  const uncounted = describeUncounted(response.placement, 'en');

  return resultsOf(response).map(({ scaleId, isHigherBetter, score }) => {
    const notes = [describeDirection(isHigherBetter, 'en'), uncounted];
    return observed(episode, response.author, {
      id: hashedId(`score${episode.enrolmentId}${response.id}${scaleId ?? ''}`),
      category: categoryOf('survey'),
      code: {
        coding: scaleId ? [{ system: urnOf(response.assessmentId), code: scaleId }] : undefined,
        text: scoreTitleOf(response, scaleId),
      },
      effectiveDateTime: response.submittedAt,
      ...valueOf(score),
      note: unlessEmpty(notes.flatMap((text) => (text ? { text } : []))),
      component: timePoint
        ? [{ code: { text: 'Time point' }, valueString: timePoint.name }]
        : undefined,
      derivedFrom: [referenceTo('QuestionnaireResponse', responseIdOf(episode, response))],
    });
  });
}

function valueOf(score: Result['score']): Pick<Observation, 'valueQuantity' | 'dataAbsentReason'> {
  if (typeof score === 'number') return { valueQuantity: ucum(score, 'score', '{score}') };
  const coding = [{ system: ABSENT_REASONS, code: score === 'blank' ? 'unknown' : 'error' }];
  return { dataAbsentReason: { coding, text: responseWords.en.noScore[score] } };
}
