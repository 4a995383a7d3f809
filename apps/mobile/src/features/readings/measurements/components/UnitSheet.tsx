import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '#components/ui/ActionButton.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import type { UnitDoubt } from '../readEntry';

interface Props {
  doubt: UnitDoubt;
  save: ButtonAction;
  onClose: () => void;
}

/** A mistaken unit is no emergency, so this offers no report to the care team. */
export function UnitSheet({ doubt, save, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const parts = {
    typed: doubt.typed,
    chosen: t(`readings.unit.${doubt.chosen}`),
    meant: t(`readings.unit.${doubt.meant}`),
  };
  return (
    <ConfirmSheet
      tone="accent"
      title={t('entry.otherUnit.title', parts)}
      body={t('entry.otherUnit.body', parts)}
      confirmLabel={t('entry.otherUnit.confirm', parts)}
      cancelLabel={t('entry.otherUnit.change')}
      action={save}
      onClose={onClose}
    />
  );
}
