import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { OpeningHoursRow } from '#features/clinic/openingHours/components/SavedHours.tsx';
import { countriesQuery, timeZonesQuery } from '#services/api/providerSettings.ts';
import { useProfile, useSession } from '#store/hooks.ts';
import { LogoCard } from '../components/LogoCard';
import { Swatch } from '../components/Swatches';
import { usePlaceName } from '../usePlaceName';

export function ProviderScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { provider } = useProfile();
  const refreshProfile = useSession((session) => session.refreshProfile);
  const timeZoneName = usePlaceName(timeZonesQuery(), provider.timeZone);
  const countryName = usePlaceName(countriesQuery(), provider.country);

  return (
    <Screen onRefresh={refreshProfile}>
      <LogoCard />
      <RowGroup label={t('provider.seenByPatients')}>
        <Row
          icon="call-outline"
          title={t('provider.details')}
          caption={formatPhone(provider.careTeamPhone, provider.country)}
          onPress={() => navigation.navigate('ProviderDetails')}
        />
        <OpeningHoursRow />
        <Row
          icon="color-palette-outline"
          title={t('provider.color')}
          trailing={<Swatch $color={provider.primaryColor} $size={28} />}
          onPress={() => navigation.navigate('ProviderColor')}
        />
        <Row
          icon="document-text-outline"
          title={t('terms.title')}
          caption={t('terms.caption')}
          onPress={() => navigation.navigate('TermsVersions')}
        />
      </RowGroup>
      <RowGroup label={t('provider.location')}>
        <Row
          icon="time-outline"
          title={t('provider.timeZone')}
          caption={timeZoneName}
          onPress={() => navigation.navigate('ProviderTimeZone')}
        />
        <Row
          icon="earth-outline"
          title={t('provider.country')}
          caption={countryName}
          onPress={() => navigation.navigate('ProviderCountry')}
        />
      </RowGroup>
    </Screen>
  );
}
