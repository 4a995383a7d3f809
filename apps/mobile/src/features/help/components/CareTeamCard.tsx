import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useMonitoringHours } from '#hooks/useMonitoringHours.ts';
import { useProfile } from '#store/hooks.ts';
import { useIsMonitored } from '../useIsMonitored';
import { CallButton } from './CallButton';

export function CareTeamCard(): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const hours = useMonitoringHours();
  const isMonitored = useIsMonitored();
  return (
    <Card>
      <Row
        icon="people-outline"
        title={t('help.careTeam')}
        caption={isMonitored ? t('help.hours', { hours }) : t('discharge.notMonitored')}
      />
      <CallButton phone={provider.careTeamPhone} />
    </Card>
  );
}
