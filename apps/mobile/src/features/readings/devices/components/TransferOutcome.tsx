import type { Device } from '@mendalong/shared/contracts/devices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { useSpace } from '#store/hooks.ts';
import type { Outcome } from '../intake';
import { useDangerousRecords } from '../useDangerousRecords';
import type { UserChange } from './ChangeUser';
import { DangerNotice } from './DangerNotice';
import { IntakeSummary } from './IntakeSummary';
import { NoReading } from './NoReading';
import { OtherUsers } from './OtherUsers';

interface Props {
  device: Device;
  outcome: Outcome;
  /** Whether the device sent all that it had. */
  isComplete: boolean;
  onChangeUser: (change: UserChange) => void;
  onRetry: () => void;
}

export function TransferOutcome({
  device,
  outcome,
  isComplete,
  onChangeUser,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { results, failure, declinedCount, misdatedCount, ofOthers } = outcome;
  const { userNumber } = device;
  const dangerous = useDangerousRecords(outcome.ofNobody, { space: useSpace(), device });
  const isEmpty = results.length === 0 && declinedCount === 0 && ofOthers.length === 0;

  return (
    <Stack>
      {(failure !== null || (isEmpty && isComplete)) && <NoReading failure={failure} />}
      <IntakeSummary outcome={outcome} />
      <DangerNotice dangerous={dangerous} />
      {outcome.isLastTaken && results.length === 0 && (
        <Notice tone="info" message={t('whose.lastIsTaken')} />
      )}
      {ofOthers.length > 0 && userNumber !== null && (
        <OtherUsers userNumber={userNumber} records={ofOthers} onChange={onChangeUser} />
      )}
      {misdatedCount > 0 && (
        <Notice tone="info" message={t('transfer.misdated', { count: misdatedCount })} />
      )}
      {isComplete && (
        <Button
          variant={results.length === 0 ? 'filled' : 'plain'}
          label={t('transfer.takeAnother')}
          onPress={onRetry}
        />
      )}
    </Stack>
  );
}
