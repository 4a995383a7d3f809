import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';

export function UrgentBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="error" icon="alert-circle" label={t('followUps.urgent')} />;
}
