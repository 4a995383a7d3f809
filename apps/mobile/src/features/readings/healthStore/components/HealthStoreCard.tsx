import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { HEALTH_STORE_TYPES } from '#services/healthStore/healthStore.ts';
import { canImportInto } from '#store/healthImport.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import {
  useHealthImport,
  useHealthLedger,
  useHealthStoreName,
  useRunImport,
} from '../useHealthImport';
import { AllowMoreButton, ByHandButton, SettingsButton } from './helpButtons';
import { ImportedSoFar } from './ImportedSoFar';

export function HealthStoreCard(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const { healthImport } = useStores();
  const space = useSpace();
  const store = useHealthStoreName();
  const ledger = useHealthLedger();
  const runImport = useRunImport();
  const availability = useHealthImport((state) => state.availability ?? 'available');
  const isConnected = useHealthImport((state) => state.connectedIds.includes(space.enrolmentId));
  const readableTypes = useHealthImport((state) => state.readableTypes ?? HEALTH_STORE_TYPES);

  const checkNow = useAction(runImport);
  const connect = useAction(async () => {
    await healthImport.getState().connect(space.enrolmentId);
    checkNow.run();
  });
  const disconnect = useAction(async () => {
    await healthImport.getState().disconnect(space.enrolmentId);
    showToast(t('healthStore.stopped'));
  });

  if (!canImportInto(space)) return null;
  if (availability !== 'available') {
    return (
      <Card>
        <Row icon="heart-outline" title={store} />
        <Notice tone="info" message={t(`healthStore.${availability}`, { store })}>
          {availability === 'needsUpdate' && <SettingsButton label={t('healthStore.update')} />}
          <ByHandButton />
        </Notice>
      </Card>
    );
  }
  if (!isConnected) {
    return (
      <Card>
        <Row icon="heart-outline" title={store} caption={t('healthStore.notConnected')} />
        <Text ink="secondary">{t('healthStore.offer', { store })}</Text>
        <Text variant="small" ink="secondary">
          {t('healthStore.ownPhoneOnly')}
        </Text>
        <ActionButton
          variant="tinted"
          label={t('healthStore.connect', { store })}
          action={connect}
        />
      </Card>
    );
  }
  const caption = ledger && t('healthStore.checkedAt', { time: format.dateTime(ledger.readAt) });
  return (
    <Card>
      <Row icon="heart" title={store} caption={caption} />
      <ImportedSoFar />
      {readableTypes.length < HEALTH_STORE_TYPES.length && <AllowMoreButton />}
      <ActionButton small variant="tinted" label={t('healthStore.checkNow')} action={checkNow} />
      <ActionButton
        small
        variant="plain"
        tone="error"
        label={t('healthStore.stop')}
        action={disconnect}
      />
    </Card>
  );
}
