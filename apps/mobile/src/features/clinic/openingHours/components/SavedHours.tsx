import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { openingHoursQuery } from '#services/api/providerSettings.ts';
import { useServerData } from '#store/useServerData.ts';
import { periodsOf } from '../periods';
import { useHoursWording } from '../useHoursWording';

export function OpeningHoursRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: hours } = useServerData(openingHoursQuery());
  const { summary } = useHoursWording();
  return (
    <Row
      icon="moon-outline"
      title={t('openingHours.title')}
      caption={hours && summary(periodsOf(hours.spans))}
      onPress={() => navigation.navigate('OpeningHours')}
    />
  );
}

/** Shown where the monitoring hours are typed, so that they are not changed to contradict these. */
export function OpeningHoursReminder(): ReactElement | null {
  const { t } = useTranslation();
  const { data: saved } = useServerData(openingHoursQuery());
  const { summary } = useHoursWording();
  if (!saved || saved.spans.length === 0) return null;

  const hours = summary(periodsOf(saved.spans));
  return <Notice tone="info" message={t('openingHours.keepInStep', { hours })} />;
}
