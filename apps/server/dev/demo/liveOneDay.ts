import {
  NONE_OF_THESE_ID,
  type Answer,
  type Question,
} from '@mendalong/shared/contracts/questions';
import { createHash } from 'node:crypto';
import type { Member } from '../people/member';
import type { DemoPatient } from './patients';

/** Between 0 and 1, and the same on every run. */
export function chance(...about: (string | number)[]): number {
  return createHash('sha256').update(about.join()).digest().readUInt16BE() / 65_536;
}

export async function liveOneDay(
  member: Member,
  { name, diligence }: DemoPatient,
  pain?: number
): Promise<void> {
  const { stageDay, tasks, assessments } = await member.today();
  const records: object[] = [];

  for (const task of tasks) {
    const roll = chance(name, stageDay, task.title);
    if (roll < diligence) {
      records.push(await member.taskRecord(task));
    } else if (roll > 0.96) {
      records.push(await member.taskRecord(task, { state: 'skipped', note: 'Too sore today' }));
    }
  }

  const usualPain = Math.max(1, Math.round(6 - stageDay / 5 + chance(name, stageDay)));
  for (const assessment of assessments) {
    if (pain === undefined && chance(name, stageDay, assessment.title) > diligence) continue;
    const answers = assessment.questions.map(
      (question) => [question.id, calmAnswer(question, pain ?? Math.min(usualPain, 7))] as const
    );
    records.push(await member.responseRecord(assessment, Object.fromEntries(answers)));
  }
  await member.sync(...records);
}

function calmAnswer(question: Question, pain: number): Answer {
  switch (question.type) {
    case 'scale':
      return pain;
    case 'single':
      return question.options[0]?.id ?? '';
    case 'multi':
      return [NONE_OF_THESE_ID];
    case 'number':
      return 5 * (10 - pain);
    case 'text':
      return '';
  }
}
