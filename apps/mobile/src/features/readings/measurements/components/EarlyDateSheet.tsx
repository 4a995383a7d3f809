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

/** Asks about a date before the episode, which is more often a slip of the year's wheel than meant. */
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
