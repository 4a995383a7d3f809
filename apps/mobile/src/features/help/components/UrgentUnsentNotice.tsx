import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { useProfile } from '../../../store/hooks';
import { CallButton } from './CallButton';

/** The advice said so once. This says so until the entry has gone, which may take days. */
export function UrgentUnsentNotice({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  return (
    <Notice tone="error" message={t('help.urgentUnsent', { title })}>
      <CallButton small tone="error" phone={provider.careTeamPhone} />
    </Notice>
  );
}
