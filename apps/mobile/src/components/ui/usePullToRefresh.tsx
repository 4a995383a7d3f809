import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from 'styled-components/native';

type Refresh = () => Promise<unknown>;

export function useRefreshing(refresh?: Refresh): { isRefreshing: boolean; start: () => void } {
  const [isRefreshing, setRefreshing] = useState(false);
  const start = (): void => {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  };
  return { isRefreshing, start };
}

export function usePullToRefresh(refresh?: Refresh): ReactElement<RefreshControlProps> | undefined {
  const { ink } = useTheme().tones.accent;
  const { isRefreshing, start } = useRefreshing(refresh);
  if (!refresh) return undefined;
  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={start} tintColor={ink} colors={[ink]} />
  );
}
