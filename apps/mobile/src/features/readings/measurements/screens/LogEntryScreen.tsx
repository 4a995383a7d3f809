import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import { RECENT_ENTRIES_OF_A_TYPE } from '@mendalong/shared/contracts/progress';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Spread } from '#components/ui/layout.ts';
import { DeviceShortcuts } from '#features/readings/devices/components/DeviceShortcuts.tsx';
import { useOwnProgress } from '#features/readings/progress/useOwnProgress.ts';
import { useRefreshInView } from '#store/useServerData.ts';
import { EntryForm } from '../components/EntryForm';
import { EntryList } from '../components/EntryList';
import { KindChips } from '../components/KindChips';

type Props = StaticScreenProps<{ type: MeasurementType }>;

export function LogEntryScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [type, setType] = useState(route.params.type);
  const { progress, isDownloaded, failure, refresh } = useOwnProgress();
  useRefreshInView(refresh);

  const recent = progress.recent
    .filter((entry) => entry.type === type)
    .slice(0, RECENT_ENTRIES_OF_A_TYPE);
  const data = isDownloaded || recent.length > 0 ? recent : undefined;

  const header = (
    <>
      <Card $gap="md">
        <KindChips progress={progress} value={type} onChange={setType} />
        <EntryForm type={type} />
      </Card>
      <DeviceShortcuts type={type} />
      <Spread>
        <GroupLabel>{t('entry.recent')}</GroupLabel>
        {recent.length > 0 && (
          <Button
            small
            variant="plain"
            label={t('entry.seeAll')}
            onPress={() => navigation.navigate('EntryHistory', { type })}
          />
        )}
      </Spread>
    </>
  );
  return (
    <EntryList canEdit header={header} source={{ data, failure, refresh, loadMore: undefined }} />
  );
}
