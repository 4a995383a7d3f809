import type { AuditDeed, AuditSubject } from '@mendalong/shared/contracts/audit';

/** How a change is logged: as what was done, or else as a change to that part of the record. */
export type Change = AuditDeed | AuditSubject;

const SUBJECT_OF: Record<AuditDeed, AuditSubject> = {
  acknowledgedAlert: 'alerts',
  answeredMessage: 'updates',
  answeredQuestion: 'education',
  cancelledDeletion: 'deletion',
  closedReply: 'replies',
  confirmedChanges: 'plan',
  discharged: 'discharge',
  enrolled: 'enrolment',
  exportedFigures: 'export',
  exportedRow: 'export',
  joined: 'enrolment',
  joinedCircle: 'circle',
  leftCircle: 'circle',
  markedFollowedUp: 'contacts',
  markedNoteSeen: 'tasks',
  markedRead: 'entries',
  markedTold: 'plan',
  recordedReadmission: 'enrolment',
  requestedDeletion: 'deletion',
  resolvedAlert: 'alerts',
  sentEntries: 'entries',
  sentInvite: 'invite',
  sentPhoto: 'photos',
  sentUpdate: 'updates',
  tookBackReadmission: 'enrolment',
  wroteContactNote: 'contacts',
};

export function isDeed(change: Change): change is AuditDeed {
  return change in SUBJECT_OF;
}

export function subjectOf(change: Change): AuditSubject {
  return isDeed(change) ? SUBJECT_OF[change] : change;
}
