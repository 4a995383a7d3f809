import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { tailoredPlanQuery } from '#services/api/tailoredPlan.ts';
import { useServerData } from '#store/useServerData.ts';
import { PlanTasks } from '../components/PlanTasks';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientPlanScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const source = useServerData(tailoredPlanQuery(enrolmentId));
  const plan = source.data;
  if (!plan) return <PendingScreen source={source} />;

  return (
    <Screen onRefresh={source.refresh}>
      <OutOfDateNotice failure={source.failure} />
      <PlanTasks plan={plan} />
    </Screen>
  );
}
