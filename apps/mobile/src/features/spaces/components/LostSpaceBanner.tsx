import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '#components/ui/Banner.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useSession, useStores } from '#store/hooks.ts';

/** Tells a carer that a space has gone, until they have read that or are let back in. */
export function LostSpaceBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { lostSpaces } = useStores();
  const lost = useStore(lostSpaces, ({ untold }) => untold[0]);
  const isBackIn = useSession(({ profile }) =>
    profile?.spaces.some((space) => space.patientName === lost?.patientName)
  );
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    if (isBackIn && lost?.unsent.length === 0) lostSpaces.getState().dismiss(lost);
  }, [isBackIn, lost, lostSpaces]);

  if (!lost) return null;
  const { patientName: name, unsent } = lost;

  const dismiss = (): void => {
    setOpen(false);
    lostSpaces.getState().dismiss(lost);
  };

  return (
    <>
      <Banner
        tone="warning"
        icon="lock-closed-outline"
        message={t('spaces.lost', { name })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('spaces.lostTitle')} onClose={() => setOpen(false)}>
          <Text ink="secondary">{t('spaces.lostBody', { name })}</Text>
          {unsent.length > 0 && (
            <Notice
              tone="warning"
              message={t('spaces.lostEntries', { count: unsent.length, name })}
            />
          )}
          {unsent.map(({ clientId, title, changedAt }) => (
            <Row key={clientId} title={title} caption={format.dateTime(changedAt)} />
          ))}
          <Button label={t('spaces.understood')} onPress={dismiss} />
        </Sheet>
      )}
    </>
  );
}
