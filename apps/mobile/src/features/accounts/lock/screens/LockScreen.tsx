import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Logo } from '#components/ui/Logo.tsx';
import { Masthead } from '#components/ui/Masthead.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { HelpButton } from '#features/help/components/HelpButton.tsx';
import { UrgentUnsentNotice } from '#features/help/components/UrgentUnsentNotice.tsx';
import { useIsInSpace, useProfile } from '#store/hooks.ts';
import { LockedSignOut } from '../components/LockedSignOut';
import { PasswordUnlock } from '../components/PasswordUnlock';
import { UrgentAdviceNotice } from '../components/UrgentAdviceNotice';
import { useUnlock } from '../useUnlock';

/** Anyone may be holding the phone, so it names no patient and nothing about anyone's health. */
export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const isInSpace = useIsInSpace();
  const { unlock, outcome } = useUnlock();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const hasNoPasscode = outcome === 'noPasscode';
  const asksPassword = prefersPassword || hasNoPasscode;

  // Neither the keyboard nor Android's Back may reach the screens underneath.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const footer = (!hasNoPasscode || isInSpace) && (
    <>
      {!hasNoPasscode && (
        <ActionButton
          variant={asksPassword ? 'tinted' : 'filled'}
          icon="lock-open-outline"
          label={t(asksPassword ? 'appLock.usePhone' : 'appLock.unlock')}
          action={unlock}
        />
      )}
      {isInSpace && <HelpButton />}
    </>
  );

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
      <Screen footer={footer}>
        {isInSpace && <UrgentAdviceNotice />}
        <UrgentUnsentNotice />
        <Masthead logo={<Logo size={72} />} title={t('appLock.title')} subtitle={provider.name} />
        {hasNoPasscode && <Notice tone="info" message={t('appLock.noPasscode')} />}
        {outcome === 'refused' && !asksPassword && (
          <Notice tone="info" message={t('appLock.refused')} />
        )}
        {asksPassword && <PasswordUnlock />}
        <Stack $gap="xxs">
          {!asksPassword && (
            <Button
              variant="plain"
              icon="key-outline"
              label={t('appLock.usePassword')}
              onPress={() => setPrefersPassword(true)}
            />
          )}
          <LockedSignOut />
        </Stack>
      </Screen>
    </SafeAreaView>
  );
}
