import { taskOutcomeSchema, type TaskOutcome } from '@mendalong/shared/contracts/tasks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Chips } from '#components/ui/Chips.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { TextField } from '#components/ui/TextField.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useAction } from '#store/useAction.ts';

interface Props {
  /** The note on the screen beneath. Typing here changes it, so closing the sheet loses nothing. */
  words: string;
  onChangeWords: (words: string) => void;
  onSkip: (outcome: TaskOutcome) => Promise<void>;
  onClose: () => void;
}

export function SkipSheet({ words, onChangeWords, onSkip, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState('');
  const [hasTried, setTried] = useState(false);
  const usualReasons = Object.values(t('task.skipReasons', { returnObjects: true }));

  const note = [chosen, words.trim()].filter((part) => part !== '').join('. ');
  const outcome = taskOutcomeSchema.safeParse({ state: 'skipped', note });
  const problem = outcome.error?.issues[0]?.message;
  const skip = useAction(async () => {
    setTried(true);
    if (outcome.success) await onSkip(outcome.data);
  });

  return (
    <Sheet title={t('task.skipTitle')} onClose={onClose}>
      <Chips
        label={t('task.skipTitle')}
        options={usualReasons.map((reason) => ({ value: reason, label: reason }))}
        value={chosen}
        onChange={setChosen}
      />
      <TextField
        label={t('task.skipReason')}
        hint={t('task.noteHint')}
        value={words}
        onChange={onChangeWords}
        error={hasTried && problem ? format.problem(problem) : undefined}
        multiline
      />
      <ActionButton label={t('task.confirmSkip')} action={skip} />
    </Sheet>
  );
}
