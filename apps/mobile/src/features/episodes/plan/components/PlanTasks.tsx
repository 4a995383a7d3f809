import type { TailoredTask, TaskStanding } from '@mendalong/shared/contracts/tailoredPlan';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Badge } from '#components/ui/Badge.tsx';
import { Button } from '#components/ui/Button.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { ShowMore } from '#components/ui/ShowMore.tsx';
import { Text } from '#components/ui/Text.tsx';
import { KIND_ICONS } from '#features/tasks/useTaskStatus.ts';
import type { PlanProps, PlanTaskProps } from '../planProps';
import { useTaskWording } from '../useTaskWording';
import { TaskActionsSheet } from './TaskActionsSheet';

const CURRENT: TaskStanding[] = ['running', 'on_hold'];
const NEEDING_ATTENTION: TaskStanding[] = ['on_hold', 'stopped', 'awaits_answer'];

export function PlanTasks({ enrolmentId, plan }: PlanProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = plan.tasks.filter(({ standing }) => CURRENT.includes(standing));
  const coming = plan.tasks.filter(({ standing }) => standing === 'coming');
  const others = plan.tasks.filter((task) => !current.includes(task) && !coming.includes(task));
  const rowOf = (task: TailoredTask): ReactElement => (
    <TaskRow key={task.templateId} enrolmentId={enrolmentId} plan={plan} task={task} />
  );

  return (
    <>
      <Stack $gap="xs">
        <GroupLabel>{t('patientPlan.runningTasks')}</GroupLabel>
        {current.length === 0 && <Text ink="secondary">{t('patientPlan.noneRunning')}</Text>}
        {current.length > 0 && <RowGroup>{current.map(rowOf)}</RowGroup>}
        {plan.canChange && (
          <Button
            icon="add"
            label={t('patientPlan.forms.add')}
            onPress={() => navigation.navigate('PlanChange', { enrolmentId, form: 'add' })}
          />
        )}
      </Stack>
      {coming.length > 0 && (
        <RowGroup label={t('patientPlan.comingTasks')}>{coming.map(rowOf)}</RowGroup>
      )}
      {others.length > 0 && (
        <ShowMore label={t('patientPlan.otherTasks', { number: others.length })}>
          <RowGroup>{others.map(rowOf)}</RowGroup>
        </ShowMore>
      )}
    </>
  );
}

function TaskRow(props: PlanTaskProps): ReactElement {
  const { plan, task } = props;
  const { t } = useTranslation();
  const wording = useTaskWording();
  const { space } = useTheme();
  const openSheet = useOpenSheet();
  const { standing, isOwn, changes, keepsOldRegimen } = task;
  const saysStanding = standing !== 'running' && standing !== 'coming';
  const openActions = (): void =>
    openSheet((close) => <TaskActionsSheet {...props} onClose={close} />);

  return (
    <Row
      icon={KIND_ICONS[task.kind]}
      tone={standing === 'running' ? 'accent' : 'neutral'}
      title={task.title}
      caption={wording.schedule(task)}
      onPress={plan.canChange ? openActions : undefined}
    >
      {task.instructions !== '' && (
        <Text variant="small" ink="secondary" numberOfLines={plan.canChange ? 2 : undefined}>
          {task.instructions}
        </Text>
      )}
      {(saysStanding || changes.length > 0) && (
        <Wrap $gap="xxs" style={{ marginTop: space.xxs }}>
          {saysStanding && (
            <Badge
              tone={NEEDING_ATTENTION.includes(standing) ? 'warning' : 'neutral'}
              label={t(`patientPlan.standings.${standing}`)}
            />
          )}
          {changes.length > 0 && (
            <Badge tone="info" label={t(isOwn ? 'patientPlan.added' : 'patientPlan.changed')} />
          )}
          {keepsOldRegimen && <Badge tone="warning" label={t('patientPlan.oldRegimen')} />}
        </Wrap>
      )}
    </Row>
  );
}
