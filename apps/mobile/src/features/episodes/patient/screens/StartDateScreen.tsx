import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { StartDateRequest } from '@mendalong/shared/contracts/planChanges';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { DateField } from '#components/ui/DateField.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { useDoubleCheck } from '#components/ui/useDoubleCheck.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { ProcedureTimeField } from '#features/episodes/enrolling/components/ProcedureTimeField.tsx';
import { useDateDoubts } from '#features/people/useDateDoubts.ts';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { changeStartDate, startDatePreviewQuery } from '#services/api/planChanges.ts';
import { useServerData } from '#store/useServerData.ts';
import { ChangePreview } from '../components/ChangePreview';
import { PatientBanner } from '../components/PatientBanner';
import { WhenItApplies } from '../components/WhenItApplies';

type Props = StaticScreenProps<{ enrolmentId: string }>;

/** Not a sheet, which would grow with the preview and move the date wheels from under the thumb. */
export function StartDateScreen({ route }: Props): ReactElement {
  const detail = useServerData(patientDetailQuery(route.params.enrolmentId));
  if (!detail.data) return <PendingScreen source={detail} />;
  return <StartDateForm patient={detail.data} />;
}

function StartDateForm({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const { leave } = useLeaving();
  const doubleCheck = useDoubleCheck(t('doubleCheck.keepDate'));
  const { aboutStart } = useDateDoubts();
  const [picked, setPicked] = useState<Partial<StartDateRequest>>({});
  const stored = { startDate: patient.startDate, startTime: patient.startTime ?? undefined };
  const start = { ...stored, ...picked };
  const { startDate, startTime } = start;
  const isNewDate = startDate !== stored.startDate;
  const change = useConfirmedChange({
    send: (api) => changeStartDate(api, patient.enrolmentId, start),
    doneMessage: t('planChange.changed'),
    onDone: leave,
  });

  async function confirm(): Promise<void> {
    const doubt = isNewDate ? aboutStart(startDate, stored.startDate) : null;
    if (await doubleCheck.ask([doubt])) change.run();
  }

  return (
    <>
      <PatientBanner enrolmentId={patient.enrolmentId} />
      <Screen>
        <DateField
          label={t('planChange.newStartDate')}
          hint={t('planChange.startDateHelp')}
          value={startDate}
          opensAt={patient.startDate}
          onChange={(date) => setPicked({ ...picked, startDate: date })}
        />
        {(patient.countsFromProcedure || stored.startTime !== undefined) && (
          <ProcedureTimeField
            value={startTime}
            onChange={(time) => setPicked({ ...picked, startTime: time })}
          />
        )}
        {(isNewDate || startTime !== stored.startTime) && (
          <ChangePreview query={startDatePreviewQuery(patient.enrolmentId, start)}>
            {isNewDate && patient.isHeld && (
              <Notice tone="warning" message={t('planChange.endsHold')} />
            )}
            <WhenItApplies patient={patient} />
            <ActionButton
              label={t(isNewDate ? 'planChange.confirmStartDate' : 'ownPlan.confirmTime')}
              action={{ ...change, run: () => void confirm() }}
            />
          </ChangePreview>
        )}
        {doubleCheck.sheet}
      </Screen>
    </>
  );
}
