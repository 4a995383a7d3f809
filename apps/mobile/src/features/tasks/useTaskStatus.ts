import type { TaskKind } from '@mendalong/shared/contracts/pathways';
import type { Task, TaskState } from '@mendalong/shared/contracts/tasks';
import { kindOf } from '@mendalong/shared/readings/catalogue';
import type { Offer } from '@mendalong/shared/rules/taskOffer';
import { useTranslation } from 'react-i18next';
import { CONTENT_ICONS } from '#components/contentIcons.ts';
import type { IconName } from '#components/ui/Icon.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useProfile } from '#store/hooks.ts';
import type { Tone } from '#theme/theme.ts';
import { wordsFor } from './taskWords';

interface Look {
  icon: IconName;
  tone: Tone;
}

interface Status extends Look {
  word: string;
  /** The word, and whoever settled the task, unless that is the reader. */
  label: string;
}

export const KIND_ICONS: Record<TaskKind, IconName> = {
  medicine: 'medkit-outline',
  exercise: 'walk-outline',
  reading: 'pulse-outline',
  other: 'sunny-outline',
};

const SETTLED_LOOKS: Record<Exclude<TaskState, 'due'>, Look> = {
  done: { icon: 'checkmark-circle-outline', tone: 'success' },
  skipped: { icon: 'play-skip-forward-outline', tone: 'warning' },
  missed: { icon: 'close-circle-outline', tone: 'error' },
};

const UNOFFERED_LOOKS: Record<Exclude<Offer, 'open'>, Look> = {
  early: { icon: 'time-outline', tone: 'neutral' },
  late: { icon: 'alert-circle-outline', tone: 'warning' },
  call: { icon: 'call-outline', tone: 'warning' },
};

export function iconOfKind(task: Pick<Task, 'kind' | 'content' | 'reading'>): IconName {
  const { kind = 'other', content, reading } = task;
  if (kind === 'reading' && reading) return kindOf(reading).icon;
  return kind === 'other' && content ? CONTENT_ICONS[content.kind] : KIND_ICONS[kind];
}

/** How a task's state is shown. */
export function useTaskStatus(task: Task, offer: Offer = 'open'): Status {
  const { t } = useTranslation();
  const { user } = useProfile();
  const amounts = useAmounts();
  const { state, completedBy, measurement } = task;

  if (state === 'due' && offer !== 'open') {
    const word = t(`taskTimes.offer.${offer}`);
    return { ...UNOFFERED_LOOKS[offer], word, label: word };
  }
  if (state === 'due') {
    const word = t('task.state.due');
    return { icon: iconOfKind(task), tone: 'accent', word, label: word };
  }
  const word = t(`${wordsFor(task)}.state.${state}`);
  const isSomeoneElse = completedBy !== null && completedBy.id !== user.id;
  const label = isSomeoneElse ? t('task.stateBy', { state: word, name: completedBy.name }) : word;
  if (!measurement) return { ...SETTLED_LOOKS[state], word, label };
  const amount = amounts.ofMeasurement(measurement);
  return { ...SETTLED_LOOKS[state], word: amount, label: `${label} · ${amount}` };
}
