import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { ReadingAdvice } from '#features/readings/measurements/components/ReadingAdvice.tsx';
import type { Outcome } from '../intake';
import { Results } from './Results';
import { WaitingNotices } from './WaitingNotices';

/** What was saved, with its advice, what was left out, and what still needs an answer. */
export function IntakeSummary({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { results, declinedCount } = outcome;
  const clientIds = results.flatMap((result) => ('clientId' in result ? result.clientId : []));
  const hasReport = results.some(({ status }) => status === 'reported');
  return (
    <>
      {results.length > 0 && (
        <ReadingAdvice clientIds={clientIds} onDone={() => navigation.goBack()}>
          <Results results={results} />
          {hasReport && <Text>{t('entry.outOfRange')}</Text>}
        </ReadingAdvice>
      )}
      <WaitingNotices />
      {declinedCount > 0 && (
        <Notice tone="info" message={t('whose.leftOut', { count: declinedCount })} />
      )}
    </>
  );
}
