import type { SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile } from '#store/hooks.ts';
import { CareTeamButton } from './CareTeamButton';

interface Props {
  reading: SavedMeasurement;
  children?: ReactNode;
}

/** Asks for a second reading, where a rule needs several in a row. */
export function MeasureAgain({ reading, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const { provider } = useProfile();
  const headline = t('advice.repeat.headline');
  useAnnouncement(headline);

  const caption = t('advice.cause.dated', {
    entry: amounts.named(reading),
    time: format.dateTime(reading.start),
  });
  return (
    <Card>
      <Row icon="repeat" tone="warning" title={headline} caption={caption} />
      <Text>{t('advice.repeat.body')}</Text>
      {children}
      <CareTeamButton variant="plain" label={t('help.callCareTeam')} phones={provider} />
    </Card>
  );
}

/** On Today, each request leads to Log Entry. */
export function MeasureAgainCards({ readings }: { readings: SavedMeasurement[] }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return readings.map((reading) => (
    <MeasureAgain key={reading.id} reading={reading}>
      <Button
        label={t('advice.repeat.button')}
        onPress={() => navigation.navigate('LogEntry', { type: reading.type })}
      />
    </MeasureAgain>
  ));
}
