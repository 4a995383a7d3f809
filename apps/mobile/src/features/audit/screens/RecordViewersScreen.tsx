import type { RecordVisit } from '@mendalong/shared/contracts/auditLog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { GroupLabel } from '../../../components/ui/GroupLabel';
import { Stack } from '../../../components/ui/layout';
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
      renderItem={(visit, previous) => (
        <Stack $gap="xs">
          {visit.date !== previous?.date && <GroupLabel>{format.date(visit.date)}</GroupLabel>}
          <Visit visit={visit} />
        </Stack>
      )}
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
    <Card accessible $gap="xs">
      <Row
        icon={actorRole === 'staff' ? 'medkit-outline' : 'person-outline'}
        title={actorName ?? t('audit.deletedAccount')}
        caption={actorRole ? t(`audit.roles.${actorRole}`) : undefined}
      />
      <Text variant="small" ink="secondary">
        {t('audit.opened', { subjects })}
      </Text>
    </Card>
  );
}
