import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/ui/Text.tsx';
import { ReadingAdvice } from '#features/readings/measurements/components/ReadingAdvice.tsx';
import type { Result } from '../intake';

interface Props {
  results: Result[];
  children: ReactNode;
}

/** Puts any advice above what a transfer brought, and the way out below it. */
export function ResultsAdvice({ results, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clientIds = results.flatMap((result) => ('clientId' in result ? result.clientId : []));

  return (
    <ReadingAdvice clientIds={clientIds} onDone={() => navigation.goBack()}>
      {children}
      {results.some(({ status }) => status === 'reported') && <Text>{t('entry.outOfRange')}</Text>}
    </ReadingAdvice>
  );
}
