import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PendingScreen } from '#components/ui/Screen.tsx';
import { useCanMakeEntries } from '#store/hooks.ts';
import { MeasureDetail } from '../components/MeasureDetail';
import type { MeasureParams } from '../components/ProgressOverview';
import { useOwnProgress } from '../useOwnProgress';

export function MeasureScreen({ route }: StaticScreenProps<MeasureParams>): ReactElement {
  const navigation = useNavigation();
  const canMakeEntries = useCanMakeEntries();
  const { progress, isDownloaded, ...source } = useOwnProgress();
  if (!isDownloaded) return <PendingScreen source={source} />;

  return (
    <MeasureDetail
      progress={progress}
      source={source}
      params={route.params}
      onOpenEntries={(type) => navigation.navigate('EntryHistory', { type })}
      onLog={canMakeEntries ? (type) => navigation.navigate('LogEntry', { type }) : undefined}
    />
  );
}
