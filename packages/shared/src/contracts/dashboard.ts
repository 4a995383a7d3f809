import { z } from 'zod';
import { severitySchema } from './alertRules';
import { dateSchema, idSchema, lineSchema } from './fields';
import { pageQuerySchema } from './paging';
import { enrolmentStatusSchema } from './spaces';

/** A patient counts as silent after this many days with nothing received from them or their carers. */
export const SILENT_AFTER_DAYS = 3;

/**
 * `mine` includes the patients of colleagues whom the user stands in for. Both it and `all` hold
 * a discharged patient only while an alert is unresolved, when a search finds them, or as one of
 * the `unanswered` or `unreached`.
 */
export const dashboardScopeSchema = z.enum(['mine', 'all', 'discharged']);

const dashboardTileSchema = z.enum(['alerts', 'unanswered', 'invited', 'silent']);
export type DashboardTile = z.infer<typeof dashboardTileSchema>;

export const dashboardFilterSchema = z.object({
  /** Left out, it is `all`. */
  scope: dashboardScopeSchema.optional(),
  /** Parts of a name or a record number, in any order. */
  search: lineSchema.optional(),
  /**
   * `unreached` lists patients whose invite or change of plan could not be sent, or who have not read an
   * urgent update. It has no count.
   */
  tile: z.enum([...dashboardTileSchema.options, 'unreached']).optional(),
  pathwayId: idSchema.optional(),
  stageId: idSchema.optional(),
  alert: z.enum(['any', ...severitySchema.options, 'none']).optional(),
  /**
   * `gaps` lists patients whose plan lacks something that staff must supply, and `unrepeated` those who
   * were asked to measure again and have not.
   */
  plan: z.enum(['gaps', 'unrepeated']).optional(),
});
export type DashboardFilter = z.infer<typeof dashboardFilterSchema>;

export const dashboardQuerySchema = dashboardFilterSchema.extend(pageQuerySchema.shape);
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

/** How many patients each tile would leave in the list. */
export const tileCountsSchema = z.record(dashboardTileSchema, z.int());
export type TileCounts = z.infer<typeof tileCountsSchema>;

export const dashboardRowSchema = z.object({
  enrolmentId: idSchema,
  name: z.string(),
  recordNumber: z.string().nullable(),
  status: enrolmentStatusSchema,
  dischargedOn: dateSchema.nullable(),
  hasAskedForDeletion: z.boolean(),
  pathwayName: z.string(),
  stageName: z.string(),
  stageDay: z.int(),
  isPaused: z.boolean(),
  hasHoldRunOut: z.boolean(),
  hasPlanGaps: z.boolean(),
  hasUnrepeatedReading: z.boolean(),
  adherencePct: z.int().nullable(),
  /** Alerts that are open or acknowledged. */
  openAlerts: z.record(severitySchema, z.int()),
  hasUnacknowledgedHigh: z.boolean(),
  /** A reply to an update, a question about the library or a note on a task waits for staff. */
  needsAnswer: z.boolean(),
  /** Null unless the patient is silent. */
  silentDays: z.int().nullable(),
  education: z.object({ released: z.int(), understood: z.int() }),
});
export type DashboardRow = z.infer<typeof dashboardRowSchema>;
