import type { AuditEntry, AuditSearch } from '@mendalong/shared/contracts/auditLog';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListScreen } from '../../../components/ui/ListScreen';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import { auditLogQuery } from '../../../services/api/auditLog';
import { usePagedData } from '../../../store/usePagedData';

export type AuditLogParams = { among: AuditSearch['among']; personId: string; name: string };

export function AuditLogScreen({ route }: StaticScreenProps<AuditLogParams>): ReactElement {
  const { among, personId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();

  function otherParty({ actorName, actorRole, patientName }: AuditEntry): string {
    if (among === 'staff') return patientName ?? t('audit.deletedAccount');
    if (!actorRole) return t('audit.deletedAccount');
    return `${actorName} (${t(`audit.roles.${actorRole}`)})`;
  }

  function renderEntry(entry: AuditEntry): ReactElement {
    const { action, subject, occurredAt } = entry;
    const facts = [
      format.time(occurredAt),
      t(`audit.actions.${action}`),
      t(`audit.subjects.${subject}`),
    ];
    return (
      <Card accessible>
        <Row
          icon={action === 'read' ? 'eye-outline' : 'create-outline'}
          tone={action === 'read' ? 'neutral' : 'accent'}
          title={otherParty(entry)}
          caption={facts.join(' · ')}
        />
      </Card>
    );
  }

  return (
    <ListScreen
      source={usePagedData(auditLogQuery(among, personId))}
      keyOf={(entry) => String(entry.id)}
      groupOf={(entry) => format.dateOf(entry.occurredAt)}
      renderItem={renderEntry}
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
