import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { DateField } from '../../../components/ui/DateField';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { useLeaving } from '../../../components/ui/useLeaving';
import { changeStartDate, startDatePreviewQuery } from '../../../services/api/planChanges';
import { useConfirmedChange } from '../../staffActions/useConfirmedChange';
import { ChangePreview } from '../components/ChangePreview';
import { PatientBanner } from '../components/PatientBanner';
import { WhenItApplies } from '../components/WhenItApplies';

type Props = StaticScreenProps<{ patient: PatientDetail }>;

/** Not a sheet, which would grow with the preview and move the date wheels from under the thumb. */
export function StartDateScreen({ route }: Props): ReactElement {
  const { patient } = route.params;
  const { t } = useTranslation();
  const { leave } = useLeaving();
  const [startDate, setStartDate] = useState(patient.startDate);
  const change = useConfirmedChange({
    send: (api) => changeStartDate(api, patient.enrolmentId, startDate),
    doneMessage: t('planChange.changed'),
    onDone: leave,
  });

  return (
    <>
      <PatientBanner enrolmentId={patient.enrolmentId} />
      <Screen>
        <DateField
          label={t('planChange.newStartDate')}
          hint={t('planChange.startDateHelp')}
          value={startDate}
          opensAt={patient.startDate}
          onChange={setStartDate}
        />
        {startDate !== patient.startDate && (
          <ChangePreview query={startDatePreviewQuery(patient.enrolmentId, startDate)}>
            {patient.isHeld && <Notice tone="warning" message={t('planChange.endsHold')} />}
            <WhenItApplies patient={patient} />
            <ActionButton label={t('planChange.confirmStartDate')} action={change} />
          </ChangePreview>
        )}
      </Screen>
    </>
  );
}
