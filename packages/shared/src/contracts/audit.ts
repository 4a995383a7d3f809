import { z } from 'zod';

/** Sent as `true` with a request that the app makes by itself, such as for an offline copy. */
export const AUTOMATIC_HEADER = 'x-automatic';

/** The part of a patient's record that was read or changed. */
export const auditSubjectSchema = z.enum([
  'alerts',
  'answers',
  'assignment',
  'audit',
  'circle',
  'contacts',
  'deletion',
  'details',
  'devices',
  'discharge',
  'education',
  'enrolment',
  'entries',
  'export',
  'invite',
  'photos',
  'plan',
  'progress',
  'readings',
  'replies',
  'tasks',
  'thresholds',
  'timeline',
  'updates',
  'worklist',
]);
export type AuditSubject = z.infer<typeof auditSubjectSchema>;

/** Actions that the log describes by name, and not only as a change to a part of the record. */
export const auditDeedSchema = z.enum([
  'acknowledgedAlert',
  'answeredMessage',
  'answeredQuestion',
  'cancelledDeletion',
  'closedReply',
  'confirmedChanges',
  'discharged',
  'enrolled',
  'exportedFigures',
  'exportedRow',
  'joined',
  'joinedCircle',
  'leftCircle',
  'markedFollowedUp',
  'markedNoteSeen',
  'markedRead',
  'markedTold',
  'recordedReadmission',
  'requestedDeletion',
  'resolvedAlert',
  'sentEntries',
  'sentInvite',
  'sentPhoto',
  'sentUpdate',
  'tookBackReadmission',
  'wroteContactNote',
]);
export type AuditDeed = z.infer<typeof auditDeedSchema>;
