import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/ui/IconButton.tsx';
import { BroadcastSheet } from './BroadcastSheet';

export function BroadcastButton({ filter }: { filter: DashboardFilter }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {filter.scope !== 'discharged' && (
        <IconButton
          icon="megaphone-outline"
          label={t('updates.writeToList')}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <BroadcastSheet filter={filter} onClose={() => setOpen(false)} />}
    </>
  );
}
