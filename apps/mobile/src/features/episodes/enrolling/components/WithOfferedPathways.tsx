import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { pathwaysQuery } from '#services/api/pathways.ts';
import { useServerData } from '#store/useServerData.ts';

interface Props {
  children: (pathways: PathwaySummary[]) => ReactElement;
}

/** Shows its screen once there is a pathway that takes patients. */
export function WithOfferedPathways({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const pathways = useServerData(pathwaysQuery());
  if (!pathways.data) return <PendingScreen source={pathways} />;

  const offered = pathways.data.filter((pathway) => !pathway.isRetired);
  if (offered.length > 0) return children(offered);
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
