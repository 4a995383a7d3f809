import { z } from 'zod';

/** The part of a patient's record that was read or changed. */
export const auditSubjectSchema = z.enum([
  'alerts',
  'answers',
  'assignment',
  'audit',
  'circle',
  'deletion',
  'details',
  'devices',
  'discharge',
  'education',
  'enrolment',
  'entries',
  'export',
  'invite',
  'plan',
  'progress',
  'readings',
  'replies',
  'tasks',
  'thresholds',
  'updates',
  'worklist',
]);
export type AuditSubject = z.infer<typeof auditSubjectSchema>;
