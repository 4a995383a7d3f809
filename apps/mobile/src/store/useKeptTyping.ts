import { useEffect } from 'react';
import type { KeepStateOptions } from 'react-hook-form';
import { useStores } from './hooks';
import { onExpiry } from './interruptedWork';

interface Form {
  formState: { isDirty: boolean };
  getValues(): object;
  reset(values: unknown, options: KeepStateOptions): void;
}

/**
 * Fills a staff form in again as it stood when the sign-in expired. `name` must tell it from the
 * same form about another patient.
 */
export function useKeptTyping(form: Form, name: string): void {
  const { interruptedWork, session } = useStores();
  const { typing } = interruptedWork;
  const { isDirty } = form.formState;

  useEffect(() => {
    if (!isDirty) return undefined;
    return onExpiry(session, () => typing.set(name, form.getValues()));
  }, [form, isDirty, name, session, typing]);

  useEffect(() => {
    const values = typing.get(name);
    if (values) form.reset(values, { keepDefaultValues: true });
    typing.delete(name);
  }, [form, name, typing]);
}
