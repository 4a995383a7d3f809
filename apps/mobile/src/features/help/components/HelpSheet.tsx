import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useProfile } from '#store/hooks.ts';
import { useIsMonitored } from '../useIsMonitored';
import { CallButton } from './CallButton';

/** The emergency number comes first, so that large text never pushes it out of sight. */
export function HelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const isMonitored = useIsMonitored();

  return (
    <Sheet title={t('help.title')} onClose={onClose}>
      <Card>
        <Row
          icon="medkit-outline"
          tone="error"
          title={t('help.emergency')}
          caption={t('help.emergencyBody')}
        />
        <CallButton tone="error" phone={provider.emergencyPhone} />
      </Card>
      <Card>
        <Row
          icon="people-outline"
          title={t('help.careTeam')}
          caption={
            isMonitored
              ? t('help.hours', { hours: provider.monitoringHours })
              : t('discharge.notMonitored')
          }
        />
        <CallButton phone={provider.careTeamPhone} />
      </Card>
    </Sheet>
  );
}
