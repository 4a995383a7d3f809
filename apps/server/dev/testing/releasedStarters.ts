import { pathwayDefinitionSchema } from '@mendalong/shared/contracts/pathways';
import heartFailure from './starters-0.1.0/heartFailure.json' with { type: 'json' };
import kneeReplacement from './starters-0.1.0/kneeReplacement.json' with { type: 'json' };

/** The starters as the first release had them, which clinics still run. They never change. */
export const releasedStarters = {
  kneeReplacement: pathwayDefinitionSchema.parse(kneeReplacement.definition),
  heartFailure: pathwayDefinitionSchema.parse(heartFailure.definition),
};
