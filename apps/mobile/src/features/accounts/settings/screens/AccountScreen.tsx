import { isOnStaff } from '@mendalong/shared/rules/roles';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { NotificationsOffNotice } from '#features/notifications/components/NotificationsOffNotice.tsx';
import { DevicesRow } from '#features/readings/devices/components/DevicesRow.tsx';
import { OwnRecordRows } from '#features/records/components/OwnRecordRows.tsx';
import { SwitchSpaceRow } from '#features/spaces/components/SwitchSpaceRow.tsx';
import { useMonitoringHours } from '#hooks/useMonitoringHours.ts';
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
  const hours = useMonitoringHours();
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
        <Row icon="business-outline" title={provider.name} caption={hours} />
        {isInSpace && (
          <Row
            icon="people-outline"
            title={t('circle.title')}
            caption={t('circle.rowCaption')}
            onPress={() => navigation.navigate('CareCircle')}
          />
        )}
        {isInSpace && <DevicesRow />}
        {canSwitch && <SwitchSpaceRow />}
        {!isStaff && (
          <Row
            icon="mail-open-outline"
            title={t('signIn.haveCode')}
            onPress={() => navigation.navigate('InviteCode')}
          />
        )}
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
        {isInSpace && (
          <Row
            icon="notifications-outline"
            title={t('notifications.title')}
            caption={t('notifications.summary')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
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
