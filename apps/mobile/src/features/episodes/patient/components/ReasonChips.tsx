import { dischargeReasonSchema, type DischargeReason } from '@mendalong/shared/contracts/endings';
import { dischargeReasonNames } from '@mendalong/shared/text/dischargeWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '#components/ui/Chips.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useProfile } from '#store/hooks.ts';

interface Props {
  value: DischargeReason | null;
  onChange: (reason: DischargeReason | null) => void;
}

export function ReasonChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const names = dischargeReasonNames[useProfile().user.language];
  const options = [
    { value: null, label: t('discharge.noReason') },
    ...dischargeReasonSchema.options.map((reason) => ({ value: reason, label: names[reason] })),
  ];
  return (
    <Stack $gap="xs">
      <Text variant="label">{t('discharge.reason')}</Text>
      <Chips label={t('discharge.reason')} options={options} value={value} onChange={onChange} />
    </Stack>
  );
}
