import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveTimeZone, timeZonesQuery } from '#services/api/providerSettings.ts';
import { useProfile } from '#store/hooks.ts';
import { PlacePicker } from '../components/PlacePicker';

export function ProviderTimeZoneScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PlacePicker
      query={timeZonesQuery()}
      current={useProfile().provider.timeZone}
      searchLabel={t('provider.searchTimeZones')}
      consequence={t('provider.timeZoneConsequence')}
      save={saveTimeZone}
    />
  );
}
