import { useTranslation } from 'react-i18next';
import { useSession } from '#store/hooks.ts';
import type { OutboxEntry } from '#store/outboxEntry.ts';

/** For someone with several spaces, adds the patients' names to a message about entries. */
export function useWithOwners(): (message: string, entries: OutboxEntry[]) => string {
  const { t } = useTranslation();
  const spaces = useSession(({ profile }) => profile?.spaces) ?? [];

  return (message, entries) => {
    if (spaces.length < 2) return message;

    const counts = new Map<string, number>();
    for (const { enrolmentId, role, patientName } of spaces) {
      const name = role === 'patient' ? t('outbox.you') : patientName;
      const { length } = entries.filter(({ record }) => record.enrolmentId === enrolmentId);
      if (length > 0) counts.set(name, (counts.get(name) ?? 0) + length);
    }
    const owners = [...counts].map(([name, total]) =>
      total === entries.length ? t('outbox.allFor', { name }) : t('outbox.someFor', { name, total })
    );
    return owners.length > 0 ? `${message} (${owners.join(', ')})` : message;
  };
}
