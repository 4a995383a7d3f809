import { RECENT_ENTRIES_OF_A_TYPE } from '@mendalong/shared/contracts/progress';
import type { Breach } from '@mendalong/shared/rules/breaches';
import { outOfRangeBreach } from '@mendalong/shared/rules/outOfRange';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { ReadingAdvice } from '../../measurements/components/ReadingAdvice';
import { useReadingBreaches } from '../../measurements/useReadingBreaches';
import type { Result } from '../intake';

interface Advised {
  clientId: string;
  breaches: Breach[];
}

/** Any advice on what a transfer brought, and the way out. */
export function ResultsAdvice({ results }: { results: Result[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const breachesOf = useReadingBreaches();
  const leave = (): void => navigation.goBack();

  // A meter's memory can hold hundreds. The server judges them all, and advice is for the latest.
  const readings = results
    .filter((result) => result.status === 'saved')
    .slice(-RECENT_ENTRIES_OF_A_TYPE)
    .map(({ clientId, measurement }): Advised => ({ clientId, breaches: breachesOf(measurement) }));
  const reports = results
    .filter((result) => result.status === 'reported')
    .map(({ clientId, report }): Advised => {
      const breach = outOfRangeBreach(report);
      const rule = { ...breach.rule, advice: t('entry.outOfRange') };
      return { clientId, breaches: [{ ...breach, rule }] };
    });

  const advised = [...readings, ...reports].filter(({ breaches }) => breaches.length > 0);
  const last = advised.at(-1);
  if (!last) return <Button label={t('common.done')} onPress={leave} />;
  return (
    <ReadingAdvice
      breaches={advised.flatMap(({ breaches }) => breaches)}
      clientId={last.clientId}
      onDone={leave}
    />
  );
}
