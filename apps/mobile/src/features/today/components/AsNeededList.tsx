import type { AsNeededTask } from '@mendalong/shared/contracts/asNeeded';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { AsNeededCard } from '#features/tasks/asNeeded/AsNeededCard.tsx';
import { useSpace } from '#store/hooks.ts';

export function AsNeededList({ tasks }: { tasks: AsNeededTask[] }): ReactElement | null {
  const { enrolmentId } = useSpace();
  if (tasks.length === 0) return null;
  // Two patients can share a template, and a question about one must not stay open for the other.
  return (
    <AsNeededListView key={enrolmentId}>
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
