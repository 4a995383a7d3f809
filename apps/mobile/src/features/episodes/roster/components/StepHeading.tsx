import type { ReactElement } from 'react';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';

/** The steps share one screen, so a screen reader is told when the step changes. */
export function StepHeading({ title, body }: { title: string; body?: string }): ReactElement {
  useAnnouncement(title);
  return (
    <Stack $gap="xxs">
      <Text variant="heading">{title}</Text>
      {body !== undefined && <Text ink="secondary">{body}</Text>}
    </Stack>
  );
}
