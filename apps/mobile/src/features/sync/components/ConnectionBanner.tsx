import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '#components/ui/Banner.tsx';
import { useConnection, useIsInSpace, useOutbox } from '#store/hooks.ts';
import { isOnItsWay, isRefused, isUnsent, isWaiting } from '#store/outboxEntry.ts';
import { useWithOwners } from '../useWithOwners';

export function ConnectionBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useConnection((connection) => connection.isOffline);
  const isStalled = useOutbox((outbox) => outbox.isStalled);
  const unsent = useOutbox(useShallow(({ entries }) => entries.filter(isUnsent)));
  const unreadableCount = useOutbox(({ unreadable }) => unreadable.length);
  const waiting = unsent.filter(isOnItsWay);
  // Words go in a moment, but a photo may take minutes.
  const isSendingPhotos = waiting.some((entry) => !isWaiting(entry));
  const refused = unsent.filter(isRefused);
  const withOwners = useWithOwners();
  const isOnTheList = useRoute().name === 'UnsentEntries';
  const canOpenList = useIsInSpace() && !isOnTheList;
  const showEntries = canOpenList ? (): void => navigation.navigate('UnsentEntries') : undefined;

  return (
    <>
      {isOffline && waiting.length === 0 && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('outbox.offline')} />
      )}
      {(isOffline || isStalled || isSendingPhotos) && waiting.length > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={withOwners(
            t(isOffline ? 'outbox.offlineWaiting' : 'outbox.waiting', { count: waiting.length }),
            waiting
          )}
          onPress={showEntries}
        />
      )}
      {refused.length > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={withOwners(t('outbox.refused', { count: refused.length }), refused)}
          onPress={showEntries}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('outbox.unreadable', { count: unreadableCount })}
          onPress={showEntries}
        />
      )}
    </>
  );
}
