import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { TimeField } from '#components/ui/TimeField.tsx';

interface Props {
  value: string | undefined;
  onChange: (time: string | undefined) => void;
}

export function ProcedureTimeField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack $gap="xxs">
      <TimeField
        label={t('ownPlan.procedureTime')}
        hint={t('ownPlan.procedureTimeHint')}
        value={value ?? ''}
        onChange={onChange}
      />
      {value !== undefined && (
        <Button
          small
          variant="plain"
          label={t('ownPlan.removeTime')}
          onPress={() => onChange(undefined)}
        />
      )}
    </Stack>
  );
}
