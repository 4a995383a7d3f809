import type { PassedOverTask } from '@mendalong/shared/contracts/tasks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';

/** It stays for the whole episode, so it is kept apart from what waits for staff. */
export function PassedOverNotice({ tasks }: { tasks: PassedOverTask[] }): ReactElement | null {
  const { t } = useTranslation();
  if (tasks.length === 0) return null;

  const titles = tasks.map(({ title }) => title).join(', ');
  return <Notice tone="info" message={t('patient.passedOver', { titles })} />;
}
