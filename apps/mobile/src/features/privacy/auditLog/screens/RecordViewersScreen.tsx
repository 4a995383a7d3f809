import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { recordVisitsQuery } from '#services/api/auditLog.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { VisitCard } from '../components/VisitCard';

export function RecordViewersScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListScreen
      source={usePagedData(recordVisitsQuery())}
      keyOf={(visit) => String(visit.id)}
      groupOf={(visit) => format.date(visit.date)}
      renderItem={(visit) => <VisitCard visit={visit} naming="visitor" />}
      header={<Text ink="secondary">{t('audit.viewersIntro')}</Text>}
      empty={
        <EmptyState
          icon="eye-outline"
          title={t('audit.noViewersTitle')}
          body={t('audit.noViewersBody')}
        />
      }
    />
  );
}
