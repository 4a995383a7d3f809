import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { EducationItem } from '@mendalong/shared/contracts/library';
import { adherencePercent, totalOf } from '@mendalong/shared/rules/adherence';
import { countUnderstood } from '@mendalong/shared/rules/library';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import { dischargeReasonNames } from '@mendalong/shared/text/dischargeWords';
import { describeStart } from '@mendalong/shared/text/episodeWords';
import type { Episode } from '../episodes.repository';
import { drawFacts, drawFigures, type Fact } from '../paper/facts';
import type { Paper } from '../paper/paper';
import type { TaskTally } from './taskTallies';
import { NO_VALUE, type Wording } from './wording';

interface Overview {
  episode: Episode;
  tasks: TaskTally[];
  alerts: Alert[];
  education: EducationItem[];
}

export function writeOverview(
  paper: Paper,
  wording: Wording,
  { episode, tasks, alerts, education }: Overview
): void {
  const { overview: words, someOf, source } = wording.words;
  const { patient, joinedOn, schedule } = episode;
  const unresolved = alerts.filter(({ state }) => state !== 'resolved');
  const { understood, total } = countUnderstood(education);

  drawFacts(paper, [
    { label: words.patient, value: patient.name },
    { label: words.dateOfBirth, value: wording.date(patient.dateOfBirth) },
    { label: words.recordNumber, value: patient.recordNumber ?? NO_VALUE },
  ]);
  drawFacts(paper, [
    { label: words.pathway, value: episode.pathwayName },
    { label: words.treatment, value: episode.treatment || NO_VALUE },
    { label: words.careTeam, value: careTeamOf(episode, wording) },
  ]);
  drawFacts(paper, [
    {
      label: words.startDate,
      value: describeStart(schedule.startDate, schedule.startTime, wording),
    },
    { label: words.joined, value: joinedOn ? wording.date(joinedOn) : NO_VALUE },
    { label: words.status, value: statusOf(episode, wording) },
  ]);
  const endingFacts = endingFactsOf(episode, wording);
  if (endingFacts.length > 0) drawFacts(paper, endingFacts);
  drawFigures(paper, [
    { label: words.adherence, value: wording.percent(adherencePercent(totalOf(tasks))) },
    { label: words.alerts, value: wording.number(alerts.length) },
    { label: words.unresolved, value: wording.number(unresolved.length) },
    { label: words.understood, value: someOf(understood, total) },
  ]);
  paper.note(source);
}

function careTeamOf({ assignedStaffName, provider }: Episode, wording: Wording): string {
  const { careTeamPhone, outOfHoursPhone, country } = provider;
  const usual = `${assignedStaffName} · ${formatPhone(careTeamPhone, country)}`;
  if (!outOfHoursPhone) return usual;
  return `${usual}\n${wording.words.overview.outOfHours(formatPhone(outOfHoursPhone, country))}`;
}

function endingFactsOf({ dischargeReason, readmittedOn }: Episode, wording: Wording): Fact[] {
  const words = wording.words.overview;
  const facts: Fact[] = [];
  if (dischargeReason) {
    const value = dischargeReasonNames[wording.language][dischargeReason];
    facts.push({ label: words.dischargeReason, value });
  }
  if (readmittedOn.length > 0) {
    const value = readmittedOn.map((date) => wording.date(date)).join(' · ');
    facts.push({ label: words.readmitted, value });
  }
  return facts;
}

function statusOf({ status, schedule, dischargedOn }: Episode, wording: Wording): string {
  const words = wording.words.overview;
  if (dischargedOn) return words.discharged(wording.date(dischargedOn));
  if (status === 'invited') return words.invited;
  return schedule.isPaused ? words.paused : words.active;
}
