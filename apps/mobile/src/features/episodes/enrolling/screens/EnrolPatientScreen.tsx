import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { pathwaysQuery } from '#services/api/pathways.ts';
import { useServerData } from '#store/useServerData.ts';
import { EnrolForm } from '../components/EnrolForm';

interface Props {
  route: { params?: { earlierEnrolmentId: string } };
}

export function EnrolPatientScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const pathways = useServerData(pathwaysQuery());
  if (!pathways.data) return <PendingScreen source={pathways} />;

  const offered = pathways.data.filter((pathway) => !pathway.isRetired);
  if (offered.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="map-outline"
          title={t('enrol.noPathwaysTitle')}
          body={t('enrol.noPathwaysBody')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {route.params ? (
        <ReturningForm pathways={offered} enrolmentId={route.params.earlierEnrolmentId} />
      ) : (
        <EnrolForm pathways={offered} />
      )}
    </Screen>
  );
}

interface ReturningProps {
  pathways: PathwaySummary[];
  enrolmentId: string;
}

function ReturningForm({ pathways, enrolmentId }: ReturningProps): ReactElement {
  const detail = useServerData(patientDetailQuery(enrolmentId));
  if (!detail.data) return <Pending source={detail} />;
  return <EnrolForm pathways={pathways} returning={detail.data} />;
}
