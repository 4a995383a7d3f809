import { describeChange } from '@mendalong/shared/text/ownChangeWords';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import type { IconName } from '#components/ui/Icon.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';
import { ownChangesQuery } from '#services/api/enrolments.ts';
import { useKeptData } from '#store/useServerData.ts';
import type { PlanTaskProps } from '../planProps';
import { useTaskWording } from '../useTaskWording';

type TaskForm = 'amend' | 'hold' | 'stop' | 'redate';

const ICONS: Record<TaskForm, IconName> = {
  amend: 'create-outline',
  hold: 'pause-outline',
  stop: 'stop-circle-outline',
  redate: 'calendar-outline',
};

export function TaskActionsSheet({
  enrolmentId,
  task,
  onClose,
}: PlanTaskProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reader = useReader();
  const wording = useTaskWording();
  const allChanges = useKeptData(ownChangesQuery(enrolmentId)).data ?? [];
  const changes = allChanges.filter(({ id }) => task.changes.some((change) => change.id === id));
  const forms = formsFor(task);

  function open(form: TaskForm | 'undo', itemId: string): void {
    onClose();
    navigation.navigate('PlanChange', { enrolmentId, form, itemId });
  }

  return (
    <Sheet title={task.title} onClose={onClose}>
      <Stack $gap="xxs">
        <Text ink="secondary">{wording.schedule(task)}</Text>
        {task.instructions !== '' && <Text>{task.instructions}</Text>}
      </Stack>
      {task.keepsOldRegimen && <Notice tone="warning" message={t('patientPlan.oldRegimenHelp')} />}
      {dependsOnOptions(task) && <Notice tone="info" message={t('patientPlan.dependsOnOptions')} />}
      {forms.length > 0 && (
        <RowGroup>
          {forms.map((form) => (
            <Row
              key={form}
              icon={ICONS[form]}
              title={t(`patientPlan.forms.${form}`)}
              onPress={() => open(form, task.templateId)}
            />
          ))}
        </RowGroup>
      )}
      {changes.length > 0 && (
        <RowGroup label={t('patientPlan.changesInForce')}>
          {changes.map((change) => (
            <Stack key={change.id} $gap="xs">
              <Text>{describeChange(change, reader)}</Text>
              <Button
                small
                variant="tinted"
                icon="arrow-undo-outline"
                label={t('patientPlan.takeBack')}
                spokenLabel={`${t('patientPlan.takeBack')}: ${describeChange(change, reader)}`}
                onPress={() => open('undo', change.id)}
              />
            </Stack>
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

function dependsOnOptions({ standing }: PlanTaskProps['task']): boolean {
  return standing === 'awaits_answer' || standing === 'not_for_patient';
}

/** A stopped task comes back when its stop is taken back, and a finished one with new dates. */
function formsFor(task: PlanTaskProps['task']): TaskForm[] {
  if (dependsOnOptions(task) || task.standing === 'stopped') return [];
  const redate: TaskForm[] = task.offsets?.length ? [] : ['redate'];
  return task.standing === 'finished' ? redate : ['amend', 'hold', 'stop', ...redate];
}
