import {
  ADHERENCE_WINDOW_DAYS,
  adherencePercent,
  totalOf,
  type TaskCounts,
} from '@mendalong/shared/rules/adherence';
import { journeyOf, type JourneyStage } from '@mendalong/shared/rules/journey';
import { plannedStartOf } from '@mendalong/shared/rules/stages';
import { journeySoFar, recordedFrom, spanOn } from '@mendalong/shared/rules/stageSpans';
import { describeRecordedFrom, describeSpan } from '@mendalong/shared/text/episodeWords';
import { describeTiming } from '@mendalong/shared/text/timingWords';
import type { DayCounts } from '#features/monitoring/adherence/adherence.repository';
import type { Episode } from '../episodes.repository';
import type { Paper } from '../paper/paper';
import { body, caption, strong, type Paragraph } from '../paper/styles';
import { drawTable, type Column } from '../paper/table';
import { needsInstructions, type TaskTally } from './taskTallies';
import type { Wording } from './wording';

export async function writeStages(
  paper: Paper,
  wording: Wording,
  episode: Episode,
  days: DayCounts[]
): Promise<void> {
  const { stages: words, none } = wording.words;
  const soFar = journeySoFar(episode.history);
  const countsIn = ({ stage }: JourneyStage): TaskCounts =>
    totalOf(days.filter(({ date }) => spanOn(soFar.spans, date)?.stage.id === stage.id));

  await drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    footnote: stagesFootnote(episode, wording),
    columns: [
      { label: words.stage, share: 29 },
      { label: words.dates, share: 29 },
      ...countColumns(wording),
    ],
    rows: journeyOf(episode.stages, soFar).map((stage) => [
      stageCell(stage, episode, wording),
      datesCell(stage, episode, wording),
      ...countCells(countsIn(stage), wording),
      adherenceCell(countsIn(stage), wording),
    ]),
  });
}

export async function writeAdherence(
  paper: Paper,
  wording: Wording,
  tasks: TaskTally[]
): Promise<void> {
  const { adherence: words, none } = wording.words;
  await drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    columns: [
      { label: words.task, share: 32 },
      { label: words.dates, share: 26 },
      ...countColumns(wording),
    ],
    rows: tasks.map((task) => [
      taskCell(task, tasks, wording),
      [body(wording.dates(task.firstDate, task.lastDate))],
      ...countCells(task, wording),
      [body(wording.percent(adherencePercent(task)))],
    ]),
  });
}

function taskCell(tally: TaskTally, all: TaskTally[], wording: Wording): Paragraph[] {
  const { template } = tally;
  const isTimed = Boolean(template.times?.length || template.offsets?.length);
  return [
    body(template.title),
    ...(isTimed ? [caption(describeTiming(template, wording))] : []),
    ...(needsInstructions(tally, all) ? [caption(template.instructions)] : []),
  ];
}

function stagesFootnote({ status, adherencePct, history }: Episode, wording: Wording): string {
  const { stages, adherence } = wording.words;
  const sentences = [stages.explained, adherence.explained];
  if (status === 'active' && adherencePct !== null) {
    sentences.push(adherence.recent(wording.percent(adherencePct), ADHERENCE_WINDOW_DAYS));
  }
  const firstDate = recordedFrom(history);
  if (firstDate) sentences.push(describeRecordedFrom(firstDate, wording));
  return sentences.join(' ');
}

function stageCell(
  { stage, standing }: JourneyStage,
  episode: Episode,
  wording: Wording
): Paragraph[] {
  const words = wording.words.stages;
  if (standing === 'paused') return [body(stage.name), caption(words.paused)];
  if (standing !== 'current') return [body(stage.name)];

  const { hold } = episode.schedule;
  const cell = [
    strong(stage.name),
    caption(episode.dischargedOn ? words.atDischarge : words.current),
  ];
  return hold ? [...cell, caption(words.held(wording.date(hold.since)))] : cell;
}

function datesCell(
  { stage, standing, spans }: JourneyStage,
  episode: Episode,
  wording: Wording
): Paragraph[] {
  const words = wording.words.stages;
  if (standing === 'beforeJoining' || standing === 'skipped') return [body(words[standing])];

  const dates = spans.map((span) => body(describeSpan(span, wording)));
  if (standing !== 'ahead') return dates;

  const { hold, startDate } = episode.schedule;
  if (hold || episode.dischargedOn) return dates.length > 0 ? dates : [body(words.notReached)];
  return [...dates, body(words.planned(wording.date(plannedStartOf(stage, startDate))))];
}

function countColumns({ words }: Wording): Column[] {
  return words.adherence.counts.map((label) => ({ label, share: 10.5, align: 'right' }));
}

function countCells(counts: TaskCounts, wording: Wording): Paragraph[][] {
  return [counts.done, counts.skipped, counts.missed].map((count) => [body(wording.number(count))]);
}

function adherenceCell(counts: TaskCounts, wording: Wording): Paragraph[] {
  const settled = counts.done + counts.skipped + counts.missed;
  const percent = body(wording.percent(adherencePercent(counts)));
  return settled === 0 ? [percent] : [percent, caption(wording.words.someOf(counts.done, settled))];
}
