import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Wrap } from '#components/ui/layout.ts';

/** Points to problems that are named further in. */
export function ProblemCount({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Wrap>
      <Badge tone="error" icon="alert-circle" label={t('pathways.problems', { count })} />
    </Wrap>
  );
}
