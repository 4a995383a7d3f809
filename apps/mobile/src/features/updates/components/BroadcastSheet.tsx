import type { Reach } from '@mendalong/shared/contracts/broadcasts';
import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import type { SendUpdateRequest } from '@mendalong/shared/contracts/updates';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '#components/ui/Pending.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { refusalCode } from '#services/api/apiError.ts';
import { reachQuery, sendBroadcast } from '#services/api/updates.ts';
import { useStores } from '#store/hooks.ts';
import { useServerData } from '#store/useServerData.ts';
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
