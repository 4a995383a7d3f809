import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Screen } from '#components/ui/Screen.tsx';

/** Somebody else in the circle may remove a device while one of its screens is open. */
export function DeviceGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="bluetooth" title={t('devices.gone')} body={t('devices.removeBody')} />
    </Screen>
  );
}
