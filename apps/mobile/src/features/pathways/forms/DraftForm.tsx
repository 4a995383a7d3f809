import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { NavigationAction } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { useAction } from '#store/useAction.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { ProblemNotes } from '../components/ProblemNotes';
import { RemoveButton, type Removable } from '../components/RemoveButton';
import type { Edit } from '../edits';
import { useSaveAndLeave } from '../useSaveAndLeave';

interface Props<Typed extends FieldValues, Checked> {
  /** As it stood when the form was opened. */
  draft: Draft;
  /** The item whose problems are named above the fields. */
  itemId?: string;
  form: UseFormReturn<Typed, unknown, Checked>;
  edit: (checked: Checked) => Edit;
  /** Where saving leads, if not back. */
  next?: NavigationAction;
  /** False for an item that has not been saved yet. */
  removal?: false | { kind: Removable; edit: Edit; dependents?: string[] };
  isUploading?: boolean;
  children: ReactNode;
}

/** The screen around each of the editor's forms: saving, removing, and asking before leaving. */
export function DraftForm<Typed extends FieldValues, Checked>({
  draft,
  itemId,
  form,
  edit,
  next,
  removal,
  isUploading = false,
  children,
}: Props<Typed, Checked>): ReactElement {
  const { t } = useTranslation();
  const { saveAndLeave, isLeaving } = useSaveAndLeave(draft);
  const submit = useSubmit(form, (checked) => saveAndLeave(edit(checked), next));
  const remove = useAction(saveAndLeave);
  const holdsInput = form.formState.isDirty || isUploading;
  useKeptTyping(form, `part of ${draft.id}`);

  return (
    <Screen
      footer={
        <ActionButton label={t('pathwayForms.save')} action={submit} disabled={isUploading} />
      }
    >
      <ProblemNotes problems={draft.problems.filter(({ id }) => id === itemId)} />
      <FormProvider {...form}>{children}</FormProvider>
      {removal && (
        <RemoveButton
          kind={removal.kind}
          dependents={removal.dependents}
          action={{ ...remove, run: () => remove.run(removal.edit) }}
        />
      )}
      <LeaveGuard when={holdsInput && !isLeaving} />
    </Screen>
  );
}
