import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { GoneScreen } from '#components/ui/GoneScreen.tsx';
import { PendingScreen } from '#components/ui/Screen.tsx';
import { tailoredPlanQuery } from '#services/api/tailoredPlan.ts';
import { useServerData } from '#store/useServerData.ts';
import { AddTaskForm } from '../forms/AddTaskForm';
import { AmendTaskForm } from '../forms/AmendTaskForm';
import { OptionsForm } from '../forms/OptionsForm';
import { OwnTargetForm } from '../forms/OwnTargetForm';
import { HoldTaskForm, RedateTaskForm, StopTaskForm } from '../forms/TaskDatesForms';
import { UndoForm } from '../forms/UndoForm';
import type { PlanProps } from '../planProps';

type PlanChangeParams = ReactNavigation.RootParamList['PlanChange'];

/** Not a sheet, because the forms have pickers that open sheets of their own. */
export function PlanChangeScreen({ route }: StaticScreenProps<PlanChangeParams>): ReactElement {
  const source = useServerData(tailoredPlanQuery(route.params.enrolmentId));
  if (!source.data) return <PendingScreen source={source} />;
  return <OpenedForm {...route.params} plan={source.data} />;
}

/** Keeps the plan that it opened on, so that a colleague's change cannot take the typing away. */
function OpenedForm({
  enrolmentId,
  form,
  itemId,
  plan,
}: PlanChangeParams & PlanProps): ReactElement {
  const [opened] = useState(plan);
  const props = { enrolmentId, plan: opened };
  const task = opened.tasks.find(({ templateId }) => templateId === itemId);
  const target = opened.targets.find(({ id }) => id === itemId);

  if (form === 'add') return <AddTaskForm {...props} />;
  if (form === 'options') return <OptionsForm {...props} />;
  if (form === 'undo' && itemId) return <UndoForm enrolmentId={enrolmentId} changeId={itemId} />;
  if (form === 'target' && target) {
    return <OwnTargetForm enrolmentId={enrolmentId} target={target} />;
  }
  if (form === 'amend' && task) return <AmendTaskForm {...props} task={task} />;
  if (form === 'hold' && task) return <HoldTaskForm {...props} task={task} />;
  if (form === 'stop' && task) return <StopTaskForm {...props} task={task} />;
  if (form === 'redate' && task) return <RedateTaskForm {...props} task={task} />;
  return <GoneScreen />;
}
