/**
 * What each caller gets from each route. Every request is about one patient, or about her provider.
 *
 * `carer` may follow her and make no entries, and `revoked` was in her circle. `neighbour` is another
 * patient of her provider. `farPatient` and `farAdmin` belong to another provider.
 *
 * A sync may save `some` or `none` of its records. No app is set up, so `.well-known` is empty.
 */
const TABLE = `
visitor patient carer revoked neighbour nurse admin farPatient farAdmin route
ok      ok      ok    ok      ok        ok    ok    ok         ok       GET /health
ok      ok      ok    ok      ok        ok    ok    ok         ok       GET /ready
ok      ok      ok    ok      ok        ok    ok    ok         ok       HEAD /reachable
404     404     404   404     404       404   404   404        404      GET /.well-known/apple-app-site-association
404     404     404   404     404       404   404   404        404      GET /.well-known/assetlinks.json
ok      ok      ok    ok      ok        ok    ok    ok         ok       GET /logos/{fileName}
ok      ok      ok    ok      ok        ok    ok    ok         ok       GET /join/{code}
ok      ok      ok    ok      ok        ok    ok    ok         ok       GET /open/{place}
ok      ok      ok    ok      ok        ok    ok    ok         ok       GET /privacy
ok      ok      ok    ok      ok        ok    ok    ok         ok       GET /delete-account
ok      ok      ok    ok      ok        ok    ok    ok         ok       GET /keep-account/{token}
ok      ok      ok    ok      ok        ok    ok    ok         ok       POST /keep-account/{token}

ok      ok      ok    ok      ok        ok    ok    ok         ok       POST /invites/preview
ok      ok      ok    ok      ok        ok    ok    ok         ok       POST /invites/verify
ok      ok      ok    ok      ok        ok    ok    ok         ok       POST /invites/redeem
401     ok      ok    ok      ok        403   403   403        403      POST /invites/accept
ok      ok      ok    ok      ok        ok    ok    ok         ok       GET /auth/options
ok      ok      ok    ok      ok        ok    ok    ok         ok       POST /auth/login
ok      ok      ok    ok      ok        ok    ok    ok         ok       POST /auth/sms-code
ok      ok      ok    ok      ok        ok    ok    ok         ok       POST /auth/verify-code
ok      ok      ok    ok      ok        ok    ok    ok         ok       POST /auth/reset-code
ok      ok      ok    ok      ok        ok    ok    ok         ok       POST /auth/reset-password
401     ok      ok    ok      ok        ok    ok    ok         ok       POST /auth/logout

401     ok      ok    ok      ok        ok    ok    ok         ok       GET /profile
401     ok      ok    ok      ok        ok    ok    ok         ok       GET /terms
401     ok      ok    ok      ok        ok    ok    ok         ok       GET /consent
401     ok      ok    ok      ok        ok    ok    ok         ok       POST /consent
401     ok      ok    ok      ok        ok    ok    ok         ok       PUT /account/preferences
401     ok      ok    ok      ok        ok    ok    ok         ok       PUT /account/name
401     ok      ok    ok      ok        ok    ok    ok         ok       POST /account/address
401     ok      ok    ok      ok        ok    ok    ok         ok       POST /account/address/confirm
401     ok      ok    ok      ok        ok    ok    ok         ok       POST /account/password
401     ok      ok    ok      ok        ok    ok    ok         ok       DELETE /account/sessions
401     ok      ok    ok      ok        ok    ok    ok         ok       POST /account/deletion
401     ok      ok    ok      ok        403   403   ok         403      GET /account/notifications
401     ok      ok    ok      ok        403   403   ok         403      PUT /account/notifications
401     ok      403   403     ok        403   403   ok         403      GET /account/viewers

401     ok      ok    403     404       403   403   404        403      GET /today
401     ok      ok    403     404       403   403   404        403      GET /plan
401     ok      ok    403     404       403   403   404        403      GET /library
401     ok      ok    404     404       ok    ok    404        404      GET /videos/{fileName}
401     ok      ok    404     404       ok    ok    404        404      GET /pictures/{fileName}
401     ok      ok    403     404       ok    ok    404        404      GET /progress
401     ok      some  none    none      403   403   none       403      POST /sync
401     ok      ok    403     404       403   403   404        403      GET /enrolments/{enrolmentId}/seen-reports
401     ok      ok    403     404       ok    ok    404        404      GET /enrolments/{enrolmentId}/measurements
401     ok      ok    403     404       ok    ok    404        404      GET /enrolments/{enrolmentId}/devices
401     ok      403   403     404       ok    ok    404        404      GET /enrolments/{enrolmentId}/summary
401     ok      403   403     404       ok    ok    404        404      GET /enrolments/{enrolmentId}/fhir
401     ok      ok    403     404       ok    ok    404        404      GET /enrolments/{enrolmentId}/updates
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/photos
401     ok      404   403     404       ok    ok    404        404      GET /enrolments/{enrolmentId}/photos/{photoId}
401     ok      404   403     404       403   403   404        403      PUT /enrolments/{enrolmentId}/photos/{photoId}
401     ok      ok    403     404       ok    ok    404        404      GET /enrolments/{enrolmentId}/circle
401     ok      403   403     404       403   403   404        403      POST /enrolments/{enrolmentId}/circle
401     403     ok    403     404       403   403   404        403      POST /enrolments/{enrolmentId}/circle/leave
401     ok      403   403     404       403   403   404        403      POST /enrolments/{enrolmentId}/circle/{memberId}/invite
401     ok      403   403     404       403   403   404        403      PUT /enrolments/{enrolmentId}/circle/{memberId}
401     ok      403   403     404       403   403   404        403      DELETE /enrolments/{enrolmentId}/circle/{memberId}

401     403     403   403     403       ok    ok    403        ok       GET /dashboard
401     403     403   403     403       ok    ok    403        ok       GET /dashboard/tiles
401     403     403   403     403       ok    ok    403        ok       GET /colleagues
401     403     403   403     403       ok    ok    403        ok       GET /pathways
401     403     403   403     403       ok    ok    403        ok       GET /availability
401     403     403   403     403       ok    ok    403        ok       PUT /availability
401     403     403   403     403       ok    ok    403        ok       POST /availability/test-alert
401     403     403   403     403       ok    ok    403        ok       GET /broadcasts/reach
401     403     403   403     403       ok    ok    403        409      POST /broadcasts
401     403     403   403     403       ok    ok    403        404      POST /enrolments
401     403     403   403     403       ok    ok    403        ok       POST /enrolments/matches
401     403     403   403     403       ok    ok    403        404      POST /rosters/read
401     403     403   403     403       ok    ok    403        404      POST /rosters/preview
401     403     403   403     403       ok    ok    403        404      POST /rosters/enrol

401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/history
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/plan/changes
401     403     403   403     403       ok    ok    403        404      PUT /enrolments/{enrolmentId}/details
401     403     403   403     403       ok    ok    403        404      PUT /enrolments/{enrolmentId}/assignment
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/invite
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/tasks
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/task-uses
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/task-notes
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/task-notes/{noteId}/seen
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/task-notes/{noteId}/answer
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/responses
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/alerts
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/alerts/acknowledge
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/alerts/resolve
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/alerts/{alertId}/acknowledge
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/alerts/{alertId}/resolve
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/alerts/{alertId}/notes
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/timeline
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/contact-notes
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/contact-notes/summary
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/contact-notes
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/contact-notes/{contactNoteId}/followed-up
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/thresholds
401     403     403   403     403       ok    ok    403        404      PUT /enrolments/{enrolmentId}/thresholds/{ruleId}
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/education
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/education/questions/{questionId}/answer
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/updates
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/replies/{replyId}/answer
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/replies/{replyId}/mark-answered
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/stage/preview
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/stage
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/start-date/preview
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/start-date
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/pause
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/plan
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/plan/changes/preview
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/plan/changes
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/resume/preview
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/resume
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/mark-told
401     403     403   403     403       ok    ok    403        404      GET /enrolments/{enrolmentId}/appointments
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/discharge
401     403     403   403     403       ok    ok    403        404      PUT /enrolments/{enrolmentId}/discharge/reason
401     403     403   403     403       ok    ok    403        404      POST /enrolments/{enrolmentId}/readmissions
401     403     403   403     403       ok    ok    403        404      DELETE /enrolments/{enrolmentId}/readmissions/{admittedOn}

401     403     403   403     403       403   ok    403        ok       GET /staff
401     403     403   403     403       403   ok    403        ok       POST /staff
401     403     403   403     403       403   ok    403        404      GET /staff/{staffId}
401     403     403   403     403       403   ok    403        404      POST /staff/{staffId}/invite
401     403     403   403     403       403   ok    403        404      DELETE /staff/{staffId}/invite
401     403     403   403     403       403   ok    403        404      PUT /staff/{staffId}/role
401     403     403   403     403       403   ok    403        404      POST /staff/{staffId}/deactivation
401     403     403   403     403       403   ok    403        404      DELETE /staff/{staffId}/deactivation
401     403     403   403     403       403   ok    403        ok       GET /audit/people
401     403     403   403     403       403   ok    403        404      GET /audit/patients/{patientId}
401     403     403   403     403       403   ok    403        404      GET /audit/staff/{staffId}
401     403     403   403     403       403   ok    403        ok       GET /deletion-requests
401     403     403   403     403       403   ok    403        404      DELETE /deletion-requests/{requestId}

401     403     403   403     403       403   ok    403        ok       GET /pathways/drafts
401     403     403   403     403       403   ok    403        ok       POST /pathways
401     403     403   403     403       403   ok    403        404      POST /pathways/{pathwayId}/duplicate
401     403     403   403     403       403   ok    403        404      GET /pathways/{pathwayId}/draft
401     403     403   403     403       403   ok    403        404      GET /pathways/{pathwayId}/draft/tailored-patients
401     403     403   403     403       403   ok    403        404      PUT /pathways/{pathwayId}/draft
401     403     403   403     403       403   ok    403        404      POST /pathways/{pathwayId}/discard
401     403     403   403     403       403   ok    403        404      POST /pathways/{pathwayId}/publish
401     403     403   403     403       403   ok    403        404      PUT /pathways/{pathwayId}/retirement
401     403     403   403     403       403   ok    403        404      GET /pathways/{pathwayId}/rehearsal
401     403     403   403     403       ok    ok    403        404      GET /pathways/{pathwayId}/results
401     403     403   403     403       403   ok    403        404      PUT /pathways/{pathwayId}/results/meaningful-change
401     403     403   403     403       403   ok    403        404      GET /pathways/{pathwayId}/results/figures.csv
401     403     403   403     403       403   ok    403        404      GET /pathways/{pathwayId}/results/patients.csv
401     403     403   403     403       403   ok    403        ok       POST /uploads/videos
401     403     403   403     403       403   ok    403        ok       POST /uploads/pictures

401     403     403   403     403       403   ok    403        ok       PUT /provider/details
401     403     403   403     403       403   ok    403        ok       GET /failing-channels
401     403     403   403     403       403   ok    403        ok       GET /provider/opening-hours
401     403     403   403     403       403   ok    403        ok       PUT /provider/opening-hours
401     403     403   403     403       403   ok    403        ok       PUT /provider/color
401     403     403   403     403       403   ok    403        ok       PUT /provider/country
401     403     403   403     403       403   ok    403        ok       PUT /provider/time-zone
401     403     403   403     403       403   ok    403        ok       POST /provider/logo
401     403     403   403     403       403   ok    403        ok       DELETE /provider/logo
401     403     403   403     403       403   ok    403        ok       GET /provider/terms
401     403     403   403     403       403   ok    403        ok       POST /provider/terms
401     403     403   403     403       403   ok    403        ok       GET /time-zones
401     403     403   403     403       403   ok    403        ok       GET /countries
`;

interface AccessRow {
  route: string;
  /** By caller. */
  outcomes: Record<string, string | undefined>;
}

const [heading = [], ...rows] = TABLE.trim()
  .split(/\n+/)
  .map((line) => line.split(/ +/));

export const CALLERS = heading.slice(0, -1);

export const ACCESS_MATRIX: AccessRow[] = rows.map((cells) => ({
  route: cells.slice(CALLERS.length).join(' '),
  outcomes: Object.fromEntries(CALLERS.map((caller, column) => [caller, cells[column]])),
}));

export function firstAllowed({ outcomes }: AccessRow): string {
  return CALLERS.find((caller) => outcomes[caller] === 'ok') ?? 'visitor';
}
