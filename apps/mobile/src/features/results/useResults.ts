import type { Results } from '@mendalong/shared/contracts/results';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { resultsQuery, type Cohort } from '#services/api/results.ts';
import { useKeptData, type ServerData } from '#store/useServerData.ts';

/** Ignores live signals: a busy ward would have every figure worked out again each few seconds. */
export function useResults(cohort: Cohort): ServerData<Results> {
  const results = useKeptData(resultsQuery(cohort));
  const { refresh } = results;
  useFocusEffect(useCallback(() => void refresh('person'), [refresh]));
  return results;
}
