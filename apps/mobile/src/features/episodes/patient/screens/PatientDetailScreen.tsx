import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { IconButton } from '#components/ui/IconButton.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { PendingScreen } from '#components/ui/Screen.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { OtherAlerts } from '#features/worklist/alerts/components/OtherAlerts.tsx';
import { LeadAlert } from '#features/worklist/alerts/components/LeadAlert.tsx';
import { useCache } from '#store/hooks.ts';
import { ActionsSheet } from '../components/ActionsSheet';
import { CallBriefing } from '../components/CallBriefing';
import { NeedsAttention } from '../components/NeedsAttention';
import { NoAlerts } from '../components/NoAlerts';
import { PassedOverNotice } from '../components/PassedOverNotice';
import { PatientIdentity } from '../components/PatientIdentity';
import { PlanStanding } from '../components/PlanStanding';
import { Readmissions } from '../components/Readmissions';
import { RecordLinks } from '../components/RecordLinks';
import { TimelineRow } from '../timeline/TimelineRow';
import { useDayLabel } from '../timeline/useDayLabel';
import { useIsAllClear } from '../useIsAllClear';
import { usePatientParts } from '../usePatientParts';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientDetailScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  const markStale = useCache((cache) => cache.markStale);
  const dayLabel = useDayLabel();
  const parts = usePatientParts(enrolmentId);
  const isAllClear = useIsAllClear(parts);
  const { timeline, ...aboveTimeline } = parts;
  const { detail, alerts, contacts, responses, education } = aboveTimeline;
  const patient = detail.data;
  useHeader(enrolmentId, patient?.name, patient?.purgeAt === null);

  if (!patient) return <PendingScreen source={detail} />;

  // The server lists the most urgent first, by the rule that the dashboard's row follows.
  const unresolved = (alerts.data ?? []).filter(({ state }) => state !== 'resolved');
  const [mostUrgent] = unresolved;
  // The list tells of the timeline's own failure, beside the timeline.
  const failure = Object.values(aboveTimeline).find((part) => part.failure)?.failure;
  const briefing = (
    <CallBriefing patient={patient} contacts={contacts.data} responses={responses.data} />
  );
  const refresh = (): Promise<void> => {
    markStale();
    return detail.refresh();
  };

  const overview = (
    <>
      <PatientIdentity patient={patient} />
      <OutOfDateNotice failure={failure} />
      <PlanStanding patient={patient} />
      {mostUrgent ? (
        <>
          <LeadAlert enrolmentId={enrolmentId} alert={mostUrgent} total={unresolved.length} />
          {briefing}
          <OtherAlerts enrolmentId={enrolmentId} unresolved={unresolved} />
        </>
      ) : (
        patient.status !== 'invited' && <NoAlerts alerts={alerts} isAllClear={isAllClear} />
      )}
      <NeedsAttention patient={patient} parts={parts} />
      {!mostUrgent && briefing}
      <PassedOverNotice tasks={patient.passedOverTasks} />
      <Readmissions patient={patient} />
      <RecordLinks patient={patient} education={education.data ?? []} />
      <Text variant="subheading">{t('timeline.title')}</Text>
    </>
  );

  return (
    <ListScreen
      source={{ ...timeline, refresh }}
      header={overview}
      keyOf={(item) => item.key}
      groupOf={(item) => dayLabel(item.date)}
      layout="grouped"
      renderItem={(item) => <TimelineRow enrolmentId={enrolmentId} item={item} />}
    />
  );
}

/** The name and the actions stay in view, however far the timeline is scrolled. */
function useHeader(enrolmentId: string, name: string | undefined, hasActions: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isCramped = useIsCramped();

  useLayoutEffect(() => {
    if (name === undefined) return;
    const openActions = (): void =>
      openSheet((close) => <ActionsSheet enrolmentId={enrolmentId} onClose={close} />);
    const actionsButton = (): ReactElement =>
      isCramped ? (
        <IconButton
          icon="ellipsis-horizontal"
          ink="accent"
          label={t('patient.actions')}
          onPress={openActions}
        />
      ) : (
        <Button small variant="plain" label={t('patient.actions')} onPress={openActions} />
      );
    navigation.setOptions({ title: name, headerRight: hasActions ? actionsButton : undefined });
  }, [enrolmentId, hasActions, isCramped, name, navigation, openSheet, t]);
}
