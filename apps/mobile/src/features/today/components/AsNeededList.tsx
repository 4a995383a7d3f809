import type { AsNeededTask } from '@mendalong/shared/contracts/asNeeded';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { AsNeededCard } from '#features/tasks/asNeeded/AsNeededCard.tsx';

export function AsNeededList({ tasks }: { tasks: AsNeededTask[] }): ReactElement | null {
  if (tasks.length === 0) return null;
  return (
    <AsNeededListView>
      {tasks.map((task) => (
        <AsNeededCard key={task.templateId} task={task} />
      ))}
    </AsNeededListView>
  );
}

export function AsNeededListView({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <Text variant="subheading">{t('asNeeded.heading')}</Text>
      {children}
    </Stack>
  );
}
