import { READING_OF_DEVICE, type Device } from '@mendalong/shared/contracts/devices';
import { kindOf } from '@mendalong/shared/readings/catalogue';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { useIntake } from '../useIntake';
import { useTransfer } from '../useTransfer';
import { ChangeUser, type UserChange } from './ChangeUser';
import { FaultHelp } from './FaultHelp';
import { ManualEntryButton } from './ManualEntryButton';
import { SimilarDevices } from './SimilarDevices';
import { TransferOutcome } from './TransferOutcome';
import { BluetoothProgress } from './BluetoothProgress';
import { WaitingNotices } from './WaitingNotices';
import { WhoseQuestion } from './WhoseQuestion';

interface Props {
  device: Device;
  onRetry: () => void;
}

export function TransferAttempt({ device, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const intake = useIntake(device);
  const { step, similar, fault } = useTransfer(device, intake);
  const [userChange, setUserChange] = useState<UserChange>();
  const { waiting, outcome, finish, answer } = intake;

  if (userChange) {
    const close = (): void => setUserChange(undefined);
    return (
      <ChangeUser {...userChange} device={device} changeUser={intake.changeUser} onClose={close} />
    );
  }
  // If anything was saved, its advice is shown instead, with a notice that opens the question.
  if (outcome?.hasSent && outcome.results.length === 0 && (waiting.length > 0 || answer.isBusy)) {
    return (
      <WhoseQuestion device={device} records={waiting} freshId={outcome.freshId} answer={answer} />
    );
  }

  const hasSaved = outcome?.results.some(({ status }) => status === 'saved');
  const isUnsaved = finish.failure !== undefined;
  const hasSimilar = similar.length > 0;

  const type = READING_OF_DEVICE[device.kind];
  return (
    <Screen footer={hasSaved && !fault ? undefined : <ManualEntryButton type={type} />}>
      {step === 'searching' && <WaitingNotices />}
      {hasSimilar && <SimilarDevices device={device} nearby={similar} onChosen={onRetry} />}
      {step !== 'over' && (
        <BluetoothProgress
          icon={kindOf(type).icon}
          title={t(`transfer.${step}`, { name: device.name })}
          body={t(step === 'searching' ? `transfer.howTo.${device.kind}` : 'transfer.stayClose')}
        />
      )}
      {isUnsaved && (
        <Notice tone="error" message={t('transfer.notSaved')}>
          <Button small label={t('transfer.saveAgain')} onPress={finish.run} />
          <LeaveGuard when />
        </Notice>
      )}
      {outcome && (
        <TransferOutcome
          device={device}
          outcome={outcome}
          isComplete={fault === undefined}
          onChangeUser={setUserChange}
          onRetry={onRetry}
        />
      )}
      {fault && hasSimilar && (
        <Button variant="tinted" label={t('devices.searchAgain')} onPress={onRetry} />
      )}
      {fault && !hasSimilar && !isUnsaved && <FaultHelp fault={fault} onRetry={onRetry} />}
    </Screen>
  );
}
