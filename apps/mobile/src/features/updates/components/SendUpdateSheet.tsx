import type { SendUpdateRequest } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { sendUpdate } from '#services/api/updates.ts';
import { useStores } from '#store/hooks.ts';
import { useServerData } from '#store/useServerData.ts';
import { NotJoinedNotice } from './NotJoinedNotice';
import { UpdateFormSheet } from './UpdateFormSheet';

interface Props {
  enrolmentId: string;
  onClose: () => void;
}

export function SendUpdateSheet({ enrolmentId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const showToast = useToast();
  const patient = useServerData(patientDetailQuery(enrolmentId)).data;
  const isOnlyInvited = patient?.status === 'invited';

  const send = async (request: SendUpdateRequest): Promise<void> => {
    await sendUpdate(api, enrolmentId, request);
    showToast(
      isOnlyInvited ? t('updates.savedUntilJoining', { count: 1 }) : t('updates.updateSent')
    );
  };

  return (
    <UpdateFormSheet
      enrolmentId={enrolmentId}
      sendLabel={t('updates.sendUpdate')}
      send={send}
      onClose={onClose}
    >
      {patient && <Row icon="person-outline" title={patient.name} caption={patient.pathwayName} />}
      {isOnlyInvited && <NotJoinedNotice patients={1} notJoined={1} />}
    </UpdateFormSheet>
  );
}
