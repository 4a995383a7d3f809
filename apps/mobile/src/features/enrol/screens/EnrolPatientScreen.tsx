import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PendingScreen, Screen } from '../../../components/ui/Screen';
import { pathwaysQuery } from '../../../services/api/pathways';
import { useServerData } from '../../../store/useServerData';
import { EnrolForm } from '../components/EnrolForm';

interface Props {
  route: { params?: { returning: PatientDetail } };
}

export function EnrolPatientScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const pathways = useServerData(pathwaysQuery());
  if (!pathways.data) return <PendingScreen source={pathways} />;

  const offered = pathways.data.filter((pathway) => !pathway.isRetired);
  return (
    <Screen>
      {offered.length > 0 ? (
        <EnrolForm pathways={offered} returning={route.params?.returning} />
      ) : (
        <EmptyState
          icon="map-outline"
          title={t('enrol.noPathwaysTitle')}
          body={t('enrol.noPathwaysBody')}
        />
      )}
    </Screen>
  );
}
