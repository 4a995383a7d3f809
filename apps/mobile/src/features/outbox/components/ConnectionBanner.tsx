import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { useConnection, useIsInSpace, useOutbox } from '../../../store/hooks';
import { isRefused, isUnsent, isWaiting } from '../../../store/outboxEntry';

export function ConnectionBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useConnection((connection) => connection.isOffline);
  const isStalled = useOutbox((outbox) => outbox.isStalled);
  const waiting = useOutbox(({ entries }) => entries.filter(isUnsent).filter(isWaiting).length);
  const refused = useOutbox(({ entries }) => entries.filter(isUnsent).filter(isRefused).length);
  const isOnTheList = useRoute().name === 'UnsentEntries';
  const canOpenList = useIsInSpace() && !isOnTheList;
  const showEntries = canOpenList ? (): void => navigation.navigate('UnsentEntries') : undefined;

  return (
    <>
      {isOffline && waiting === 0 && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('outbox.offline')} />
      )}
      {(isOffline || isStalled) && waiting > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t(isOffline ? 'outbox.offlineWaiting' : 'outbox.waiting', { count: waiting })}
          onPress={showEntries}
        />
      )}
      {refused > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('outbox.refused', { count: refused })}
          onPress={showEntries}
        />
      )}
    </>
  );
}
