import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/ui/Text.tsx';
import { useOutbox } from '#store/hooks.ts';
import { isUnsent, type HelpPhones } from '#store/outboxEntry.ts';
import { isUrgent } from '../shownAdvice';
import { CallCard } from './CallCard';

/** Shown while signed out. Anyone may be holding the phone, so it names no person or entry. */
export function UrgentUnsentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const readEveryOutbox = useOutbox((outbox) => outbox.readEveryOutbox);
  const [phones, setPhones] = useState<HelpPhones>();

  useEffect(() => {
    void readEveryOutbox().then((entries) => {
      const urgent = entries.find(
        (entry) => isUnsent(entry) && entry.warning?.advice.some(isUrgent)
      );
      if (urgent) setPhones(urgent.warning?.phones);
    });
  }, [readEveryOutbox]);

  if (!phones) return null;
  return (
    <CallCard urgency="call_either" phones={phones} headline={t('advice.signedOut.headline')}>
      <Text>{t('advice.signedOut.body')}</Text>
    </CallCard>
  );
}
