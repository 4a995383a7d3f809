import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '#components/ui/SelectField.tsx';
import { colleaguesQuery } from '#services/api/staff.ts';
import { useProfile } from '#store/hooks.ts';
import { useServerData } from '#store/useServerData.ts';

interface Props {
  value: string | undefined;
  hint?: string;
  error?: string;
  onChange: (staffId: string) => void;
}

/** The user is on offer at once, so enrolling never waits for the list of colleagues. */
export function AssigneeField({ value, hint, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const colleagues = useServerData(colleaguesQuery());
  const others = (colleagues.data ?? [])
    .filter(({ id }) => id !== user.id)
    .map(({ id, name, isAway }) => ({
      value: id,
      label: isAway ? t('enrol.away', { name }) : name,
    }));

  return (
    <SelectField
      label={t('enrol.assignee')}
      hint={hint}
      error={error}
      options={[{ value: user.id, label: t('enrol.me', { name: user.name }) }, ...others]}
      value={value ?? user.id}
      onChange={onChange}
    />
  );
}
