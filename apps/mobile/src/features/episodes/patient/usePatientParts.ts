import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ContactSummary } from '@mendalong/shared/contracts/contactNotes';
import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { EducationItem } from '@mendalong/shared/contracts/library';
import type { Progress } from '@mendalong/shared/contracts/progress';
import type { AssessmentResponse } from '@mendalong/shared/contracts/responses';
import type { ListedNote } from '@mendalong/shared/contracts/taskNotes';
import type { TimelineItem } from '@mendalong/shared/contracts/timeline';
import type { Update } from '@mendalong/shared/contracts/updates';
import { alertsQuery } from '#services/api/alerts.ts';
import { contactSummaryQuery } from '#services/api/contactNotes.ts';
import { patientDetailQuery, patientResponsesQuery } from '#services/api/enrolments.ts';
import { educationQuery } from '#services/api/library.ts';
import { patientProgressQuery } from '#services/api/progress.ts';
import { taskNotesQuery } from '#services/api/taskNotes.ts';
import { timelineQuery } from '#services/api/timeline.ts';
import { staffUpdatesQuery } from '#services/api/updates.ts';
import { usePagedData, type PagedData } from '#store/usePagedData.ts';
import { useServerData, type ServerData } from '#store/useServerData.ts';

export interface PatientParts {
  detail: ServerData<PatientDetail>;
  alerts: PagedData<Alert>;
  contacts: ServerData<ContactSummary>;
  responses: PagedData<AssessmentResponse>;
  notes: PagedData<ListedNote>;
  updates: PagedData<Update>;
  education: ServerData<EducationItem[]>;
  progress: ServerData<Progress>;
  timeline: PagedData<TimelineItem>;
}

/**
 * All that Patient Detail shows. A card that fetched for itself would be logged as a new viewing
 * whenever it appeared, even on a phone that nobody is looking at.
 */
export function usePatientParts(enrolmentId: string): PatientParts {
  return {
    detail: useServerData(patientDetailQuery(enrolmentId)),
    alerts: usePagedData(alertsQuery(enrolmentId)),
    contacts: useServerData(contactSummaryQuery(enrolmentId)),
    responses: usePagedData(patientResponsesQuery(enrolmentId)),
    notes: usePagedData(taskNotesQuery(enrolmentId)),
    updates: usePagedData(staffUpdatesQuery(enrolmentId)),
    education: useServerData(educationQuery(enrolmentId)),
    progress: useServerData(patientProgressQuery(enrolmentId)),
    timeline: usePagedData(timelineQuery(enrolmentId)),
  };
}
