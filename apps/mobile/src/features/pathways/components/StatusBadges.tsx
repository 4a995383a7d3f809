import type { DraftSummary } from '@mendalong/shared/contracts/drafts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Wrap } from '#components/ui/layout.ts';

export function StatusBadges({ pathway }: { pathway: DraftSummary }): ReactElement {
  const { t } = useTranslation();
  const { isPublished, isRetired, isSample, hasChanges, patients } = pathway;
  return (
    <Wrap $gap="xs">
      {!isPublished && <Badge tone="warning" icon="pencil" label={t('pathways.draft')} />}
      {isPublished && !isRetired && (
        <Badge tone="success" icon="checkmark" label={t('pathways.published')} />
      )}
      {isRetired && <Badge icon="archive-outline" label={t('pathways.retired')} />}
      {isPublished && (
        <Badge icon="people-outline" label={t('pathways.patients', { count: patients })} />
      )}
      {isPublished && hasChanges && (
        <Badge tone="warning" icon="pencil" label={t('pathways.hasChanges')} />
      )}
      {isSample && <Badge tone="info" label={t('pathways.sample')} />}
    </Wrap>
  );
}
