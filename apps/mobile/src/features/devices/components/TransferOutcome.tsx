import type { Device } from '@mendalong/shared/contracts/devices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Stack } from '../../../components/ui/layout';
import { Notice } from '../../../components/ui/Notice';
import type { Outcome } from '../intake';
import type { Transfer } from '../useTransfer';
import { NoReading } from './NoReading';
import { OtherUsers } from './OtherUsers';
import { Results } from './Results';
import { ResultsAdvice } from './ResultsAdvice';
import { UndatedQuestion } from './UndatedQuestion';

interface Props {
  device: Device;
  outcome: Outcome;
  transfer: Transfer;
  onRetry: () => void;
}

export function TransferOutcome({ device, outcome, transfer, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { results, failure, undated, misdatedCount, ofOthers } = outcome;
  const isComplete = transfer.fault === undefined;
  const isEmpty = results.length === 0 && undated === null && ofOthers.length === 0;
  const isAskingForUser = ofOthers.length > 0 && device.userNumber === null;

  return (
    <Stack>
      {(failure !== null || (isEmpty && isComplete)) && <NoReading failure={failure} />}
      {undated && (
        <UndatedQuestion record={undated} confirm={transfer.confirmTakenNow} onDeny={onRetry} />
      )}
      {results.length > 0 && <Results key={results.length} results={results} />}
      {results.length > 0 && <ResultsAdvice results={results} />}
      {ofOthers.length > 0 && (
        <OtherUsers
          key={`user ${device.userNumber}`}
          device={device}
          records={ofOthers}
          choose={transfer.chooseUser}
        />
      )}
      {misdatedCount > 0 && (
        <Notice tone="info" message={t('transfer.misdated', { count: misdatedCount })} />
      )}
      {isComplete && undated === null && (
        <Button
          variant={isEmpty ? 'filled' : 'plain'}
          label={t(isAskingForUser ? 'transfer.noneOfThese' : 'transfer.takeAnother')}
          onPress={onRetry}
        />
      )}
    </Stack>
  );
}
