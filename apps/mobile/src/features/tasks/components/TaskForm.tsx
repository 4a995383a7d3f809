import { zodResolver } from '@hookform/resolvers/zod';
import { taskOutcomeSchema, type TaskOutcome } from '@mendalong/shared/contracts/tasks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { FormText } from '../../../components/ui/formFields';
import { Grow, Wrap } from '../../../components/ui/layout';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { Screen } from '../../../components/ui/Screen';
import { useSubmit } from '../../../store/useSubmit';
import { SkipSheet } from './SkipSheet';

interface Props {
  onSettle: (outcome: TaskOutcome) => Promise<void>;
  /** What there is to do. */
  children: ReactNode;
}

/** A task that is still to do. Done stays in view, however long the instructions are. */
export function TaskForm({ onSettle, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSkipping, setSkipping] = useState(false);
  const form = useForm({
    resolver: zodResolver(taskOutcomeSchema),
    defaultValues: { state: 'done', note: '' },
  });
  const submit = useSubmit(form, onSettle);

  const footer = (
    <>
      <FailureNotice failure={submit.failure} />
      <Wrap>
        <Button variant="tinted" label={t('task.skip')} onPress={() => setSkipping(true)} />
        <Grow>
          <Button
            icon="checkmark"
            label={t('task.done')}
            isBusy={submit.isBusy}
            onPress={submit.run}
          />
        </Grow>
      </Wrap>
    </>
  );

  return (
    <Screen footer={footer}>
      {children}
      <FormText
        control={form.control}
        name="note"
        label={t('task.note')}
        hint={t('task.noteHint')}
        multiline
      />
      {isSkipping && <SkipSheet onSkip={onSettle} onClose={() => setSkipping(false)} />}
      <LeaveGuard when={form.formState.isDirty && !submit.isBusy && !isSkipping} />
    </Screen>
  );
}
