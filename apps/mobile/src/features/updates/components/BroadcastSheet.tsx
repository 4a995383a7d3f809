import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import type { SendUpdateRequest } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../../components/ui/Pending';
import { Row } from '../../../components/ui/Row';
import { useToast } from '../../../components/ui/Toast';
import { refusalCode } from '../../../services/api/apiError';
import { reachQuery, sendBroadcast } from '../../../services/api/broadcasts';
import { useStores } from '../../../store/hooks';
import { useServerData } from '../../../store/useServerData';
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
  const count = reach.data?.patients ?? 0;

  const send = async (request: SendUpdateRequest): Promise<void> => {
    try {
      const sent = await sendBroadcast(api, { ...request, filter, patients: count });
      showToast(t('updates.sentToList', { count: sent.patients }));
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
        <Row
          icon="people-outline"
          title={t('updates.listSize', { count })}
          caption={t('updates.listHint')}
        />
      ) : (
        <Pending source={reach} />
      )}
    </UpdateFormSheet>
  );
}
