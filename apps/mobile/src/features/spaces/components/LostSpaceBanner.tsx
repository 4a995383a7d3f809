import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useSession } from '../../../store/hooks';

/** Tells a carer that a space has gone, until they say that they have read it. */
export function LostSpaceBanner(): ReactElement | null {
  const { t } = useTranslation();
  const lost = useSession((session) => session.lostSpaces[0]);
  const dismiss = useSession((session) => session.dismissLostSpace);
  const [isOpen, setOpen] = useState(false);
  if (!lost) return null;
  const { patientName: name, unsentCount: count } = lost;

  function close(): void {
    setOpen(false);
    dismiss();
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="lock-closed-outline"
        message={t('spaces.lost', { name })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('spaces.lostTitle')} onClose={close}>
          <Text ink="secondary">{t('spaces.lostBody', { name })}</Text>
          {count > 0 && <Notice tone="warning" message={t('spaces.lostEntries', { count })} />}
          <Button label={t('spaces.understood')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
