import type { AsNeededTask } from '@mendalong/shared/contracts/asNeeded';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { AsNeededRow } from '#features/tasks/asNeeded/AsNeededRow.tsx';

export function AsNeededList({ tasks }: { tasks: AsNeededTask[] }): ReactElement | null {
  const { t } = useTranslation();
  if (tasks.length === 0) return null;
  return (
    <RowGroup label={t('asNeeded.heading')}>
      {tasks.map((task) => (
        <AsNeededRow key={task.templateId} task={task} />
      ))}
    </RowGroup>
  );
}
