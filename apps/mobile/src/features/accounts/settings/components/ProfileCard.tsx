import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/ui/Avatar.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Chevron } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useProfile } from '#store/hooks.ts';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, provider } = useProfile();
  const addresses = [user.email, user.phone && formatPhone(user.phone, provider.country)];

  return (
    <Touchable
      accessibilityHint={t('account.profile')}
      onPress={() => navigation.navigate('Profile')}
    >
      <Card>
        <Inline>
          <Avatar name={user.name} size={56} />
          <Fill>
            <Text variant="subheading">{user.name}</Text>
            <Text variant="small" ink="secondary">
              {addresses.filter(Boolean).join('\n')}
            </Text>
          </Fill>
          <Chevron />
        </Inline>
      </Card>
    </Touchable>
  );
}
