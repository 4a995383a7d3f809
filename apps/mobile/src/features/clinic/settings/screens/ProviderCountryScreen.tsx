import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countriesQuery, saveCountry } from '#services/api/providerSettings.ts';
import { useProfile } from '#store/hooks.ts';
import { PlacePicker } from '../components/PlacePicker';

export function ProviderCountryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PlacePicker
      query={countriesQuery()}
      current={useProfile().provider.country}
      searchLabel={t('provider.searchCountries')}
      consequence={t('provider.countryConsequence')}
      save={saveCountry}
    />
  );
}
