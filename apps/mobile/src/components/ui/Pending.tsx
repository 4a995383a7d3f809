import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useRefreshing } from './usePullToRefresh';

export interface Source {
  failure: string | undefined;
  refresh: () => Promise<unknown>;
}

/** Stands in for data that is not there yet: a spinner, or why it failed and a way to try again. */
export function Pending({ source, title }: { source: Source; title?: string }): ReactElement {
  const { t } = useTranslation();
  const retry = useRefreshing(source.refresh);
  if (source.failure === undefined) return <Spinner />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={title ?? t('common.couldNotLoad')}
      body={source.failure}
    >
      <Button
        variant="tinted"
        label={t('common.tryAgain')}
        isBusy={retry.isRefreshing}
        onPress={retry.start}
      />
    </EmptyState>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { tones, space } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={tones.accent.ink}
      style={{ margin: space.xxl }}
    />
  );
}
