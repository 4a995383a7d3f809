import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useCareTeamLine } from '#hooks/useCareTeamLine.ts';
import { useMonitoringHours } from '#hooks/useMonitoringHours.ts';
import { useProfile } from '#store/hooks.ts';
import { useIsMonitored } from '../useIsMonitored';
import { CallButton } from './CallButton';
import { CareTeamButton } from './CareTeamButton';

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
      {provider.outOfHours ? (
        <BothNumbers outOfHoursPhone={provider.outOfHours.phone} />
      ) : (
        <CareTeamButton phones={provider} />
      )}
    </Card>
  );
}

function BothNumbers({ outOfHoursPhone }: { outOfHoursPhone: string }): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const { isOutOfHours } = useCareTeamLine(provider);
  const otherPhone = isOutOfHours ? provider.careTeamPhone : outOfHoursPhone;
  const number = formatPhone(otherPhone, provider.country);
  return (
    <>
      <Text>{t(isOutOfHours ? 'help.closedNow' : 'help.openNow')}</Text>
      <CareTeamButton phones={provider} />
      <CallButton
        small
        variant="plain"
        label={t(isOutOfHours ? 'help.numberInHours' : 'help.numberOutOfHours', { number })}
        phone={otherPhone}
      />
    </>
  );
}
