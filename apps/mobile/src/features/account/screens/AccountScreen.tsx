import { isOnStaff } from '@mendalong/shared/rules/roles';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui/Row';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useIsInSpace, useProfile, useSession } from '../../../store/hooks';
import { hasSeveralSpaces } from '../../../store/session';
import { CircleRow } from '../../circle/components/CircleRow';
import { DevicesRow } from '../../devices/components/DevicesRow';
import { OwnRecordRows } from '../../exports/components/OwnRecordRows';
import { InviteCodeRow } from '../../join/components/InviteCodeRow';
import { NotificationsOffNotice } from '../../notifications/components/NotificationsOffNotice';
import { NotificationSettingsRow } from '../../notificationSettings/components/NotificationSettingsRow';
import { SwitchSpaceRow } from '../../spaces/components/SwitchSpaceRow';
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
