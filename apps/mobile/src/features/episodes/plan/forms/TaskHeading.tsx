import type { TailoredTask } from '@mendalong/shared/contracts/tailoredPlan';
import type { ReactElement } from 'react';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { KIND_ICONS } from '#features/tasks/useTaskStatus.ts';
import { useTaskWording } from '../useTaskWording';

/** Says which task a form is about. */
export function TaskHeading({ task }: { task: TailoredTask }): ReactElement {
  const wording = useTaskWording();
  return (
    <Card>
      <Row icon={KIND_ICONS[task.kind]} title={task.title} caption={wording.schedule(task)} />
    </Card>
  );
}
