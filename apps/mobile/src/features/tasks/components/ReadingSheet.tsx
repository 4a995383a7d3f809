import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { EntryFacts } from '#features/readings/measurements/components/EntryFacts.tsx';
import { EntryFields } from '#features/readings/measurements/components/EntryFields.tsx';
import { useEntryForm } from '#features/readings/measurements/useEntryForm.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { SpaceContext, useSpace } from '#store/hooks.ts';
import { usePhoneDate } from '#store/usePhoneDate.ts';

interface Props {
  task: Task;
  type: MeasurementType;
  /** Opens the task's own screen, where it can be skipped. */
  onMore?: () => void;
  onClose: () => void;
}

/** Takes a reading task's number. It saves an ordinary reading, which then completes the task. */
export function ReadingSheet(props: Props): ReactElement {
  // A notification can take a carer to another patient while the sheet is open.
  const [space] = useState(useSpace());
  return (
    <SpaceContext value={space}>
      <ReadingForm {...props} />
    </SpaceContext>
  );
}

function ReadingForm({ task, type, onMore, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const phoneDate = usePhoneDate();
  const { control, isDirty, save, followUp } = useEntryForm({ type, onFinished: onClose });

  // One sheet cannot hold another, so this one makes way. What was typed stays in the form.
  if (followUp) return followUp;

  return (
    <Sheet title={task.title} holdsInput={isDirty} onClose={onClose}>
      {task.instructions !== '' && <Text ink="secondary">{task.instructions}</Text>}
      {phoneDate !== task.dueDate && (
        <Notice
          tone="info"
          message={t('readingTask.otherDate', { date: format.weekday(phoneDate) })}
        />
      )}
      <EntryFacts type={type} />
      <EntryFields type={type} control={control} isOnTheSpot />
      <ActionButton label={t('entry.save')} action={save} />
      {onMore && (
        <Button
          small
          variant="plain"
          disabled={isDirty}
          label={t(task.content ? 'readingTask.moreWithContent' : 'readingTask.more')}
          onPress={() => {
            onClose();
            onMore();
          }}
        />
      )}
    </Sheet>
  );
}
