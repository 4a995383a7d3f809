import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { CenteredPage } from '../components/CenteredPage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <EmptyState
        icon="bandage-outline"
        tone="warning"
        title={t('common.crashTitle')}
        body={t('common.crashBody')}
      >
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </EmptyState>
    </CenteredPage>
  );
}
