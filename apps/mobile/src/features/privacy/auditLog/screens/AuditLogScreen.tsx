import type { AuditSearch } from '@mendalong/shared/contracts/auditLog';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { auditLogQuery } from '#services/api/auditLog.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { VisitCard } from '../components/VisitCard';
import { visitsOf } from '../visitLines';

export type AuditLogParams = { among: AuditSearch['among']; personId: string; name: string };

export function AuditLogScreen({ route }: StaticScreenProps<AuditLogParams>): ReactElement {
  const { among, personId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const log = usePagedData(auditLogQuery(among, personId));

  return (
    <ListScreen
      source={{ ...log, data: log.data && visitsOf(log.data) }}
      keyOf={(visit) => String(visit.id)}
      groupOf={(visit) => format.date(visit.date)}
      renderItem={(visit) => (
        <VisitCard visit={visit} naming={among === 'staff' ? 'patient' : 'visitor'} />
      )}
      header={
        <Text ink="secondary">
          {t(among === 'staff' ? 'audit.staffIntro' : 'audit.patientIntro')}
        </Text>
      }
      empty={
        <EmptyState icon="eye-outline" title={t('audit.emptyTitle')} body={t('audit.emptyBody')} />
      }
    />
  );
}
