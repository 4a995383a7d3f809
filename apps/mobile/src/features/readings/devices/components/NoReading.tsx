import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import type { FailedMeasurement } from '#services/bluetooth/reading.ts';

const WORDING: Record<FailedMeasurement, 'failed' | 'noContact' | 'controlSolution'> = {
  'unknown-characteristic': 'failed',
  'too-short': 'failed',
  'special-value': 'failed',
  'device-fault': 'failed',
  'no-contact': 'noContact',
  'control-solution': 'controlSolution',
};

/** With no failure, the device simply had nothing new. */
export function NoReading({ failure }: { failure: FailedMeasurement | null }): ReactElement {
  const { t } = useTranslation();
  const wording = failure === null ? 'nothingNew' : WORDING[failure];
  const title = t(`transfer.${wording}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={failure === null ? 'checkmark-done' : 'warning-outline'}
      tone={failure === null ? 'accent' : 'warning'}
      title={title}
      body={t(`transfer.${wording}.body`)}
    />
  );
}
