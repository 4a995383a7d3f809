import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Text } from '#components/ui/Text.tsx';
import { useStores } from '#store/hooks.ts';
import { CallCard } from './CallCard';

/** Anyone may be holding the phone, so it names no person or entry. */
export function UrgentUnsentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const found = useStore(useStores().urgentUnsent, (state) => state.found);

  if (!found?.phones) return null;
  return (
    <CallCard urgency="call_either" phones={found.phones} headline={t('closedApp.urgent.title')}>
      <Text>{t(`closedApp.urgent.${found.cause}`)}</Text>
    </CallCard>
  );
}
