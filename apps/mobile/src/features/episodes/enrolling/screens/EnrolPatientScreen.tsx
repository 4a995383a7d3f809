import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import { RosterLink } from '#features/episodes/roster/components/RosterLink.tsx';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { useServerData } from '#store/useServerData.ts';
import { EnrolForm } from '../components/EnrolForm';
import { WithOfferedPathways } from '../components/WithOfferedPathways';

interface Props {
  route: { params?: { earlierEnrolmentId: string } };
}

export function EnrolPatientScreen({ route }: Props): ReactElement {
  return (
    <WithOfferedPathways>
      {(pathways) =>
        route.params ? (
          <Screen>
            <ReturningForm pathways={pathways} enrolmentId={route.params.earlierEnrolmentId} />
          </Screen>
        ) : (
          <NewPatients pathways={pathways} />
        )
      }
    </WithOfferedPathways>
  );
}

/** Each patient gets a fresh form, so nothing about one can stay behind for the next. */
function NewPatients({ pathways }: { pathways: PathwaySummary[] }): ReactElement {
  const { t } = useTranslation();
  const [enrolled, setEnrolled] = useState<EnrolRequest[]>([]);
  const previous = enrolled.at(-1);
  const confirmation = previous && t('enrol.enrolled', { name: previous.name });
  useAnnouncement(confirmation);

  return (
    <Screen key={enrolled.length}>
      {confirmation ? <Notice tone="success" message={confirmation} /> : <RosterLink />}
      <EnrolForm
        pathways={pathways}
        previous={previous}
        onEnrolAnother={(request) => setEnrolled([...enrolled, request])}
      />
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
