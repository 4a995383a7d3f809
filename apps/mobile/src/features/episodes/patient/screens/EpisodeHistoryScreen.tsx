import type { EpisodeEvent } from '@mendalong/shared/contracts/episodeHistory';
import { describeEntry } from '@mendalong/shared/text/episodeWords';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import type { IconName } from '#components/ui/Icon.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { episodeHistoryQuery } from '#services/api/enrolments.ts';
import { useServerData } from '#store/useServerData.ts';

const ICONS: Record<EpisodeEvent['kind'], IconName> = {
  recording_began: 'time-outline',
  enrolled: 'person-add-outline',
  joined: 'phone-portrait-outline',
  stage_entered: 'flag-outline',
  stage_renamed: 'create-outline',
  stage_moved: 'git-branch-outline',
  returned_to_schedule: 'return-up-back-outline',
  start_date_changed: 'calendar-outline',
  paused: 'pause-outline',
  resumed: 'play-outline',
  handed_over: 'swap-horizontal-outline',
  discharged: 'exit-outline',
};

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function EpisodeHistoryScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const history = useServerData(episodeHistoryQuery(route.params.enrolmentId));
  const newestFirst = history.data && [...history.data].reverse();

  return (
    <ListScreen
      source={{ ...history, data: newestFirst }}
      keyOf={(entry) => String(entry.id)}
      groupOf={(entry) => format.date(entry.date)}
      renderItem={(entry) => (
        <Card>
          <Row
            icon={ICONS[entry.event.kind]}
            title={describeEntry(entry, format)}
            caption={
              entry.actorName ? t('patient.changedBy', { name: entry.actorName }) : undefined
            }
          />
        </Card>
      )}
    />
  );
}
