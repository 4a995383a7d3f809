import { z } from 'zod';
import { auditDeedSchema, auditSubjectSchema } from './audit';
import { dateSchema, idSchema, instantSchema, lineSchema } from './fields';
import { pageQuerySchema } from './paging';
import { roleSchema } from './profile';

/** The name and the role are null for the operator, and once that person's account has been purged. */
const actorSchema = z.object({
  actorName: z.string().nullable(),
  actorRole: z.enum(['patient', 'carer', 'staff']).nullable(),
  isByOperator: z.boolean().optional(),
});

/** One thing that a person did in a record, however often they did it that day. */
const auditActivitySchema = z.object({
  id: z.int(),
  action: z.enum(['read', 'change']),
  subject: auditSubjectSchema,
  deed: auditDeedSchema.nullable(),
  /** Whether their phone did it by itself. Null for entries logged before this was recorded. */
  isAutomatic: z.boolean().nullable(),
  /** Each minute in which it happened, earliest first. */
  times: z.array(instantSchema),
  /** The last time. */
  occurredAt: instantSchema,
});
export type AuditActivity = z.infer<typeof auditActivitySchema>;

/** All that one person did in one patient's record on one of the provider's days. */
const visitSchema = actorSchema.extend({
  id: z.int(),
  date: dateSchema,
  /** Null once the patient has been purged, and for an export of a pathway's figures. */
  patientName: z.string().nullable(),
  activities: z.array(auditActivitySchema),
});
export type Visit = z.infer<typeof visitSchema>;

/** An activity with its visit's details. A page holds whole visits. */
export const auditEntrySchema = visitSchema
  .omit({ activities: true })
  .extend({ ...auditActivitySchema.shape, visitId: z.int() });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const recordVisitSchema = visitSchema.extend({
  /** The parts that the person opened. */
  subjects: z.array(auditSubjectSchema),
});
export type RecordVisit = z.infer<typeof recordVisitSchema>;

/** In a log, `offset` is a visit's id and not a count of rows, because the log grows while it is read. */
export const logPageQuerySchema = z.object({ offset: z.coerce.number().int().min(0).default(0) });

export const auditSearchSchema = z.object({
  among: z.enum(['patients', 'staff']),
  name: lineSchema.default(''),
});
export type AuditSearch = z.infer<typeof auditSearchSchema>;

export const auditSearchQuerySchema = auditSearchSchema.extend(pageQuerySchema.shape);
export type AuditSearchQuery = z.infer<typeof auditSearchQuerySchema>;

export const auditedPersonSchema = z.object({
  id: idSchema,
  name: z.string(),
  role: roleSchema,
  /** Tells two patients of one name apart. Null for staff. */
  dateOfBirth: dateSchema.nullable(),
});
export type AuditedPerson = z.infer<typeof auditedPersonSchema>;
