import type { Task, TaskState } from '@mendalong/shared/contracts/tasks';
import { useTranslation } from 'react-i18next';
import { CONTENT_ICONS } from '#components/contentIcons.ts';
import type { IconName } from '#components/ui/Icon.tsx';
import { useProfile } from '#store/hooks.ts';
import type { Tone } from '#theme/theme.ts';

interface Look {
  icon: IconName;
  tone: Tone;
}

const LOOKS: Record<TaskState, Look> = {
  due: { icon: 'sunny-outline', tone: 'accent' },
  done: { icon: 'checkmark-circle-outline', tone: 'success' },
  skipped: { icon: 'play-skip-forward-outline', tone: 'warning' },
  missed: { icon: 'close-circle-outline', tone: 'error' },
};

/** How a task's state is shown. It names whoever settled the task, unless that is the reader. */
export function useTaskStatus({ state, completedBy, content }: Task): Look & { label: string } {
  const { t } = useTranslation();
  const { user } = useProfile();
  const word = t(`task.state.${state}`);

  if (state === 'due' && content) {
    return { ...LOOKS.due, icon: CONTENT_ICONS[content.kind], label: word };
  }
  const isSomeoneElse = completedBy !== null && completedBy.id !== user.id;
  return {
    ...LOOKS[state],
    label: isSomeoneElse ? t('task.stateBy', { state: word, name: completedBy.name }) : word,
  };
}
