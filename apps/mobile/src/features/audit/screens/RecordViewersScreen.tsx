import type { RecordVisit } from '@mendalong/shared/contracts/auditLog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListScreen } from '../../../components/ui/ListScreen';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import { recordVisitsQuery } from '../../../services/api/auditLog';
import { usePagedData } from '../../../store/usePagedData';

export function RecordViewersScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListScreen
      source={usePagedData(recordVisitsQuery())}
      keyOf={(visit) => String(visit.id)}
      groupOf={(visit) => format.date(visit.date)}
      renderItem={(visit) => <Visit visit={visit} />}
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

function Visit({ visit }: { visit: RecordVisit }): ReactElement {
  const { t } = useTranslation();
  const { actorName, actorRole } = visit;
  const subjects = visit.subjects.map((subject) => t(`audit.subjects.${subject}`)).join(', ');
  return (
    <Card accessible>
      <Row
        icon={actorRole === 'staff' ? 'medkit-outline' : 'person-outline'}
        title={actorName ?? t('audit.deletedAccount')}
        caption={actorRole ? t(`audit.roles.${actorRole}`) : undefined}
      >
        <Text variant="small">{t('audit.opened', { subjects })}</Text>
      </Row>
    </Card>
  );
}
