import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Grow, Wrap } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { AdviceFromToday } from '#features/accounts/components/AdviceFromToday.tsx';
import { SignOutButton } from '#features/accounts/settings/components/SignOutButton.tsx';
import { HelpButton } from '#features/help/components/HelpButton.tsx';
import { UrgentUnsentNotice } from '#features/help/components/UrgentUnsentNotice.tsx';
import { UnsentList } from '#features/sync/components/UnsentList.tsx';
import { signInOptionsQuery } from '#services/api/auth.ts';
import { SpaceContext, useSession, useStores } from '#store/hooks.ts';
import { currentSpace, isStaffSession } from '#store/session.ts';
import { useAction } from '#store/useAction.ts';
import { useServerData } from '#store/useServerData.ts';

export function UpdateNeededScreen(): ReactElement {
  const { t } = useTranslation();
  const { sender } = useStores();
  const isSignedIn = useSession(({ profile }) => profile !== null);
  const isStaff = useSession(isStaffSession);
  const space = useSession(currentSpace) ?? null;
  const options = useServerData(signInOptionsQuery());
  const storeUrl = Platform.OS === 'ios' ? options.data?.appStoreUrl : options.data?.playStoreUrl;

  usePreventRemove(true, () => BackHandler.exitApp());

  function refresh(): Promise<void> {
    void sender.sendNow();
    return options.refresh();
  }

  const header = (
    <>
      {space && <AdviceFromToday />}
      {!isSignedIn && <UrgentUnsentNotice />}
      <EmptyState
        icon="cloud-download-outline"
        title={t('appUpdate.title')}
        body={t('appUpdate.body')}
      />
      {space && <Notice tone="info" message={t('appUpdate.entriesAreSent')} />}
      {isStaff && <Notice tone="warning" message={t('appUpdate.noAlerts')} />}
      {!space && !isStaff && <Notice tone="info" message={t('appUpdate.ifUnwell')} />}
      {isSignedIn && <SignOutButton variant="plain" />}
    </>
  );
  const footer = (space !== null || storeUrl !== undefined) && (
    <Wrap>
      {space && (
        <Grow>
          <HelpButton />
        </Grow>
      )}
      {storeUrl !== undefined && (
        <Grow>
          <StoreButton url={storeUrl} />
        </Grow>
      )}
    </Wrap>
  );

  return (
    <SpaceContext value={space}>
      <UnsentList onRefresh={refresh} label={t('outbox.title')} header={header} footer={footer} />
    </SpaceContext>
  );
}

function StoreButton({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { system } = useStores().device;
  const open = useAction(() => system.openUrl(url));
  return <ActionButton label={t('appUpdate.openStore')} action={open} />;
}
