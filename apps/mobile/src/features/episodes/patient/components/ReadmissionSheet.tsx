import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { DateField } from '#components/ui/DateField.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { calendarDateOf } from '#localization/localDates.ts';
import { recordReadmission } from '#services/api/endings.ts';
import { useConnection } from '#store/hooks.ts';
import type { ActionSheetProps } from '../actionSheetProps';
import { PauseSheet } from './PauseSheet';

/** Goes on to offer a pause, because reminders would otherwise ring in hospital. */
export function ReadmissionSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useConnection(({ lastTick }) => calendarDateOf(new Date(lastTick)));
  const [admittedOn, setAdmittedOn] = useState(today);
  const [isOfferingPause, setOfferingPause] = useState(false);
  const canPause = patient.status === 'active' && !patient.isPaused;
  const record = useConfirmedChange({
    send: (api) => recordReadmission(api, patient.enrolmentId, { admittedOn }),
    doneMessage: t('discharge.readmission.done'),
    onDone: canPause ? () => setOfferingPause(true) : onClose,
  });

  if (isOfferingPause) {
    const question = t('discharge.readmission.pauseOffer', { name: patient.name });
    return <PauseSheet patient={patient} question={question} onClose={onClose} />;
  }
  return (
    <Sheet title={t('discharge.readmission.record')} onClose={onClose}>
      <Text ink="secondary">{t('discharge.readmission.help')}</Text>
      <DateField
        label={t('discharge.readmission.date')}
        value={admittedOn}
        opensAt={today}
        onChange={setAdmittedOn}
      />
      <ActionButton label={t('discharge.readmission.confirm')} action={record} />
    </Sheet>
  );
}
