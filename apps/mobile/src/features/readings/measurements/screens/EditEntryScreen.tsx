import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import { kindOf } from '@mendalong/shared/readings/catalogue';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { GoneScreen } from '#components/ui/GoneScreen.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { EntryForm } from '../components/EntryForm';
import { useEntry } from '../useEntry';

type Props = StaticScreenProps<{ type: MeasurementType; entryId: string }>;

export function EditEntryScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stored = useEntry(route.params.type, route.params.entryId);
  // If someone else deletes the entry, the form stays open so that no typing is lost.
  const [opened] = useState(stored);
  if (!opened) return <GoneScreen />;

  const entry = stored ?? opened;
  return (
    <Screen>
      {!stored && <Notice tone="warning" message={t('entry.wasDeleted')} />}
      <Card $gap="md">
        <Row
          icon={kindOf(entry.type).icon}
          title={t(`readings.type.${entry.type}`)}
          caption={t(`entry.source.${entry.source}`)}
        />
        <EntryForm type={entry.type} original={entry} onFinished={() => navigation.goBack()} />
      </Card>
    </Screen>
  );
}
