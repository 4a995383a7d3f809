import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Fact } from '#components/ui/Fact.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useProfile } from '#store/hooks.ts';
import type { Period } from '../periods';
import { useHoursWording } from '../useHoursWording';

/** The monitoring hours are free text, so only a person can tell whether the two agree. */
export function HoursComparison({ periods }: { periods: Period[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { monitoringHours, spanishHours } = useProfile().provider;
  const { summary } = useHoursWording();

  return (
    <Card>
      <Text variant="subheading">{t('openingHours.compare')}</Text>
      <Text ink="secondary">{t('openingHours.compareBody')}</Text>
      <Fact label={t('openingHours.title')} value={summary(periods)} />
      <Fact label={t('openingHours.patientsRead')} value={monitoringHours} />
      {spanishHours ? (
        <Fact label={t('openingHours.spanishReadersRead')} value={spanishHours} />
      ) : null}
      <Button
        small
        variant="tinted"
        label={t('openingHours.changeWords')}
        onPress={() => navigation.navigate('ProviderDetails')}
      />
    </Card>
  );
}
