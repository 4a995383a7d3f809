import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Button } from '../../../components/ui/Button';
import { Stack } from '../../../components/ui/layout';
import { Masthead } from '../../../components/ui/Masthead';
import { Pending } from '../../../components/ui/Pending';
import { Screen } from '../../../components/ui/Screen';
import { acceptTerms, termsQuery } from '../../../services/api/consent';
import { useProfile, useSession, useStores } from '../../../store/hooks';
import { useAction } from '../../../store/useAction';
import { useServerData } from '../../../store/useServerData';
import { SignOutButton } from '../../account/components/SignOutButton';
import { ProviderLogo } from '../../provider/components/ProviderLogo';
import { TermsCards } from '../components/TermsCards';

export function ConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, sender } = useStores();
  const { provider } = useProfile();
  const refreshProfile = useSession((session) => session.refreshProfile);
  const terms = useServerData(termsQuery());

  const accept = useAction(async () => {
    if (!terms.data) return;
    // A refusal means that the terms have changed since they were loaded.
    await acceptTerms(api, terms.data.version).finally(() => void terms.refresh());
    await refreshProfile();
    void sender.sendNow();
  });

  return (
    <Screen
      onRefresh={terms.refresh}
      footer={terms.data && <ActionButton label={t('consent.accept')} action={accept} />}
    >
      <Masthead
        logo={<ProviderLogo provider={provider} size={56} />}
        title={t('consent.title')}
        subtitle={t('consent.intro')}
      />
      {terms.data ? <TermsCards wording={terms.data} /> : <Pending source={terms} />}
      <Stack $gap="xxs">
        <SignOutButton variant="plain" />
        <Button
          variant="plain"
          tone="error"
          label={t('account.requestDeletion')}
          onPress={() => navigation.navigate('RequestDeletion')}
        />
      </Stack>
    </Screen>
  );
}
