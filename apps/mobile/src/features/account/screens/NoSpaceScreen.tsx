import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { useSession } from '../../../store/hooks';
import { SignOutButton } from '../components/SignOutButton';

export function NoSpaceScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshProfile = useSession((session) => session.refreshProfile);
  return (
    <Screen onRefresh={refreshProfile}>
      <EmptyState
        icon="leaf-outline"
        title={t('account.noSpaceTitle')}
        body={t('account.noSpaceBody')}
      />
      <SignOutButton />
    </Screen>
  );
}
