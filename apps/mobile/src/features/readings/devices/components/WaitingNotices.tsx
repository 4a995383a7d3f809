import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import type { HeldRecord } from '#store/deviceRecords.ts';
import { useSession, useSpace, useStores } from '#store/hooks.ts';
import { useHousehold, type Pairing } from '../household';
import { waitingIn } from '../ownership';
import { useDangerousRecords } from '../useDangerousRecords';
import { DangerNotice } from './DangerNotice';

/** Says what is waiting for an answer, in every one of the user's spaces. */
export function WaitingNotices(): ReactElement | null {
  const holdsAny = useStore(useStores().deviceRecords, ({ held }) => held.length > 0);
  return holdsAny ? <NoticeForEachDevice /> : null;
}

function NoticeForEachDevice(): ReactElement[] {
  const { enrolmentId } = useSpace();
  const household = useHousehold();
  const here = household.pairings.filter(({ space }) => space.enrolmentId === enrolmentId);
  const elsewhere = household.pairings.filter((pairing) => !here.includes(pairing));
  const askedHere = here.flatMap((pairing) => waitingIn(pairing, household));

  return [...here, ...elsewhere].map((pairing) => (
    <WaitingNotice
      key={`${pairing.space.enrolmentId} ${pairing.device.id}`}
      pairing={pairing}
      records={waitingIn(pairing, household).filter(
        (record) => here.includes(pairing) || !askedHere.includes(record)
      )}
    />
  ));
}

interface Props {
  pairing: Pairing;
  records: HeldRecord[];
}

function WaitingNotice({ pairing, records }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chooseSpace = useSession((session) => session.chooseSpace);
  const askBefore = useStore(useStores().unsavedInput, (input) => input.askBefore);
  const dangerous = useDangerousRecords(records, pairing);
  const { space, device } = pairing;
  const isHere = useSpace().enrolmentId === space.enrolmentId;
  if (records.length === 0) return null;

  const facts = { count: records.length, device: device.name, name: space.patientName };
  const button = isHere ? (
    <Button
      small
      label={t('whose.open', facts)}
      onPress={() => navigation.navigate('WaitingReadings', { deviceId: device.id })}
    />
  ) : (
    <Button
      small
      label={t('whose.openSpace', facts)}
      onPress={() => askBefore(() => chooseSpace(space.enrolmentId))}
    />
  );

  if (dangerous.length > 0) return <DangerNotice dangerous={dangerous}>{button}</DangerNotice>;
  return (
    <Notice tone="warning" message={t(isHere ? 'whose.waiting' : 'whose.waitingElsewhere', facts)}>
      {button}
    </Notice>
  );
}
