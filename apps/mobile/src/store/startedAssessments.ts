import { alertRuleSchema } from '@mendalong/shared/contracts/alertRules';
import {
  pendingAssessmentSchema,
  type PendingAssessment,
} from '@mendalong/shared/contracts/responses';
import { shapeOf } from '@mendalong/shared/contracts/stored';
import { DAY_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Vault } from '#services/storage/vault.ts';

/** For this long an answer still says how the patient is now. */
const FRESH_MS = 60 * MINUTE_MS;
/** A turn may stay open for months, and its answers must not be spread over them. */
const LONGEST_BREAK_MS = 7 * DAY_MS;

const startedSchema = z.object({
  enrolmentId: z.string(),
  /** As it was opened, so that a publish changes no question under the patient. */
  assessment: pendingAssessmentSchema.extend({ rules: z.array(alertRuleSchema) }),
  /** By question id, as chosen or typed. */
  inputs: z.record(z.string(), z.union([z.string(), z.number(), z.array(z.string())]).optional()),
  /** Among the questions that are asked. */
  position: z.int(),
  savedAt: z.number(),
});
export type StartedAssessment = z.infer<typeof startedSchema>;

interface StartedAssessments {
  /** Like the outbox, what is here waits on disk when the user's sign-in expires. */
  userId: string | null;
  /** At most one for each assessment of each space. */
  all: StartedAssessment[];
  load: (userId: string) => Promise<void>;
  unload: () => void;
  erase: () => Promise<void>;
  forgetSpace: (enrolmentId: string) => Promise<void>;
  /** With a full disk it is still kept until the app closes. */
  keep: (started: StartedAssessment) => void;
  discard: (enrolmentId: string, assessmentId: string) => void;
}

export type StartedAssessmentsStore = StoreApi<StartedAssessments>;

export function createStartedAssessmentsStore(vault: Vault): StartedAssessmentsStore {
  return createStore((set, get) => {
    const folder = (): string => `startedAssessments/${get().userId}/`;
    const without = (enrolmentId: string, assessmentId: string): StartedAssessment[] =>
      get().all.filter(
        (each) => each.enrolmentId !== enrolmentId || each.assessment.assessmentId !== assessmentId
      );

    return {
      userId: null,
      all: [],

      async load(userId) {
        const all = await vault.readAll(`startedAssessments/${userId}/`, shapeOf(startedSchema));
        set({ userId, all });
      },

      unload: () => set({ userId: null, all: [] }),

      erase() {
        set({ all: [] });
        return vault.removeAll(folder());
      },

      forgetSpace(enrolmentId) {
        set({ all: get().all.filter((each) => each.enrolmentId !== enrolmentId) });
        return vault.removeAll(`${folder()}${enrolmentId}/`);
      },

      keep(started) {
        if (get().userId === null) return;
        const { enrolmentId } = started;
        const { assessmentId } = started.assessment;
        set({ all: [...without(enrolmentId, assessmentId), started] });
        vault.writeIfRoom([[`${folder()}${enrolmentId}/${assessmentId}`, started]]);
      },

      discard(enrolmentId, assessmentId) {
        set({ all: without(enrolmentId, assessmentId) });
        // The answers may be in the outbox already, so a failed removal must not fail their sending.
        vault.remove([`${folder()}${enrolmentId}/${assessmentId}`]).catch(() => undefined);
      },
    };
  });
}

/** Whether these answers were begun for this very turn, and are recent enough to go on from. */
export function canResume(
  { assessment, savedAt }: StartedAssessment,
  turn: PendingAssessment | undefined,
  now: number
): boolean {
  if (turn?.assessmentId !== assessment.assessmentId) return false;
  if (turn.isAnyTime) return now - savedAt < FRESH_MS;
  return turn.dueDate === assessment.dueDate && now - savedAt < LONGEST_BREAK_MS;
}

/** Whether sending these answers would pass old ones off as new. Midnight alone does not do that. */
export function isOutdated(
  started: StartedAssessment,
  turn: PendingAssessment | undefined,
  now: number
): boolean {
  return now - started.savedAt >= FRESH_MS && !canResume(started, turn, now);
}
