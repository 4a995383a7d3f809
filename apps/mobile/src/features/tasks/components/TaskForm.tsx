import { zodResolver } from '@hookform/resolvers/zod';
import { noteSchema } from '@mendalong/shared/contracts/fields';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { readingAskedBy } from '@mendalong/shared/rules/readingTasks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Grow, Wrap } from '#components/ui/layout.ts';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { useCanMakeEntries } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { wordsFor } from '../taskWords';
import { useTaskChanges } from '../useTask';
import { ReadingSheet } from './ReadingSheet';
import { SkipSheet } from './SkipSheet';
import { TaskStatusCard } from './TaskStatusCard';

const noteFormSchema = z.object({ note: noteSchema });

interface Props {
  /** With this phone's changes laid over it. */
  task: Task;
  /** False for a task that is not to be done now. It can only be recorded as already done. */
  isOffered: boolean;
  /** False once the task has left today's plan. */
  isPlanned: boolean;
  /** The task's instructions. */
  children: ReactNode;
}

/**
 * The note field stays in every state, because the task may change while a note is being typed. The
 * buttons are in the footer, so long instructions cannot push them out of view.
 */
export function TaskForm({ task, isOffered, isPlanned, children }: Props): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const showToast = useToast();
  const { isLeaving, leave } = useLeaving();
  const canWrite = useCanMakeEntries();
  const { settle, addNote } = useTaskChanges();
  const [isSkipping, setSkipping] = useState(false);
  const form = useForm({ resolver: zodResolver(noteFormSchema), defaultValues: { note: '' } });
  const words = useWatch({ control: form.control, name: 'note' });
  const hasWords = words.trim() !== '';
  const canChange = canWrite && isPlanned;
  const canSettle = canChange && task.state === 'due';

  async function finish(saving: Promise<string>): Promise<void> {
    showToast(await saving);
    form.reset();
    leave();
  }
  const done = useSubmit(form, ({ note }) => finish(settle(task, { state: 'done', note })));
  const undo = useSubmit(form, ({ note }) => finish(settle(task, { state: 'due', note })));
  const sendNote = useSubmit(form, ({ note }) => finish(addNote(task, note)));

  const type = readingAskedBy(task);
  const settleButtons = (
    <>
      <FailureNotice failure={done.failure} />
      <Wrap>
        <Button variant="tinted" label={t('task.skip')} onPress={() => setSkipping(true)} />
        <Grow>
          {type ? (
            <Button
              icon="add"
              label={t('readingTask.enter')}
              onPress={() =>
                openSheet((close) => <ReadingSheet task={task} type={type} onClose={close} />)
              }
            />
          ) : (
            <Button
              icon="checkmark"
              variant={isOffered ? 'filled' : 'tinted'}
              label={t(`${wordsFor(task)}.${isOffered ? 'done' : 'alreadyDone'}`)}
              isBusy={done.isBusy}
              onPress={done.run}
            />
          )}
        </Grow>
      </Wrap>
    </>
  );
  const noteButton = canWrite && hasWords && (
    <ActionButton icon="paper-plane" label={t('task.sendNote')} action={sendNote} />
  );

  return (
    <Screen footer={canSettle ? settleButtons : noteButton}>
      {children}
      <TaskStatusCard task={task} undo={canChange ? undo : undefined} />
      {(canWrite || hasWords) && (
        <FormText
          control={form.control}
          name="note"
          label={t('task.note')}
          hint={t('task.noteHint')}
          multiline
        />
      )}
      {canSettle && isSkipping && (
        <SkipSheet
          words={words}
          onChangeWords={(typed) => form.setValue('note', typed)}
          onSkip={(outcome) => finish(settle(task, outcome))}
          onClose={() => setSkipping(false)}
        />
      )}
      <LeaveGuard when={hasWords && !isLeaving} />
    </Screen>
  );
}
