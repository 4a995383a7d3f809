import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { Button } from '#components/ui/Button.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { Grow, Stack, Wrap } from '#components/ui/layout.ts';
import { Masthead } from '#components/ui/Masthead.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { AdviceFromToday } from '#features/accounts/components/AdviceFromToday.tsx';
import { SignOutButton } from '#features/accounts/settings/components/SignOutButton.tsx';
import { HelpButton } from '#features/help/components/HelpButton.tsx';
import { ProviderLogo } from '#features/people/components/ProviderLogo.tsx';
import { TermsCards } from '#features/people/components/TermsCards.tsx';
import { acceptTerms, termsQuery } from '#services/api/consent.ts';
import { SpaceContext, useConnection, useProfile, useSession, useStores } from '#store/hooks.ts';
import { currentSpace } from '#store/session.ts';
import { useAction } from '#store/useAction.ts';
import { useServerData } from '#store/useServerData.ts';

export function ConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, cache } = useStores();
  const { provider, hasAcceptedEarlierTerms } = useProfile();
  const refreshProfile = useSession((session) => session.refreshProfile);
  const setConsentTiming = useSession((session) => session.setConsentTiming);
  const space = useSession(currentSpace) ?? null;
  const isOffline = useConnection((connection) => connection.isOffline);
  const isCramped = useIsCramped();
  const terms = useServerData(termsQuery());

  const accept = useAction(async () => {
    if (!terms.data) return;
    // A refusal means that the terms have changed since they were loaded.
    await acceptTerms(api, terms.data.version).finally(cache.getState().markStale);
    await refreshProfile();
    setConsentTiming('whenFree');
  });

  const hasFailed = (accept.failure ?? terms.failure) !== undefined;
  const mayPutOff = hasAcceptedEarlierTerms && (isOffline || hasFailed);
  const mustAnswer = hasAcceptedEarlierTerms && !mayPutOff;
  // Android's back button leaves the app, as it does from the first terms.
  usePreventRemove(mustAnswer, () => BackHandler.exitApp());

  function putOff(): void {
    setConsentTiming('later');
    navigation.goBack();
  }

  const footer = (
    <>
      {/* The offline bar gives that reason too, and in large text it would hide a button. */}
      {!(isOffline && isCramped) && <FailureNotice failure={accept.failure} />}
      {mustAnswer && <Text variant="label">{t('consent.question')}</Text>}
      <Wrap>
        {space && <HelpButton />}
        <Grow>
          <Button
            label={t('consent.accept')}
            disabled={!terms.data}
            isBusy={accept.isBusy}
            onPress={() => accept.run()}
          />
        </Grow>
      </Wrap>
      {mayPutOff && <Button variant="tinted" label={t('consent.notNow')} onPress={putOff} />}
    </>
  );

  return (
    <SpaceContext value={space}>
      <Screen onRefresh={terms.refresh} footer={footer}>
        {space && <AdviceFromToday />}
        <Masthead
          logo={<ProviderLogo provider={provider} size={56} />}
          title={t(hasAcceptedEarlierTerms ? 'consent.changedTitle' : 'consent.title')}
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
    </SpaceContext>
  );
}
