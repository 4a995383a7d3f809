import { z } from 'zod';
import { severitySchema } from './alertRules';
import { alertGistSchema } from './alerts';
import { dateSchema, idSchema, instantSchema, lineSchema } from './fields';
import { pageQuerySchema } from './paging';
import { enrolmentStatusSchema } from './spaces';

/** A patient counts as silent after this many days with nothing received from them or their carers. */
export const SILENT_AFTER_DAYS = 3;

/**
 * `mine` includes the patients of colleagues whom the user stands in for. Both it and `all` hold
 * a discharged patient only while an alert is unresolved, when a search finds them, or as one of
 * the `unanswered`, `followUps` or `unreached`.
 */
export const dashboardScopeSchema = z.enum(['mine', 'all', 'discharged']);

const dashboardTileSchema = z.enum(['alerts', 'unanswered', 'followUps', 'invited', 'silent']);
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
  /**
   * `open` lists patients who can answer an assessment today and have not. `overdue` lists those
   * whose assessment is past its due day, or whose time point closed unanswered.
   */
  questionnaire: z.enum(['open', 'overdue']).optional(),
  /** Narrows `questionnaire`, and is ignored without it. */
  assessmentId: idSchema.optional(),
  /** Narrows `questionnaire`, and is ignored without it. */
  timePointId: idSchema.optional(),
});
export type DashboardFilter = z.infer<typeof dashboardFilterSchema>;

export const dashboardQuerySchema = dashboardFilterSchema.extend(pageQuerySchema.shape);
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

/** How many patients each tile would leave in the list. */
export const tileCountsSchema = z.object({
  alerts: z.int(),
  unanswered: z.int(),
  /** Left out unless the request names its app's version. */
  followUps: z.int().optional(),
  invited: z.int(),
  silent: z.int(),
});
export type TileCounts = z.infer<typeof tileCountsSchema>;

const owedAssessmentSchema = z.object({
  title: z.string(),
  daysSinceDue: z.int(),
  /** `daysLeft` is 0 on the window's last day, and negative once it has closed. */
  timePoint: z.object({ name: z.string(), daysLeft: z.int() }).nullable(),
  isOverdue: z.boolean(),
});
export type OwedAssessment = z.infer<typeof owedAssessmentSchema>;

/** It comes with its latest breach alone. */
const urgentAlertSchema = alertGistSchema.extend({
  /** When it opened or, if it has been reopened or has become high, when that last happened. */
  waitingSince: instantSchema,
  /** The name of the key measure that the watched question belongs to, such as "Pain". */
  shortName: z.string().optional(),
});
export type UrgentAlert = z.infer<typeof urgentAlertSchema>;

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
  /** The most severe of those. Among equals, one that is unacknowledged, then the longest wait. */
  urgentAlert: urgentAlertSchema.optional(),
  /** A reply to an update, a question about the library or a note on a task waits for staff. */
  needsAnswer: z.boolean(),
  /** A contact note's follow-up is due, and not done. */
  hasFollowUpDue: z.boolean(),
  /** What the `questionnaire` filter matched, the earliest due first. Left out without that filter. */
  owed: z.array(owedAssessmentSchema).optional(),
  /** Null unless the patient is silent. */
  silentDays: z.int().nullable(),
  education: z.object({ released: z.int(), understood: z.int() }),
});
export type DashboardRow = z.infer<typeof dashboardRowSchema>;
