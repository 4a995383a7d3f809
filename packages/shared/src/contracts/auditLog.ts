import { z } from 'zod';
import { auditSubjectSchema } from './audit';
import { dateSchema, idSchema, instantSchema, lineSchema } from './fields';
import { pageQuerySchema } from './paging';
import { roleSchema } from './profile';

/** Both are null once that person's account has been purged. */
const actorSchema = z.object({
  actorName: z.string().nullable(),
  actorRole: z.enum(['patient', 'carer', 'staff']).nullable(),
});

export const auditEntrySchema = actorSchema.extend({
  id: z.int(),
  /** Null once the patient has been purged. */
  patientName: z.string().nullable(),
  action: z.enum(['read', 'change']),
  subject: auditSubjectSchema,
  occurredAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

/** All that one person opened in a patient's record on one day. */
export const recordVisitSchema = actorSchema.extend({
  id: z.int(),
  date: dateSchema,
  subjects: z.array(auditSubjectSchema),
});
export type RecordVisit = z.infer<typeof recordVisitSchema>;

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
