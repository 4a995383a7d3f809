import type { Measurement } from '@mendalong/shared/contracts/measurements';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import type { Action } from '#store/useAction.ts';

interface Props {
  entry: Measurement;
  action: Action<[Measurement]>;
}

export function DeleteEntryButton({ entry, action }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        tone="error"
        icon="trash-outline"
        label={t('entry.delete')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('entry.deleteTitle')}
          body={t('entry.deleteBody', { amount: amounts.ofMeasurement(entry) })}
          confirmLabel={t('entry.confirmDelete')}
          action={{ ...action, run: () => action.run(entry) }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
