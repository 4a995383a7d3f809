import type { AsNeededTask } from '@mendalong/shared/contracts/asNeeded';
import { LONGEST_GAP_MINUTES } from '@mendalong/shared/contracts/taskTiming';
import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { wouldPassLimits } from '@mendalong/shared/rules/taskUses';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { MomentField } from '#components/ui/MomentField.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useConnection } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { wordsFor } from '../taskWords';
import type { TaskUses } from './useTaskUses';

interface Props extends Pick<TaskUses, 'uses' | 'record'> {
  task: AsNeededTask;
  onClose: () => void;
}

export function EarlierUseSheet({ task, uses, record, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useConnection((connection) => connection.now);
  const [moment, setMoment] = useState(() => new Date(now()));
  const [hasTime, setHasTime] = useState(false);
  const [hasTried, setTried] = useState(false);
  // The middle of its minute, so that the server's correction of the clock leaves it in that minute.
  const usedAtMs = new Date(moment).setSeconds(30, 0);
  const problem = hasTime ? problemWith(now() - usedAtMs) : 'noTime';
  const isTooSoon =
    !problem && wouldPassLimits(task.limits, uses, new Date(usedAtMs).toISOString());

  const save = useAction(async () => {
    setTried(true);
    if (problem) return;
    await record(usedAtMs);
    onClose();
  });

  return (
    <Sheet title={task.title} onClose={onClose}>
      <MomentField
        mode="dateAndTime"
        label={t(`asNeeded.${wordsFor(task)}.when`)}
        value={moment}
        emptyHalf={hasTime ? undefined : 'time'}
        error={hasTried && problem ? t(`asNeeded.${problem}`) : undefined}
        onChange={(picked, half) => {
          setMoment(picked);
          if (half === 'time') setHasTime(true);
        }}
      />
      {isTooSoon && <Notice tone="warning" message={t('asNeeded.earlierWarning')} />}
      <ActionButton
        label={t(isTooSoon ? 'asNeeded.recordAnyway' : 'asNeeded.record')}
        action={save}
      />
    </Sheet>
  );
}

/** Today holds only a week of uses, so an older one could not be seen or undone. */
function problemWith(agoMs: number): 'notYet' | 'tooLongAgo' | undefined {
  if (agoMs < -MINUTE_MS / 2) return 'notYet';
  return agoMs > LONGEST_GAP_MINUTES * MINUTE_MS ? 'tooLongAgo' : undefined;
}
