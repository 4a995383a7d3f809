import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { staffUpdatesQuery } from '#services/api/updates.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { SendUpdateSheet } from '../components/SendUpdateSheet';
import { StaffUpdateCard } from '../components/StaffUpdateCard';
import { useCanWriteTo } from '../useCanWriteTo';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientUpdatesScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  const canWrite = useCanWriteTo(enrolmentId);
  const openSheet = useOpenSheet();
  const write = (): void =>
    openSheet((close) => <SendUpdateSheet enrolmentId={enrolmentId} onClose={close} />);
  return (
    <ListScreen
      source={usePagedData(staffUpdatesQuery(enrolmentId))}
      keyOf={(update) => update.id}
      renderItem={(update) => <StaffUpdateCard enrolmentId={enrolmentId} update={update} />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('updates.emptyTitle')}
          body={t('updates.noneSentBody')}
        />
      }
      footer={canWrite && <Button label={t('updates.compose')} onPress={write} />}
    />
  );
}
