import { staffRoleSchema, type StaffRole } from '@mendalong/shared/contracts/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';

interface Props {
  value: StaffRole;
  onChange: (role: StaffRole) => void;
}

export function RoleChoices({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack $gap="xs" role="radiogroup" aria-label={t('staff.role')}>
      {staffRoleSchema.options.map((role) => (
        <Choice
          key={role}
          role="radio"
          label={t(`account.roles.${role}`)}
          caption={t(`staff.roleHints.${role}`)}
          isChosen={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Stack>
  );
}
