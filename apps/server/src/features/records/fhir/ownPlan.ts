import type { Annotation, Goal } from '@medplum/fhirtypes';
import { READING_KINDS } from '@mendalong/shared/readings/catalogue';
import { roundTo } from '@mendalong/shared/rules/numbers';
import { describeChange, describeConfirmations } from '@mendalong/shared/text/ownChangeWords';
import type { Episode } from '../episodes.repository';
import { wordingFor } from '../summary/wording';
import { referenceTo, ucum } from './elements';

/** A reader who has chosen no units gets the stored ones. */
const STORED_UNITS = {};

/** The patient's targets. They are contained in the care plan, so their ids hold only there. */
export function goalsOf(episode: Episode): Goal[] {
  const { readings } = wordingFor(episode, 'en', STORED_UNITS);
  return episode.targets.flatMap(({ id, label, field, value }) => {
    const kind = READING_KINDS.find(({ fields }) => fields.some((each) => each.field === field));
    if (value === null || !kind) return [];
    const [unit, code] = kind.fhir.ucum;
    return {
      resourceType: 'Goal',
      id,
      lifecycleStatus: episode.dischargedOn ? 'cancelled' : 'active',
      description: { text: label },
      subject: referenceTo('Patient', episode.patientId),
      target: [
        {
          measure: { text: readings.field[field] },
          detailQuantity: ucum(roundTo(value, 2), unit, code),
        },
      ],
    };
  });
}

/** One note for each change that staff made for this patient, with who has confirmed it. */
export function changeNotesOf(episode: Episode): Annotation[] {
  const wording = wordingFor(episode, 'en', STORED_UNITS);
  return episode.changes.map((change) => ({
    authorString: change.madeByName ?? 'Deleted account',
    time: change.madeAt,
    text: [describeChange(change, wording), ...describeConfirmations(change, wording)].join('\n\n'),
  }));
}
