import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '#components/ui/ActionButton.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useSpace } from '#store/hooks.ts';

interface Props {
  date: string;
  save: ButtonAction;
  onClose: () => void;
}

/** Confirms a date before the episode began, which is usually a wrongly picked year. */
export function EarlyDateSheet({ date, save, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstDate } = useSpace();
  return (
    <ConfirmSheet
      tone="accent"
      title={t('entry.earlyDate.title', { date: format.date(date) })}
      body={t('entry.earlyDate.body', { date: format.date(firstDate) })}
      confirmLabel={t('entry.earlyDate.confirm')}
      cancelLabel={t('entry.earlyDate.change')}
      action={save}
      onClose={onClose}
    />
  );
}
