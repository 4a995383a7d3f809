import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { CareTeamButton } from '#features/help/components/CareTeamButton.tsx';
import { OwnRecordRows } from '#features/records/components/OwnRecordRows.tsx';
import { useProfile, useSession } from '#store/hooks.ts';
import { LanguageRow } from '../components/LanguageRow';
import { PrivacyRows } from '../components/PrivacyRows';
import { ProfileCard } from '../components/ProfileCard';
import { SecurityRows } from '../components/SecurityRows';
import { SignOutButton } from '../components/SignOutButton';
import { UnitsRow } from '../components/UnitsRow';

export function NoSpaceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { provider } = useProfile();
  const refreshProfile = useSession((session) => session.refreshProfile);
  return (
    <Screen onRefresh={refreshProfile}>
      <EmptyState
        icon="leaf-outline"
        title={t('account.noSpaceTitle')}
        body={t('account.noSpaceBody')}
      >
        <Button label={t('signIn.haveCode')} onPress={() => navigation.navigate('InviteCode')} />
      </EmptyState>
      <CareTeamButton variant="plain" label={t('help.callCareTeam')} phones={provider} />
      <OwnRecordRows />
      <ProfileCard />
      <RowGroup label={t('account.settings')}>
        <LanguageRow />
        <UnitsRow />
      </RowGroup>
      <SecurityRows />
      <PrivacyRows />
      <SignOutButton />
    </Screen>
  );
}
