import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';

/** A whole hospital may share one network, so those limits are wide and mostly count failures. */
export const LIMITS = {
  failedSignInsByNetwork: { uses: 100, windowMs: 15 * MINUTE_MS },
  guessedCodesByNetwork: { uses: 100, windowMs: 15 * MINUTE_MS },
  codeRequestsByNetwork: { uses: 300, windowMs: 15 * MINUTE_MS },
  codeRequestsByAddress: { uses: 5, windowMs: HOUR_MS },
  addressChangesByUser: { uses: 5, windowMs: HOUR_MS },
  invitesByInvitee: { uses: 5, windowMs: HOUR_MS },
  carerInvitesBySpace: { uses: 20, windowMs: DAY_MS },
  enrolmentNoticesByAssignee: { uses: 1, windowMs: 15 * MINUTE_MS },
  exportsByUser: { uses: 100, windowMs: HOUR_MS },
  messagesByUser: { uses: 30, windowMs: DAY_MS },
  photosByUser: { uses: 60, windowMs: DAY_MS },
  pushesByWait: { uses: 1, windowMs: 15 * MINUTE_MS },
  replyPushesByStaff: { uses: 20, windowMs: HOUR_MS },
};

export type LimitName = keyof typeof LIMITS;
