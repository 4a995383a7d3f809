import { isOnStaff } from '@mendalong/shared/rules/roles';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { InviteCodeRow } from '#features/accounts/join/components/InviteCodeRow.tsx';
import { CircleRow } from '#features/circle/components/CircleRow.tsx';
import { NotificationSettingsRow } from '#features/notifications/components/NotificationSettingsRow.tsx';
import { NotificationsOffNotice } from '#features/notifications/components/NotificationsOffNotice.tsx';
import { DevicesRow } from '#features/readings/devices/components/DevicesRow.tsx';
import { OwnRecordRows } from '#features/records/components/OwnRecordRows.tsx';
import { SwitchSpaceRow } from '#features/spaces/components/SwitchSpaceRow.tsx';
import { useIsInSpace, useProfile, useSession } from '#store/hooks.ts';
import { hasSeveralSpaces } from '#store/session.ts';
import { LanguageRow } from '../components/LanguageRow';
import { PrivacyRows } from '../components/PrivacyRows';
import { ProfileCard } from '../components/ProfileCard';
import { SecurityRows } from '../components/SecurityRows';
import { SignOutButton } from '../components/SignOutButton';
import { UnitsRow } from '../components/UnitsRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, provider } = useProfile();
  const refreshProfile = useSession((session) => session.refreshProfile);
  const isInSpace = useIsInSpace();
  const canSwitch = useSession(hasSeveralSpaces);
  const isStaff = isOnStaff(user.role);

  return (
    <Screen onRefresh={refreshProfile}>
      <Text variant="title">{t('account.title')}</Text>
      <ProfileCard />
      <NotificationsOffNotice />
      <RowGroup label={t(isStaff ? 'account.work' : 'account.care')}>
        <Row icon="business-outline" title={provider.name} caption={provider.monitoringHours} />
        {isInSpace && <CircleRow />}
        {isInSpace && <DevicesRow />}
        {canSwitch && <SwitchSpaceRow />}
        {!isStaff && <InviteCodeRow />}
        {isStaff && (
          <Row
            icon="notifications-outline"
            title={t('availability.title')}
            caption={t('availability.caption')}
            onPress={() => navigation.navigate('Availability')}
          />
        )}
      </RowGroup>
      <RowGroup label={t('account.settings')}>
        {isInSpace && <NotificationSettingsRow />}
        <LanguageRow />
        <UnitsRow />
      </RowGroup>
      <SecurityRows />
      <OwnRecordRows />
      <PrivacyRows />
      <SignOutButton />
    </Screen>
  );
}
