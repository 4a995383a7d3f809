import type { Stage } from '@mendalong/shared/contracts/pathways';
import {
  ADHERENCE_WINDOW_DAYS,
  adherencePercent,
  totalOf,
  type TaskCounts,
} from '@mendalong/shared/rules/adherence';
import { addDays } from '@mendalong/shared/rules/calendar';
import type { Episode } from '../episodes.repository';
import type { Paper } from '../paper/paper';
import { body, caption, strong, type Paragraph } from '../paper/styles';
import { drawTable, type Column } from '../paper/table';
import type { TaskTally } from './summary.repository';
import type { Wording } from './wording';

export function writeStages(
  paper: Paper,
  wording: Wording,
  episode: Episode,
  tasks: TaskTally[]
): void {
  const { stages: words, adherence, none } = wording.words;
  const explanation = [adherence.explained];
  if (episode.status === 'active' && episode.adherencePct !== null) {
    explanation.push(
      adherence.recent(wording.percent(episode.adherencePct), ADHERENCE_WINDOW_DAYS)
    );
  }

  drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    footnote: explanation.join(' '),
    columns: [
      { label: words.stage, share: 32 },
      { label: words.planned, share: 26 },
      ...countColumns(wording),
    ],
    rows: episode.stages.map((stage) => [
      stageCell(stage, episode, wording),
      [body(wording.date(addDays(episode.schedule.startDate, stage.startDayOffset - 1)))],
      ...countCells(totalOf(tasks.filter(({ stageId }) => stageId === stage.id)), wording),
    ]),
  });
}

export function writeAdherence(paper: Paper, wording: Wording, tasks: TaskTally[]): void {
  const { adherence: words, none } = wording.words;
  drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    columns: [
      { label: words.task, share: 32 },
      { label: words.dates, share: 26 },
      ...countColumns(wording),
    ],
    rows: tasks.map((task) => [
      [body(task.title)],
      [body(wording.dates(task.firstDate, task.lastDate))],
      ...countCells(task, wording),
    ]),
  });
}

function stageCell(stage: Stage, episode: Episode, wording: Wording): Paragraph[] {
  if (stage.id !== episode.currentStageId) return [body(stage.name)];

  const words = wording.words.stages;
  const { hold } = episode.schedule;
  const cell = [
    strong(stage.name),
    caption(episode.dischargedOn ? words.atDischarge : words.current),
  ];
  return hold ? [...cell, caption(words.held(wording.date(hold.since)))] : cell;
}

function countColumns({ words }: Wording): Column[] {
  return words.adherence.counts.map((label) => ({ label, share: 10.5, align: 'right' }));
}

function countCells(counts: TaskCounts, wording: Wording): Paragraph[][] {
  const figures = [counts.done, counts.skipped, counts.missed].map(wording.number);
  return [...figures, wording.percent(adherencePercent(counts))].map((text) => [body(text)]);
}
