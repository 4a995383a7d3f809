import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { tailoredPlanQuery } from '#services/api/tailoredPlan.ts';
import { useCache } from '#store/hooks.ts';
import { useKeptData, useServerData } from '#store/useServerData.ts';
import { PlanAppointments } from '../appointments/PlanAppointments';
import { LatestChanges } from '../components/LatestChanges';
import { PlanOptions } from '../components/PlanOptions';
import { PlanTargets } from '../components/PlanTargets';
import { PlanTasks } from '../components/PlanTasks';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientPlanScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  const markStale = useCache((cache) => cache.markStale);
  const source = useServerData(tailoredPlanQuery(enrolmentId));
  const patient = useKeptData(patientDetailQuery(enrolmentId)).data;
  const plan = source.data;
  if (!plan) return <PendingScreen source={source} />;

  const isUnanswered = plan.options.some(({ answer }) => answer === null);
  const options = <PlanOptions enrolmentId={enrolmentId} plan={plan} />;
  const refreshAll = (): Promise<void> => {
    markStale();
    return source.refresh();
  };

  return (
    <Screen onRefresh={refreshAll}>
      <OutOfDateNotice failure={source.failure} />
      {!plan.canChange && <Notice tone="neutral" message={t('patientPlan.readOnly')} />}
      {plan.canChange && patient?.isPaused && (
        <Notice tone="warning" message={t('patient.paused')} />
      )}
      {isUnanswered && options}
      <PlanTasks enrolmentId={enrolmentId} plan={plan} />
      {!isUnanswered && options}
      <PlanTargets enrolmentId={enrolmentId} plan={plan} />
      <PlanAppointments enrolmentId={enrolmentId} plan={plan} />
      <LatestChanges enrolmentId={enrolmentId} />
    </Screen>
  );
}
