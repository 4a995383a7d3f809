import type { ResultsQuery } from '@mendalong/shared/contracts/results';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { SelectField } from '#components/ui/SelectField.tsx';
import { Text } from '#components/ui/Text.tsx';
import { pathwaysQuery } from '#services/api/pathways.ts';
import { resultsQuery } from '#services/api/results.ts';
import { useCache } from '#store/hooks.ts';
import { usePhoneDate } from '#store/usePhoneDate.ts';
import { useServerData } from '#store/useServerData.ts';
import { CohortResults } from '../components/CohortResults';
import { SpanFields } from '../components/SpanFields';
import { isBackwards, spanOf, type SpanChoice } from '../spans';

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = usePhoneDate();
  const refresh = useCache((cache) => cache.refresh);
  const pathways = useServerData(pathwaysQuery());
  const [chosenId, setChosenId] = useState<string>();
  const [choice, setChoice] = useState<SpanChoice>('all');
  const [dates, setDates] = useState<ResultsQuery>({});

  const listed = pathways.data ?? [];
  const pathwayId = chosenId ?? (listed.find(({ isRetired }) => !isRetired) ?? listed[0])?.id;
  const span = spanOf(choice, today, dates);
  const cohort = pathwayId && !isBackwards(span) ? { pathwayId, span } : null;
  const refreshAll = (): Promise<unknown> =>
    Promise.all([pathways.refresh(), cohort && refresh(resultsQuery(cohort))]);

  return (
    <Screen onRefresh={refreshAll}>
      <Text variant="title">{t('results.title')}</Text>
      {!pathways.data && <Pending source={pathways} />}
      {pathways.data?.length === 0 && (
        <EmptyState
          icon="stats-chart-outline"
          title={t('results.noPathways')}
          body={t('results.noPathwaysBody')}
        />
      )}
      {pathwayId && (
        <>
          <SelectField
            label={t('results.pathway')}
            options={listed.map(({ id, name, isRetired }) => ({
              value: id,
              label: isRetired ? t('results.retiredPathway', { name }) : name,
            }))}
            value={pathwayId}
            onChange={setChosenId}
          />
          <SpanFields choice={choice} onChoose={setChoice} dates={dates} onPickDates={setDates} />
        </>
      )}
      {cohort && <CohortResults cohort={cohort} />}
    </Screen>
  );
}
