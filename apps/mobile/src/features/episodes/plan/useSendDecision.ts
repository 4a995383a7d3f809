import type { Decision } from '@mendalong/shared/contracts/ownChanges';
import { useRef } from 'react';
import { useClientId } from '#hooks/useClientId.ts';
import { refusalCode } from '#services/api/apiError.ts';
import { makeOwnChange, tailoredPlanQuery } from '#services/api/tailoredPlan.ts';
import { useCache, useStores } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';

/**
 * Sends a decision from a form that was opened on the Plan screen. Call it in that form. A second
 * try after a lost reply makes no second change. If a colleague or a publish has changed the plan
 * since the form opened, the first try is refused, and the next is made on the plan as it now stands.
 */
export function useSendDecision(enrolmentId: string): (decision: Decision) => Promise<void> {
  const { api } = useStores();
  const markStale = useCache((cache) => cache.markStale);
  const clientIdOf = useClientId();
  const latestPlan = useKeptData(tailoredPlanQuery(enrolmentId)).data;
  const seenPlan = useRef(latestPlan);

  return async (decision) => {
    seenPlan.current ??= latestPlan;
    try {
      await makeOwnChange(api, enrolmentId, {
        clientId: clientIdOf(decision),
        seenRevision: seenPlan.current?.revision,
        seenVersionId: seenPlan.current?.versionId,
        decision,
      });
    } catch (error) {
      if (refusalCode(error) === 'plan_changed_meanwhile') seenPlan.current = undefined;
      throw error;
    } finally {
      markStale();
    }
  };
}
