import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import type { Outcome } from '../intake';
import { Results } from './Results';
import { ResultsAdvice } from './ResultsAdvice';
import { WaitingNotices } from './WaitingNotices';

/** What was saved, with its advice, what was left out, and what still needs an answer. */
export function Decided({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation();
  const { results, declinedCount } = outcome;
  return (
    <>
      {results.length > 0 && (
        <ResultsAdvice results={results}>
          <Results results={results} />
        </ResultsAdvice>
      )}
      <WaitingNotices />
      {declinedCount > 0 && (
        <Notice tone="info" message={t('whose.leftOut', { count: declinedCount })} />
      )}
    </>
  );
}
