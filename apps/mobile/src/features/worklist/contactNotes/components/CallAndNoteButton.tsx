import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { CallButton } from '#features/help/components/CallButton.tsx';
import { useStores } from '#store/hooks.ts';
import { ContactNoteSheet } from './ContactNoteSheet';

interface Props {
  enrolmentId: string;
  phone: string;
  /** Whose number it is, if not the patient's. */
  carerName?: string;
}

/** How staff call. Coming back to the app offers a contact note. */
export function CallAndNoteButton({ enrolmentId, phone, carerName }: Props): ReactElement {
  const { t } = useTranslation();
  const { system } = useStores().device;
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isCalling = useRef(false);
  const spokenLabel = carerName && t('contactNotes.callCarer', { name: carerName });
  const firstWords = carerName && `${t('contactNotes.calledCarer', { name: carerName })} `;

  useEffect(() => {
    return system.onReturnToApp(() => {
      // A notification may have led to another patient meanwhile.
      if (!isCalling.current || !navigation.isFocused()) return;
      isCalling.current = false;
      openSheet((close) => (
        <ContactNoteSheet enrolmentId={enrolmentId} firstWords={firstWords} onClose={close} />
      ));
    });
  }, [enrolmentId, firstWords, navigation, openSheet, system]);

  return (
    <CallButton
      small
      variant="tinted"
      label={t('patient.call')}
      spokenLabel={spokenLabel}
      phone={phone}
      onDialled={() => {
        isCalling.current = true;
      }}
    />
  );
}
