import type { Starter } from '@mendalong/shared/contracts/drafts';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { colonoscopy } from './colonoscopy/pathway';
import { heartFailure } from './heartFailure/pathway';
import { kneeReplacement } from './kneeReplacement/pathway';

/** What a new pathway can begin as. The samples are model-written and model-translated, and name no drug or dose. */
export const starters: Record<Starter, PathwayDefinition> = {
  blank: { stages: [], contentItems: [], taskTemplates: [], assessments: [], alertRules: [] },
  kneeReplacement: kneeReplacement.definition,
  heartFailure: heartFailure.definition,
  colonoscopy: colonoscopy.definition,
};
