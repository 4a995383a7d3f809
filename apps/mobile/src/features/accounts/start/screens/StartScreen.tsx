import { useEffect, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Centered } from '#components/ui/layout.ts';
import { Logo } from '#components/ui/Logo.tsx';
import { useSession, useStores } from '#store/hooks.ts';
import { CenteredPage } from '../components/CenteredPage';

/** Continues the launch screen for the moment that it takes to read the phone's own storage. */
export function StartScreen(): ReactElement {
  const { start } = useStores().recovery.getState();
  const refreshProfile = useSession((session) => session.refreshProfile);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    start().then(refreshProfile, showBoundary);
  }, [refreshProfile, showBoundary, start]);

  return (
    <CenteredPage>
      <Centered>
        <Logo size={96} />
      </Centered>
    </CenteredPage>
  );
}
