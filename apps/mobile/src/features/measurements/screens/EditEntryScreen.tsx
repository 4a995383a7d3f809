import type { Measurement } from '@mendalong/shared/contracts/measurements';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { EntryForm } from '../components/EntryForm';
import { TYPE_ICONS } from '../typeIcons';

type Props = StaticScreenProps<{ entry: Measurement }>;

export function EditEntryScreen({ route }: Props): ReactElement {
  const { entry } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <Card $gap="md">
        <Row
          icon={TYPE_ICONS[entry.type]}
          title={t(`readings.type.${entry.type}`)}
          caption={t(`entry.source.${entry.source}`)}
        />
        <EntryForm type={entry.type} original={entry} onFinished={() => navigation.goBack()} />
      </Card>
    </Screen>
  );
}
