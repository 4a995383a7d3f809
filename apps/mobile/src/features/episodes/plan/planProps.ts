import type { TailoredPlan, TailoredTask } from '@mendalong/shared/contracts/tailoredPlan';

export interface PlanProps {
  enrolmentId: string;
  plan: TailoredPlan;
}

export interface PlanTaskProps extends PlanProps {
  task: TailoredTask;
}
