import type { JourneySoFar } from '@mendalong/shared/contracts/episodeHistory';
import type { Stage } from '@mendalong/shared/contracts/pathways';
import type { Day } from '@mendalong/shared/contracts/today';
import { journeyOf, type JourneyStage } from '@mendalong/shared/rules/journey';
import { withDays } from '@mendalong/shared/rules/stageSpans';
import { plannedStartOf } from '@mendalong/shared/rules/stages';
import { describeStart } from '@mendalong/shared/text/episodeWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '#components/ui/Pending.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';
import { planQuery } from '#services/api/today.ts';
import { useSpace } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';
import { JourneyAppointments } from '../appointments/components/JourneyAppointments';
import { JourneyTimePoints } from '../assessments/components/JourneyTimePoints';
import { JourneyRow } from './JourneyRow';

interface Props {
  day: Day;
  stages: Stage[];
  startDate: string;
  startTime: string | null;
  onClose: () => void;
}

export function JourneySheet({ day, stages, startDate, startTime, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const reader = useReader();
  const source = useKeptData(planQuery(useSpace().enrolmentId));
  const plan = source.data;

  return (
    <Sheet title={t('today.journey')} onClose={onClose}>
      {startTime !== null && (
        <Text variant="strong">
          {t('ownPlan.procedureAt', { when: describeStart(startDate, startTime, reader) })}
        </Text>
      )}
      {plan?.journey ? (
        journeyOn(day, stages, plan.days, plan.journey).map((step) => (
          <JourneyRow
            key={step.stage.id}
            step={step}
            plannedStart={plan.isHeld ? null : plannedStartOf(step.stage, startDate)}
          />
        ))
      ) : (
        <Pending source={source} />
      )}
      <JourneyAppointments />
      <JourneyTimePoints points={plan?.timePoints ?? []} today={day.date} />
    </Sheet>
  );
}

/** With no signal, days of the plan may have gone by since it was downloaded. */
function journeyOn(day: Day, stages: Stage[], days: Day[], journey: JourneySoFar): JourneyStage[] {
  const daysSince = [...days.filter(({ date }) => date < day.date), day];
  return journeyOf(stages, { ...journey, spans: withDays(journey.spans, daysSince) });
}
