import type { Breach } from '@mendalong/shared/rules/breaches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useUnsentEntry } from '../../../store/hooks';
import { Advice } from '../../help/components/Advice';

interface Props {
  breaches: Breach[];
  clientId: string;
  onDone: () => void;
}

export function ReadingAdvice({ breaches, clientId, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const unsent = useUnsentEntry(clientId);
  return (
    <>
      <Advice breaches={breaches} clientId={clientId} />
      {!unsent && <Notice tone="success" message={t('entry.reportSent')} />}
      {unsent?.answer?.status === 'refused' && (
        <Notice tone="error" message={unsent.answer.reason} />
      )}
      <Button variant="tinted" label={t('common.done')} onPress={onDone} />
    </>
  );
}
