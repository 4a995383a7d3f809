import type { EpisodeEntry, EpisodeEvent } from '@mendalong/shared/contracts/episodeHistory';
import type { ListedChange } from '@mendalong/shared/contracts/listedChanges';
import { changeNamedBy } from '@mendalong/shared/rules/toldChanges';
import { describeEntry } from '@mendalong/shared/text/episodeWords';
import { describeChange, describeConfirmations } from '@mendalong/shared/text/ownChangeWords';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import type { IconName } from '#components/ui/Icon.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';
import { useFormat } from '#localization/useFormat.ts';
import { episodeHistoryQuery, ownChangesQuery } from '#services/api/enrolments.ts';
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
  start_time_changed: 'time-outline',
  plan_changed: 'create-outline',
  paused: 'pause-outline',
  resumed: 'play-outline',
  handed_over: 'swap-horizontal-outline',
  readmitted: 'bed-outline',
  readmission_taken_back: 'arrow-undo-outline',
  discharge_reason_changed: 'create-outline',
  discharged: 'exit-outline',
};

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function EpisodeHistoryScreen({ route }: Props): ReactElement {
  const format = useFormat();
  const history = useServerData(episodeHistoryQuery(route.params.enrolmentId));
  const changes = useServerData(ownChangesQuery(route.params.enrolmentId));
  const newestFirst = history.data && [...history.data].reverse();
  const refresh = async (): Promise<void> => {
    await Promise.all([history.refresh(), changes.refresh()]);
  };

  return (
    <ListScreen
      source={{ data: newestFirst, failure: history.failure ?? changes.failure, refresh }}
      keyOf={(entry) => String(entry.id)}
      groupOf={(entry) => format.date(entry.date)}
      renderItem={(entry) => (
        <EntryCard entry={entry} change={changeNamedBy(entry.event, changes.data ?? [])} />
      )}
    />
  );
}

interface EntryProps {
  entry: EpisodeEntry;
  change: ListedChange | undefined;
}

function EntryCard({ entry, change }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reader = useReader();
  const confirmations = change ? describeConfirmations(change, reader) : [];
  return (
    <Card>
      <Row
        icon={ICONS[entry.event.kind]}
        title={change ? describeChange(change, reader) : describeEntry(entry, format)}
        caption={entry.actorName ? t('patient.changedBy', { name: entry.actorName }) : undefined}
      >
        {confirmations.length > 0 && (
          <Text variant="small" ink="secondary">
            {confirmations.join('\n')}
          </Text>
        )}
      </Row>
    </Card>
  );
}
