import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type { DashboardRow, OwedAssessment } from '@mendalong/shared/contracts/dashboard';
import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import type { TFunction } from 'i18next';
import type { IconName } from '#components/ui/Icon.tsx';
import type { Tone } from '#theme/theme.ts';

export interface Reason {
  words: string;
  tone: Tone;
  icon: IconName;
  /** A tile lists these patients, so beside an alert the icon is enough. */
  hasTile?: boolean;
}

export const MOST_SEVERE_FIRST: Severity[] = ['high', 'medium', 'low'];

/** Up to two days, hours say more than days do. */
const MOST_HOURS = 47;

/** Whole minutes, hours or days, rounded down. */
export function waitBetween(
  since: string,
  nowMs: number
): { unit: 'minutes' | 'hours' | 'days'; count: number } {
  const minutes = Math.max(0, Math.floor((nowMs - Date.parse(since)) / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  if (hours < 1) return { unit: 'minutes', count: minutes };
  if (hours <= MOST_HOURS) return { unit: 'hours', count: hours };
  return { unit: 'days', count: Math.floor(hours / 24) };
}

/** Everything out of the ordinary apart from alerts, the most pressing first. */
export function reasonsOf(
  patient: DashboardRow,
  t: TFunction,
  formatDate: (date: string) => string
): Reason[] {
  const { silentDays, dischargedOn } = patient;
  const reasons: (Reason | false)[] = [
    patient.hasUnrepeatedReading && {
      words: t('ownPlan.unrepeatedBadge'),
      tone: 'warning',
      icon: 'repeat',
    },
    patient.hasFollowUpDue && {
      words: t('dashboard.followUpDue'),
      tone: 'warning',
      icon: 'call',
      hasTile: true,
    },
    patient.needsAnswer && {
      words: t('dashboard.needsAnswer'),
      tone: 'info',
      icon: 'chatbubble-ellipses',
      hasTile: true,
    },
    silentDays !== null && {
      words: t('dashboard.silent', { days: silentDays }),
      tone: 'warning',
      icon: 'time',
      hasTile: true,
    },
    patient.hasPlanGaps && {
      words: t('ownPlan.gapsBadge'),
      tone: 'warning',
      icon: 'clipboard-outline',
    },
    patient.hasHoldRunOut && {
      words: t('dashboard.holdRunOut'),
      tone: 'warning',
      icon: 'hourglass-outline',
    },
    patient.hasAskedForDeletion && {
      words: t('dashboard.askedForDeletion'),
      tone: 'warning',
      icon: 'trash-outline',
    },
    patient.isPaused && { words: t('dashboard.paused'), tone: 'neutral', icon: 'pause' },
    patient.status === 'invited' && {
      words: t('dashboard.invited'),
      tone: 'neutral',
      icon: 'mail-outline',
    },
    dischargedOn !== null && {
      words: t('dashboard.discharged', { date: formatDate(dischargedOn) }),
      tone: 'neutral',
      icon: 'exit-outline',
    },
  ];
  return reasons.filter((reason) => reason !== false);
}

/** Such as "KOOS JR, 6 weeks · closes in 3 days". */
export function describeOwed(owed: OwedAssessment, t: TFunction): string {
  const name = owed.timePoint ? `${owed.title}, ${owed.timePoint.name}` : owed.title;
  return `${name} · ${describeOwedTime(owed, t)}`;
}

function describeOwedTime({ timePoint, daysSinceDue }: OwedAssessment, t: TFunction): string {
  if (!timePoint) {
    if (daysSinceDue === 0) return t('dashboard.owed.dueToday');
    return t('dashboard.owed.dueAgo', { count: daysSinceDue });
  }
  const { daysLeft } = timePoint;
  if (daysLeft === 0) return t('dashboard.owed.closesToday');
  if (daysLeft > 0) return t('dashboard.owed.closesIn', { count: daysLeft });
  return t('dashboard.owed.closedAgo', { count: -daysLeft });
}
