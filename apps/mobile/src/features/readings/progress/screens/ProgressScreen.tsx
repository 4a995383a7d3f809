import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useCanMakeEntries } from '#store/hooks.ts';
import { useRefreshInView } from '#store/useServerData.ts';
import { ProgressOverview } from '../components/ProgressOverview';
import { useOwnProgress } from '../useOwnProgress';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canMakeEntries = useCanMakeEntries();
  const { progress, isDownloaded, failure, refresh } = useOwnProgress();
  useRefreshInView(refresh);

  return (
    <Screen
      onRefresh={refresh}
      footer={
        canMakeEntries && (
          <Button
            icon="add"
            label={t('entry.title')}
            onPress={() =>
              navigation.navigate('LogEntry', { type: progress.typesInUse[0] ?? 'steps' })
            }
          />
        )
      }
    >
      <Text variant="title">{t('progress.title')}</Text>
      {isDownloaded && <OutOfDateNotice failure={failure} />}
      {isDownloaded ? (
        <ProgressOverview
          progress={progress}
          onOpen={(params) => navigation.navigate('Measure', params)}
        />
      ) : (
        <Pending source={{ failure, refresh }} />
      )}
    </Screen>
  );
}
