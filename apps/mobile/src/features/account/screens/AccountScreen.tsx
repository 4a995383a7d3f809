import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Fill, Inline } from '../../../components/ui/layout';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useProfile, useSession } from '../../../store/hooks';
import { SignOutButton } from '../components/SignOutButton';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, provider } = useProfile();
  const refreshProfile = useSession((session) => session.refreshProfile);
  const details = [
    user.email,
    user.phone && formatPhone(user.phone, provider.country),
    provider.name,
  ];

  return (
    <Screen onRefresh={refreshProfile}>
      <Text variant="title">{t('account.title')}</Text>
      <Card>
        <Inline $gap="md">
          <Avatar name={user.name} size={56} />
          <Fill>
            <Text variant="subheading">{user.name}</Text>
            <Text variant="small" ink="secondary">
              {details.filter(Boolean).join('\n')}
            </Text>
          </Fill>
        </Inline>
      </Card>
      <SignOutButton />
    </Screen>
  );
}
