import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type { DashboardRow, UrgentAlert } from '@mendalong/shared/contracts/dashboard';
import { describeCause } from '@mendalong/shared/text/alertCause';
import { useTranslation } from 'react-i18next';
import { useReader } from '#hooks/useReader.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useConnection } from '#store/hooks.ts';
import { describeOwed, MOST_SEVERE_FIRST, reasonsOf, waitBetween, type Reason } from './rowWords';

interface AlertWords {
  severity: Severity;
  /** Such as "Pain 9 · 12 min". */
  line: string;
  details: string[];
  /** Such as "1 high, 2 medium". */
  counts: string;
  spokenWait: string;
}

export interface RowWords {
  alert: AlertWords | undefined;
  reasons: Reason[];
  /** The reasons that an icon stands for. */
  asIcons: Reason[];
  owed: { words: string; isOverdue: boolean }[];
  day: string;
  /** The pathway and the record number. */
  identity: string;
  figures: string;
  /** For a screen reader, what the row shortens or shows as an icon. */
  hint: string;
}

export function useRowWords(patient: DashboardRow): RowWords {
  const { t } = useTranslation();
  const format = useFormat();
  const alert = useAlertWords(patient.urgentAlert, patient.openAlerts);
  const { education, pathwayName, recordNumber } = patient;

  const reasons = reasonsOf(patient, t, format.date);
  const asIcons = alert ? reasons.filter(({ hasTile }) => hasTile) : [];
  const owed = (patient.owed ?? []).map((each) => ({
    words: describeOwed(each, t),
    isOverdue: each.isOverdue,
  }));
  const adherence =
    patient.status === 'active' &&
    `${t('dashboard.adherence')} ${format.percent(patient.adherencePct)}`;
  const hasLibrary = education.released > 0;

  return {
    alert,
    reasons,
    asIcons,
    owed,
    day: format.stageDay(patient.stageDay),
    identity: joined([pathwayName, recordNumber], ' · '),
    figures: joined([adherence, hasLibrary && t('dashboard.understood', education)], ' · '),
    hint: joined([alert?.spokenWait ?? false, ...asIcons.map(({ words }) => words)], '. '),
  };
}

function useAlertWords(
  alert: UrgentAlert | undefined,
  openAlerts: DashboardRow['openAlerts']
): AlertWords | undefined {
  const { t } = useTranslation();
  const reader = useReader();
  // A row with no alert has no wait, so it is not drawn again at every tick.
  const nowMs = useConnection(({ lastTick }) => (alert ? lastTick : 0));
  if (!alert) return undefined;

  const { headline, details } = describeCause(alert, reader);
  const { unit, count } = waitBetween(alert.waitingSince, nowMs);
  const wait =
    count === 0 ? t('dashboard.wait.none') : t(`dashboard.wait.${unit}`, { total: count });
  const counts = MOST_SEVERE_FIRST.filter((severity) => openAlerts[severity] > 0)
    .map((severity) => t(`dashboard.alertCount.${severity}`, { count: openAlerts[severity] }))
    .join(', ');
  return {
    severity: alert.rule.severity,
    line: `${headline} · ${wait}`,
    details,
    counts,
    spokenWait:
      count === 0 ? t('dashboard.spokenWait.none') : t(`dashboard.spokenWait.${unit}`, { count }),
  };
}

function joined(parts: (string | false | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
