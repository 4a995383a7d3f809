import type { Units } from '@mendalong/shared/contracts/profile';
import { typeOfField } from '@mendalong/shared/readings/catalogue';
import { UNIT_CHOICES, unitOf, type Unit } from '@mendalong/shared/readings/units';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Chips } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { SheetRow } from '#components/ui/SheetRow.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useProfile } from '#store/hooks.ts';
import { useSavePreferences } from '../useSavePreferences';

export function UnitsRow(): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  return (
    <SheetRow
      icon="scale-outline"
      title={t('account.units')}
      caption={UNIT_CHOICES.map(({ field }) => unitOf(field, user)).join(' · ')}
      sheet={(close) => <UnitsSheet onClose={close} />}
    />
  );
}

function UnitsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const [changed, setChanged] = useState<Units>({});
  const save = useSavePreferences(changed, onClose);
  const nameOf = (unit: Unit): string =>
    unit === 'kg' || unit === 'lb' ? t(`account.weightUnits.${unit}`) : t(`readings.unit.${unit}`);
  return (
    <Sheet title={t('account.units')} onClose={onClose}>
      <Text ink="secondary">{t('account.unitsHint')}</Text>
      {UNIT_CHOICES.map(({ field, setting, units }) => (
        <Field key={field} label={t(`readings.type.${typeOfField(field)}`)}>
          <Chips
            label={t(`readings.type.${typeOfField(field)}`)}
            options={units.map((value) => ({ value, label: nameOf(value) }))}
            value={changed[setting] ?? unitOf(field, user)}
            onChange={(unit) => setChanged({ ...changed, [setting]: unit })}
          />
        </Field>
      ))}
      <ActionButton label={t('common.save')} action={save} />
    </Sheet>
  );
}
