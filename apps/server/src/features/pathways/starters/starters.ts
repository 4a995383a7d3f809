import type { Starter } from '@mendalong/shared/contracts/drafts';
import {
  pathwayDefinitionSchema,
  type PathwayDefinition,
} from '@mendalong/shared/contracts/pathways';
import heartFailure from './heartFailure.json' with { type: 'json' };
import kneeReplacement from './kneeReplacement.json' with { type: 'json' };

/** What a new pathway can begin as. The two samples are model-written, and name no drug or dose. */
export const starters: Record<Starter, PathwayDefinition> = {
  blank: { stages: [], contentItems: [], taskTemplates: [], assessments: [], alertRules: [] },
  kneeReplacement: pathwayDefinitionSchema.parse(kneeReplacement.definition),
  heartFailure: pathwayDefinitionSchema.parse(heartFailure.definition),
};
