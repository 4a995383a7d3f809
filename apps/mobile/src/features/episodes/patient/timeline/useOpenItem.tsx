import type { TimelineItem } from '@mendalong/shared/contracts/timeline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { ResponseCard } from '../components/ResponseCard';

/** Opens an item's detail. Undefined where its row already says all that is known. */
export function useOpenItem(enrolmentId: string, item: TimelineItem): (() => void) | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const openAlerts = (alerts: { id: string }[]): void =>
    navigation.navigate('AlertHistory', { enrolmentId, alertIds: alerts.map(({ id }) => id) });

  switch (item.kind) {
    case 'episode':
      return item.change ? () => navigation.navigate('PatientPlan', { enrolmentId }) : undefined;
    case 'breach':
      return () => openAlerts([item.alert]);
    case 'alert_step':
      return () => openAlerts(item.alerts);
    case 'contact':
      return () => navigation.navigate('ContactNotes', { enrolmentId });
    case 'response':
      return () =>
        openSheet((close) => (
          <Sheet title={t('patient.answers')} onClose={close}>
            <ResponseCard response={item.response} />
          </Sheet>
        ));
    case 'message':
      return () =>
        navigation.navigate('PatientThread', { enrolmentId, updateId: item.message.updateId });
    case 'question':
    case 'question_answer':
      return () => navigation.navigate('PatientEducation', { enrolmentId });
    case 'task_note':
      return () => navigation.navigate('PatientTasks', { enrolmentId });
  }
}
