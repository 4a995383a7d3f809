import { z } from 'zod';
import { severitySchema } from './alertRules';
import { idSchema } from './fields';
import { pageQuerySchema } from './paging';
import { enrolmentStatusSchema } from './spaces';

export const dashboardFilterSchema = z.object({
  pathwayId: idSchema.optional(),
  stageId: idSchema.optional(),
  alert: z.enum(['any', ...severitySchema.options, 'none']).optional(),
});
export type DashboardFilter = z.infer<typeof dashboardFilterSchema>;

export const dashboardQuerySchema = dashboardFilterSchema.extend(pageQuerySchema.shape);
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

export const dashboardRowSchema = z.object({
  enrolmentId: idSchema,
  name: z.string(),
  status: enrolmentStatusSchema,
  pathwayName: z.string(),
  stageName: z.string(),
  stageDay: z.int(),
  hasHoldRunOut: z.boolean(),
  adherencePct: z.int().nullable(),
  /** Alerts that are open or acknowledged. */
  openAlerts: z.record(severitySchema, z.int()),
});
export type DashboardRow = z.infer<typeof dashboardRowSchema>;
