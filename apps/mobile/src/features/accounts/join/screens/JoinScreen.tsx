import type { InvitePreview } from '@mendalong/shared/contracts/invites';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Masthead } from '#components/ui/Masthead.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { LanguageButtons } from '#features/accounts/signIn/components/LanguageButtons.tsx';
import { ProviderLogo } from '#features/people/components/ProviderLogo.tsx';
import { ApiError } from '#services/api/apiError.ts';
import { previewInvite } from '#services/api/invites.ts';
import { describeFailure } from '#store/describeFailure.ts';
import { useSession, useStores } from '#store/hooks.ts';
import { useRefreshInView } from '#store/useServerData.ts';
import { BrandTheme } from '#theme/BrandTheme.tsx';
import { AcceptStep } from '../components/AcceptStep';
import { BirthDateStep } from '../components/BirthDateStep';
import { PasswordStep } from '../components/PasswordStep';
import { SignInStep } from '../components/SignInStep';

export function JoinScreen({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const setInviteCode = useSession((session) => session.setInviteCode);
  const profile = useSession((session) => session.profile);
  const proven = useSession((session) => session.provenInvite);
  const [invite, setInvite] = useState<InvitePreview>();
  const [error, setError] = useState<unknown>();

  const refresh = useCallback(
    () => previewInvite(api, code).then(setInvite, setError),
    [api, code]
  );
  useRefreshInView(refresh);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setInviteCode(null);
      return true;
    });
    return () => subscription.remove();
  }, [setInviteCode]);

  const failure = error === undefined ? undefined : describeFailure(error, t);
  const refusal = error instanceof ApiError ? error.reply : null;
  const isUnusable = refusal !== null && refusal.code.startsWith('invite_');

  return (
    <BrandTheme color={invite?.provider.primaryColor}>
      <Screen key={proven ? 'account' : 'birthDate'}>
        {!profile && <LanguageButtons />}
        {!invite && !isUnusable && <Pending source={{ failure, refresh }} />}
        {!invite && isUnusable && (
          <EmptyState
            icon="mail-outline"
            tone="warning"
            title={t('join.unusable')}
            body={refusal.reason}
          >
            {refusal.detail !== undefined && <Text centered>{refusal.detail}</Text>}
          </EmptyState>
        )}
        {invite && (
          <Masthead
            logo={<ProviderLogo provider={invite.provider} size={72} />}
            title={invite.provider.name}
            subtitle={
              invite.invitedBy
                ? t('join.invitedToCircle', { name: invite.invitedBy })
                : t('join.invitedBy')
            }
          />
        )}
        {invite && !proven && <BirthDateStep code={code} invitedBy={invite.invitedBy} />}
        {invite && proven && (
          <>
            {invite.purpose === 'carer' && <Text ink="secondary">{t('circle.staffMayCall')}</Text>}
            {profile && <AcceptStep invite={invite} proven={proven} profile={profile} />}
            {!profile && proven.hasAccount && <SignInStep />}
            {!profile && !proven.hasAccount && (
              <PasswordStep purpose={invite.purpose} proven={proven} />
            )}
          </>
        )}
        <Button
          variant="plain"
          label={t(invite ? 'join.leave' : 'common.close')}
          onPress={() => setInviteCode(null)}
        />
      </Screen>
    </BrandTheme>
  );
}
