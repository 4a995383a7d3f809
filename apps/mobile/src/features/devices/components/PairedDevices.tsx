import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';

export function PairedDevices(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="bluetooth" title={t('devices.emptyTitle')} body={t('devices.emptyBody')} />
  );
}
