import type { DashboardFilter, DashboardRow } from '@mendalong/shared/contracts/dashboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { BroadcastSheet } from './BroadcastSheet';

interface Props {
  filter: DashboardFilter;
  /** Those loaded so far. */
  patients: DashboardRow[];
}

export function BroadcastButton({ filter, patients }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {patients.some(({ status }) => status !== 'discharged') && (
        <Button
          small
          variant="plain"
          icon="paper-plane-outline"
          label={t('updates.writeToList')}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <BroadcastSheet filter={filter} onClose={() => setOpen(false)} />}
    </>
  );
}
