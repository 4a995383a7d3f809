import type { Channel } from '@mendalong/shared/contracts/invites';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useProfile, useSession } from '#store/hooks.ts';
import { AddressSheet } from '../components/AddressSheet';
import { NameSheet } from '../components/NameSheet';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { user, provider, offersSms } = useProfile();
  const refreshProfile = useSession((session) => session.refreshProfile);
  const [editing, setEditing] = useState<'name' | Channel | null>(null);

  const close = (): void => setEditing(null);
  async function finish(): Promise<void> {
    await refreshProfile();
    close();
    showToast(t('profile.saved'));
  }

  return (
    <Screen onRefresh={refreshProfile}>
      <RowGroup>
        <Row
          icon="person-outline"
          title={t('profile.name')}
          caption={user.name}
          onPress={() => setEditing('name')}
        />
        <Row
          icon="mail-outline"
          title={t('profile.address.email')}
          caption={user.email ?? t('profile.notGiven')}
          onPress={() => setEditing('email')}
        />
        <Row
          icon="call-outline"
          title={t('profile.address.sms')}
          caption={user.phone ? formatPhone(user.phone, provider.country) : t('profile.notGiven')}
          onPress={offersSms ? () => setEditing('sms') : undefined}
        />
      </RowGroup>
      <Text ink="secondary">{t(offersSms ? 'profile.intro' : 'profile.introWithoutSms')}</Text>
      {editing === 'name' && <NameSheet onSaved={finish} onClose={close} />}
      {editing !== null && editing !== 'name' && (
        <AddressSheet channel={editing} onSaved={finish} onClose={close} />
      )}
    </Screen>
  );
}
