import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Pending } from '#components/ui/Pending.tsx';
import { colleaguesQuery } from '#services/api/staff.ts';
import { useServerData } from '#store/useServerData.ts';

interface Props {
  /** Names the group for screen readers. */
  label: string;
  exceptId?: string;
  value: string | undefined;
  onChange: (colleagueId: string) => void;
}

export function ColleagueChoices({ label, exceptId, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const colleagues = useServerData(colleaguesQuery());
  if (!colleagues.data) return <Pending source={colleagues} />;

  const offered = colleagues.data.filter(({ id }) => id !== exceptId);
  return (
    <Stack $gap="xs" role="radiogroup" aria-label={label}>
      {offered.map(({ id, name, isAway }) => (
        <Choice
          key={id}
          role="radio"
          label={name}
          caption={isAway ? t('patient.colleagueAway') : undefined}
          isChosen={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </Stack>
  );
}
