import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import type { Cohort } from '#services/api/results.ts';
import { useProfile } from '#store/hooks.ts';
import { useResults } from '../useResults';
import { AlertFigures } from './AlertFigures';
import { EndingFigures } from './EndingFigures';
import { QuestionnaireFigures } from './QuestionnaireFigures';
import { ShareResults } from './ShareResults';
import { TakingPart } from './TakingPart';

export function CohortResults({ cohort }: { cohort: Cohort }): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const source = useResults(cohort);
  const results = source.data;
  if (!results) return <Pending source={source} />;

  if (results.joined.of === 0) {
    return (
      <>
        <OutOfDateNotice failure={source.failure} />
        <EmptyState
          icon="people-outline"
          title={t('results.noPatients')}
          body={t('results.noPatientsBody')}
        />
      </>
    );
  }
  return (
    <>
      <OutOfDateNotice failure={source.failure} />
      <TakingPart results={results} span={cohort.span} />
      {results.questionnaires.map((questionnaire) => (
        <QuestionnaireFigures
          key={questionnaire.assessmentId}
          pathwayId={cohort.pathwayId}
          questionnaire={questionnaire}
          onChanged={source.refresh}
        />
      ))}
      <AlertFigures alerts={results.alerts} />
      <EndingFigures results={results} />
      {user.role === 'admin' && <ShareResults cohort={cohort} pathwayName={results.pathwayName} />}
    </>
  );
}
