import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { updateRequest } from '../people/correspondence';
import { mp4Of } from '../people/pathwayAuthor';
import { PASSWORD } from '../testing/clinic';
import { gettingStronger, painCheck, painRule } from '../testing/testPathway';
import { ADDRESS_CODE, PATIENT_PHONE, type Cast } from './cast';

export const LOGO = readFileSync(new URL('../demo/riverside.png', import.meta.url));
export const LOGO_FILE_NAME = 'riverside.png';

const NEW_PASSWORD = 'copper orchard swallow';
const NEWCOMER = {
  name: 'Ada Roy',
  dateOfBirth: '1960-01-02',
  language: 'en',
  channel: 'sms',
  email: 'ada@example.test',
  phone: '(202) 555-0177',
};

export interface Example {
  path?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

type Examples = Record<string, Example>;

/** A request that succeeds for a caller who is allowed to make it. */
export function exampleFor(route: string, cast: Cast): Example {
  const example = {
    ...entranceExamples(cast),
    ...accountExamples(),
    ...spaceExamples(cast),
    ...staffExamples(cast),
    ...adminExamples(cast),
  }[route];
  const values = Object.entries({ ...usualPathValues(cast), ...example?.path });
  const path = Object.fromEntries(values.filter(([name]) => route.includes(`{${name}}`)));
  return { ...example, path };
}

function usualPathValues(cast: Cast): Record<string, string> {
  return {
    alertId: cast.alertId,
    code: cast.openInvite.code,
    contactNoteId: cast.contactNoteId,
    enrolmentId: cast.patient.enrolmentId,
    memberId: cast.pendingMemberId,
    noteId: cast.noteId,
    pathwayId: cast.draft.id,
    patientId: cast.patient.id,
    photoId: cast.photoId,
    questionId: cast.questionId,
    replyId: cast.replyId,
    requestId: cast.deletionRequestId,
    ruleId: painRule.id,
    staffId: cast.nurseId,
    token: cast.cancellationToken,
  };
}

function entranceExamples({ openInvite, patient, resetCode, signInCode }: Cast): Examples {
  const { code, dateOfBirth } = openInvite;
  const providerId = patient.signedIn.profile.provider.id;
  const identifier = PATIENT_PHONE;
  return {
    'GET /open/{place}': { path: { place: 'updates-0123abcd' } },
    'GET /logos/{fileName}': { path: { fileName: LOGO_FILE_NAME } },
    'POST /invites/preview': { body: { code } },
    'POST /invites/verify': { body: { code, dateOfBirth } },
    'POST /invites/redeem': { body: { code, dateOfBirth, name: 'Ada Roy', password: PASSWORD } },
    'POST /invites/accept': { body: { code, dateOfBirth } },
    'POST /auth/login': { body: { identifier, password: PASSWORD, providerId } },
    'POST /auth/sms-code': { body: { phone: identifier } },
    'POST /auth/verify-code': {
      body: { phone: identifier, code: signInCode, dateOfBirth, providerId },
    },
    'POST /auth/reset-code': { body: { identifier } },
    'POST /auth/reset-password': {
      body: { identifier, code: resetCode, password: NEW_PASSWORD, dateOfBirth, providerId },
    },
  };
}

function accountExamples(): Examples {
  return {
    'POST /consent': { body: { version: 1 } },
    'PUT /account/preferences': {
      body: { language: 'es', weightUnit: 'kg', glucoseUnit: 'mmol/L' },
    },
    'PUT /account/name': { body: { name: 'Ada Roy' } },
    'POST /account/address': {
      body: { channel: 'sms', address: NEWCOMER.phone, currentPassword: PASSWORD },
    },
    'POST /account/address/confirm': { body: { code: ADDRESS_CODE } },
    'POST /account/password': { body: { currentPassword: PASSWORD, password: NEW_PASSWORD } },
    'PUT /account/notifications': { body: { isToldOfUpdates: false } },
  };
}

function spaceExamples(cast: Cast): Examples {
  const { patient, unsentRecords, videoFileName, pictureFileName } = cast;
  const query = { enrolmentId: patient.enrolmentId };
  const { name, channel, email, phone } = NEWCOMER;
  return {
    'GET /today': { query },
    'GET /plan': { query },
    'GET /library': { query },
    'GET /progress': { query },
    'GET /videos/{fileName}': { path: { fileName: videoFileName } },
    'GET /pictures/{fileName}': { path: { fileName: pictureFileName } },
    'POST /sync': { body: { sentAt: unsentRecords[0]?.changedAt, records: unsentRecords } },
    'PUT /enrolments/{enrolmentId}/photos/{photoId}': {
      path: { photoId: cast.awaitedPhotoId },
      body: LOGO,
    },
    'POST /enrolments/{enrolmentId}/circle': {
      body: { name, channel, email, phone, relation: 'friend', canCompleteTasks: false },
    },
    'PUT /enrolments/{enrolmentId}/circle/{memberId}': { body: { canCompleteTasks: true } },
  };
}

function staffExamples(cast: Cast): Examples {
  const details = { ...NEWCOMER, recordNumber: 'MRN-7' };
  const move = { stageId: gettingStronger.id };
  const newStart = { startDate: '2027-03-08' };
  const enrolment = { ...details, ...newStart, pathwayId: cast.draft.id };
  const readmission = { admittedOn: '2027-03-01' };
  const paused = { enrolmentId: cast.pausedEnrolmentId };
  return {
    'PUT /availability': { body: { isAway: true, coverId: null } },
    'POST /broadcasts': {
      body: { ...updateRequest(), patients: 1, filter: { pathwayId: cast.draft.id, search: '' } },
    },
    'POST /enrolments': { body: enrolment },
    'POST /enrolments/matches': { body: enrolment },
    'POST /rosters/read': {
      query: { pathwayId: enrolment.pathwayId },
      body: Buffer.from('Name,Born,E-mail\nAda Roy,1960-01-02,ada@example.test'),
    },
    'POST /rosters/preview': {
      body: {
        headings: ['Name', 'Born', 'E-mail'],
        columns: ['name', 'dateOfBirth', 'email'].map((field) => ({ kind: 'field', field })),
        rows: [{ number: 2, cells: [NEWCOMER.name, NEWCOMER.dateOfBirth, NEWCOMER.email] }],
        pathwayId: enrolment.pathwayId,
        startDate: enrolment.startDate,
        channel: 'email',
      },
    },
    'POST /rosters/enrol': { body: { rows: [{ number: 2, request: enrolment }] } },
    'PUT /enrolments/{enrolmentId}/details': { body: details },
    'PUT /enrolments/{enrolmentId}/assignment': { body: { staffId: cast.adminId } },
    'POST /enrolments/{enrolmentId}/invite': {
      path: { enrolmentId: cast.invitedEnrolmentId },
      body: { channel: 'email' },
    },
    'POST /enrolments/{enrolmentId}/alerts/acknowledge': {
      body: { alerts: [{ alertId: cast.alertId, seenBreaches: 1 }] },
    },
    'POST /enrolments/{enrolmentId}/alerts/resolve': {
      body: { note: 'Phoned the patient.', alerts: [{ alertId: cast.alertId, seenBreaches: 1 }] },
    },
    'POST /enrolments/{enrolmentId}/alerts/{alertId}/acknowledge': { body: { seenBreaches: 1 } },
    'POST /enrolments/{enrolmentId}/alerts/{alertId}/resolve': {
      body: { note: 'Phoned the patient.', seenBreaches: 1 },
    },
    'POST /enrolments/{enrolmentId}/alerts/{alertId}/notes': { body: { note: 'Phoned too.' } },
    'POST /enrolments/{enrolmentId}/contact-notes': {
      body: { id: randomUUID(), outcome: 'spoke', words: 'Walking well.' },
    },
    'PUT /enrolments/{enrolmentId}/thresholds/{ruleId}': { body: { threshold: 8 } },
    'POST /enrolments/{enrolmentId}/education/questions/{questionId}/answer': {
      body: { words: 'As far as is comfortable.' },
    },
    'POST /enrolments/{enrolmentId}/updates': { body: updateRequest() },
    'POST /enrolments/{enrolmentId}/replies/{replyId}/answer': {
      body: { clientId: randomUUID(), body: 'Yes, from tomorrow.' },
    },
    'POST /enrolments/{enrolmentId}/task-notes/{noteId}/answer': {
      body: { clientId: randomUUID(), body: 'That is usual this week.' },
    },
    'GET /enrolments/{enrolmentId}/stage/preview': { query: move },
    'POST /enrolments/{enrolmentId}/stage': { body: move },
    'GET /enrolments/{enrolmentId}/start-date/preview': { query: newStart },
    'POST /enrolments/{enrolmentId}/start-date': { body: newStart },
    'POST /enrolments/{enrolmentId}/plan/changes/preview': {
      body: { decision: { action: 'answer_options', answers: {} } },
    },
    'POST /enrolments/{enrolmentId}/plan/changes': {
      body: { decision: { action: 'answer_options', answers: {} } },
    },
    'GET /enrolments/{enrolmentId}/resume/preview': { path: paused },
    'POST /enrolments/{enrolmentId}/resume': { path: paused },
    'POST /enrolments/{enrolmentId}/discharge': { body: { reason: 'completed' } },
    'PUT /enrolments/{enrolmentId}/discharge/reason': {
      path: { enrolmentId: cast.dischargedEnrolmentId },
      body: { reason: 'transferred' },
    },
    'POST /enrolments/{enrolmentId}/readmissions': { body: readmission },
    'DELETE /enrolments/{enrolmentId}/readmissions/{admittedOn}': { path: readmission },
  };
}

function adminExamples(cast: Cast): Examples {
  const { name, treatment, definition, revision } = cast.draft;
  const invited = { staffId: cast.invitedStaffId };
  const naming = { name: 'Hip replacement', treatment: 'Hip surgery' };
  const terms = { terms: 'Use the app with care.', dataUseNotice: 'Staff see your entries.' };
  return {
    'POST /staff': { body: { ...NEWCOMER, role: 'staff' } },
    'POST /staff/{staffId}/invite': { path: invited },
    'DELETE /staff/{staffId}/invite': { path: invited },
    'PUT /staff/{staffId}/role': { body: { role: 'admin' } },
    'POST /staff/{staffId}/deactivation': { body: { successorId: cast.adminId } },
    'DELETE /staff/{staffId}/deactivation': { path: { staffId: cast.deactivatedStaffId } },
    'GET /audit/people': { query: { among: 'patients' } },
    'POST /pathways': { body: { ...naming, starter: 'blank' } },
    'POST /pathways/{pathwayId}/duplicate': { body: naming },
    'PUT /pathways/{pathwayId}/draft': { body: { name, treatment, definition, revision } },
    'POST /pathways/{pathwayId}/discard': { body: { revision } },
    'POST /pathways/{pathwayId}/publish': { body: { revision, isReviewed: true } },
    'PUT /pathways/{pathwayId}/retirement': { body: { isRetired: true } },
    'GET /pathways/{pathwayId}/rehearsal': {
      query: { kind: 'rise', field: 'weight', days: '3', operator: 'gt', threshold: '2' },
    },
    'PUT /pathways/{pathwayId}/results/meaningful-change': {
      body: { assessmentId: painCheck.id, scaleId: null, change: null },
    },
    'POST /uploads/videos': { body: mp4Of(1000) },
    'POST /uploads/pictures': { body: LOGO },
    'PUT /provider/details': {
      body: {
        name: 'Alder Hospital',
        careTeamPhone: '(202) 555-0101',
        emergencyPhone: '911',
        monitoringHours: 'Day and night',
      },
    },
    'PUT /provider/opening-hours': {
      body: {
        spans: [{ weekday: 1, opensAt: '08:00', closesAt: '17:00' }],
        onCallId: null,
        outOfHoursPhone: '(202) 555-0102',
      },
    },
    'PUT /provider/color': { body: { primaryColor: '#1D4ED8' } },
    'PUT /provider/country': { body: { country: 'CA' } },
    'PUT /provider/time-zone': { body: { timeZone: 'America/Chicago' } },
    'POST /provider/logo': { body: LOGO },
    'POST /provider/terms': { body: { replacesVersion: 1, wording: { en: terms, es: terms } } },
  };
}
