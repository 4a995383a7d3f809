import type { Reach } from '@mendalong/shared/contracts/broadcasts';
import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import type { SendUpdateRequest } from '@mendalong/shared/contracts/updates';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../../components/ui/Pending';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../components/ui/Toast';
import { refusalCode } from '../../../services/api/apiError';
import { reachQuery, sendBroadcast } from '../../../services/api/broadcasts';
import { useStores } from '../../../store/hooks';
import { useServerData } from '../../../store/useServerData';
import { useFilterWords } from '../useFilterWords';
import { NotJoinedNotice } from './NotJoinedNotice';
import { UpdateFormSheet } from './UpdateFormSheet';

interface Props {
  filter: DashboardFilter;
  onClose: () => void;
}

/** Sends one update to everyone in the dashboard's filtered list. */
export function BroadcastSheet({ filter, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const showToast = useToast();
  const reach = useServerData(reachQuery(filter));
  const filterWords = useFilterWords(filter);
  const count = reach.data?.patients ?? 0;

  const send = async (request: SendUpdateRequest): Promise<void> => {
    try {
      const sent = await sendBroadcast(api, { ...request, filter, patients: count });
      showToast(describeSending(sent, t));
    } catch (error) {
      if (refusalCode(error) === 'list_changed') await reach.refresh();
      throw error;
    }
  };

  return (
    <UpdateFormSheet
      sendLabel={count > 0 ? t('updates.sendToList', { count }) : t('updates.sendUpdate')}
      canSend={count > 0}
      send={send}
      onClose={onClose}
    >
      {reach.data ? (
        <>
          <Row icon="people-outline" title={t('updates.listSize', { count })}>
            <Text variant="label">{filterWords}</Text>
            <Text variant="small" ink="secondary">
              {t('updates.listHint')}
            </Text>
          </Row>
          <NotJoinedNotice {...reach.data} />
        </>
      ) : (
        <Pending source={reach} />
      )}
    </UpdateFormSheet>
  );
}

function describeSending({ patients, notJoined }: Reach, t: TFunction): string {
  if (notJoined === patients) return t('updates.savedUntilJoining', { count: notJoined });
  const sent = t('updates.sentToList', { count: patients - notJoined });
  return notJoined === 0 ? sent : `${sent}. ${t('updates.moreOnJoining', { count: notJoined })}`;
}
