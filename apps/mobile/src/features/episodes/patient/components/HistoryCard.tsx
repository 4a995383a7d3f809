import { recordedFrom, stageSpans } from '@mendalong/shared/rules/stageSpans';
import {
  describeEntry,
  describeRecordedFrom,
  describeSpan,
} from '@mendalong/shared/text/episodeWords';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Fact } from '#components/ui/Fact.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { episodeHistoryQuery } from '#services/api/enrolments.ts';
import { useServerData } from '#store/useServerData.ts';

/** Until the history has loaded, this is only the row that opens it. */
export function HistoryCard({ enrolmentId }: { enrolmentId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const history = useServerData(episodeHistoryQuery(enrolmentId)).data ?? [];
  const latest = history.at(-1);
  const firstDate = recordedFrom(history);

  return (
    <Stack $gap="xs">
      <GroupLabel>{t('patient.soFar')}</GroupLabel>
      <Card>
        {stageSpans(history).map((span) => (
          <Fact key={span.from} label={span.stage.name} value={describeSpan(span, format)} />
        ))}
        {firstDate !== undefined && (
          <Text variant="small" ink="secondary">
            {describeRecordedFrom(firstDate, format)}
          </Text>
        )}
        <Row
          icon="time-outline"
          title={t('patient.history')}
          caption={latest && `${format.date(latest.date)} · ${describeEntry(latest, format)}`}
          onPress={() => navigation.navigate('EpisodeHistory', { enrolmentId })}
        />
      </Card>
    </Stack>
  );
}
