import { useEffect, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Centered } from '#components/ui/layout.ts';
import { Logo } from '#components/ui/Logo.tsx';
import { useSession } from '#store/hooks.ts';
import { CenteredPage } from '../components/CenteredPage';

/** Continues the launch screen for the moment that it takes to read the phone's own storage. */
export function StartScreen(): ReactElement {
  const restore = useSession((session) => session.restore);
  const refreshProfile = useSession((session) => session.refreshProfile);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    restore().then(refreshProfile, showBoundary);
  }, [refreshProfile, restore, showBoundary]);

  return (
    <CenteredPage>
      <Centered>
        <Logo size={96} />
      </Centered>
    </CenteredPage>
  );
}
