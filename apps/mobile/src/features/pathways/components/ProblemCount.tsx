import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Wrap } from '#components/ui/layout.ts';

/** Counts the problems that are listed on the screen which its row opens. */
export function ProblemCount({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Wrap>
      <Badge tone="error" icon="alert-circle" label={t('pathways.problems', { count })} />
    </Wrap>
  );
}
