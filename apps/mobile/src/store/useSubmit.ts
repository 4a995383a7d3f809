import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '#services/api/apiError.ts';
import { useAction, type Action } from './useAction';

/** Checks a form, sends it, and puts any problem that the server finds under its field. */
export function useSubmit<Typed extends FieldValues, Checked>(
  form: UseFormReturn<Typed, unknown, Checked>,
  send: (values: Checked) => Promise<unknown> | void
): Action {
  const { t } = useTranslation();
  const isField = (path: string): path is FieldPath<Typed> =>
    get(form.getValues(), path) !== undefined;

  async function sendChecked(values: Checked): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      const [field] = (error instanceof ApiError && error.reply?.fields) || [];
      if (!field || !isField(field.path)) throw error;
      form.setError(field.path, { type: 'server', message: field.reason }, { shouldFocus: true });
    }
  }

  const action = useAction(() => form.handleSubmit(sendChecked)());

  // On a long form, the field with the problem may be out of sight of the button.
  const isLong = Object.keys(form.getValues()).length > 3;
  const hasProblems = Object.keys(form.formState.errors).length > 0;
  return isLong && hasProblems ? { ...action, failure: t('common.checkFields') } : action;
}
