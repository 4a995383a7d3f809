import { recordedFrom, stageSpans } from '@mendalong/shared/rules/stageSpans';
import { describeRecordedFrom, describeSpan } from '@mendalong/shared/text/episodeWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '#components/ui/Fact.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Pending } from '#components/ui/Pending.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { AddressFacts } from '#features/people/components/AddressFacts.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { episodeHistoryQuery } from '#services/api/enrolments.ts';
import { useServerData } from '#store/useServerData.ts';
import type { ActionSheetProps } from '../actionSheetProps';

/** Details that are rarely needed. */
export function DetailsSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Sheet title={t('patient.details')} onClose={onClose}>
      <Stack>
        <Fact label={t('patient.startDate')} value={format.date(patient.startDate)} />
        {patient.startTime !== null && (
          <Fact label={t('ownPlan.procedureTime')} value={format.clockTime(patient.startTime)} />
        )}
        <AddressFacts person={patient} />
      </Stack>
      <StagesSoFar enrolmentId={patient.enrolmentId} />
    </Sheet>
  );
}

function StagesSoFar({ enrolmentId }: { enrolmentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const history = useServerData(episodeHistoryQuery(enrolmentId));
  if (!history.data) return <Pending source={history} />;

  const spans = stageSpans(history.data);
  const firstDate = recordedFrom(history.data);
  if (spans.length === 0) return null;
  return (
    <Stack>
      <GroupLabel>{t('patient.soFar')}</GroupLabel>
      {spans.map((span) => (
        <Fact key={span.from} label={span.stage.name} value={describeSpan(span, format)} />
      ))}
      {firstDate !== undefined && (
        <Text variant="small" ink="secondary">
          {describeRecordedFrom(firstDate, format)}
        </Text>
      )}
    </Stack>
  );
}
