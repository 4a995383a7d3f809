import { unitsSchema } from '@mendalong/shared/contracts/profile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Chips } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useProfile } from '#store/hooks.ts';
import { useSavePreferences } from '../useSavePreferences';

export function UnitsRow(): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="scale-outline"
        title={t('account.units')}
        caption={`${user.weightUnit} · ${user.glucoseUnit}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && <UnitsSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function UnitsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const [weightUnit, setWeightUnit] = useState(user.weightUnit);
  const [glucoseUnit, setGlucoseUnit] = useState(user.glucoseUnit);
  const save = useSavePreferences({ weightUnit, glucoseUnit }, onClose);
  return (
    <Sheet title={t('account.units')} onClose={onClose}>
      <Text ink="secondary">{t('account.unitsHint')}</Text>
      <Field label={t('account.weight')}>
        <Chips
          label={t('account.weight')}
          options={unitsSchema.shape.weightUnit.options.map((value) => ({
            value,
            label: t(`account.weightUnits.${value}`),
          }))}
          value={weightUnit}
          onChange={setWeightUnit}
        />
      </Field>
      <Field label={t('account.glucose')}>
        <Chips
          label={t('account.glucose')}
          options={unitsSchema.shape.glucoseUnit.options.map((value) => ({ value, label: value }))}
          value={glucoseUnit}
          onChange={setGlucoseUnit}
        />
      </Field>
      <ActionButton label={t('common.save')} action={save} />
    </Sheet>
  );
}
