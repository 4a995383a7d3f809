import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { MovingRows } from '#components/ui/MovingRows.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { GetHelpCard } from '#features/help/components/GetHelpCard.tsx';
import { MeasureAgainCards } from '#features/help/components/MeasureAgain.tsx';
import { QuietHelpButton } from '#features/help/components/QuietHelpButton.tsx';
import { SomethingWrongLine } from '#features/help/components/SomethingWrongLine.tsx';
import { TodayAdvice } from '#features/help/components/TodayAdvice.tsx';
import { useReadingsToRepeat } from '#features/help/useReadingsToRepeat.ts';
import { useTodayAdvice } from '#features/help/useTodayAdvice.ts';
import { NewContent } from '#features/library/components/NewContent.tsx';
import { LateRemindersNotice } from '#features/notifications/reminders/components/LateRemindersNotice.tsx';
import { WaitingNotices } from '#features/readings/devices/components/WaitingNotices.tsx';
import { useIsAnyWaiting } from '#features/readings/devices/useIsAnyWaiting.ts';
import { ImportedWarnings } from '#features/readings/healthStore/components/ImportedWarnings.tsx';
import { useOutOfRangeImport } from '#features/readings/healthStore/useHealthImport.ts';
import { OwnRecordRows } from '#features/records/components/OwnRecordRows.tsx';
import { NewestUpdate } from '#features/updates/components/NewestUpdate.tsx';
import { UnfinishedMessages } from '#features/updates/components/UnfinishedMessages.tsx';
import { UnreadUpdate } from '#features/updates/components/UnreadUpdate.tsx';
import { UrgentUpdates } from '#features/updates/components/UrgentUpdates.tsx';
import { useUrgentUpdates } from '#features/updates/readState.ts';
import { useLogViewOfUpdates } from '#features/updates/useLogViewOfUpdates.ts';
import { useCurrentDay } from '#store/day/useCurrentDay.ts';
import { useStartedAssessments } from '#store/useStartedAssessments.ts';
import { NextAppointment } from '../appointments/components/NextAppointment';
import { ReassuranceLine } from '../assessments/components/Reassurance';
import { UnsentAnswers } from '../assessments/components/UnsentAnswers';
import { hasUrgentAnswer } from '../assessments/unsentAdvice';
import { AllSet } from '../components/AllSet';
import { AsNeededList } from '../components/AsNeededList';
import { CareTeamChanges } from '../components/CareTeamChanges';
import { DayList } from '../components/DayList';
import { DayProgress } from '../components/DayProgress';
import { DischargedCard } from '../components/DischargedCard';
import { Greeting } from '../components/Greeting';
import { LastNight } from '../components/LastNight';
import { SeenReports } from '../components/SeenReports';
import { StageHero } from '../components/StageHero';
import { useScrollToNewAdvice } from '../useScrollToNewAdvice';
import { useUnconfirmedChanges } from '../useUnconfirmedChanges';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useCurrentDay();
  useLogViewOfUpdates();
  const { day, askedAt, latest } = current;
  const advised = useTodayAdvice();
  const unsent = useStartedAssessments().filter(hasUrgentAnswer);
  const scrollRef = useScrollToNewAdvice(advised, unsent);
  const hasImportedWarning = useOutOfRangeImport() !== undefined;
  const isReadingWaiting = useIsAnyWaiting();
  const changes = useUnconfirmedChanges();
  const toRepeat = useReadingsToRepeat(advised.flatMap(({ advice }) => advice));
  const urgent = useUrgentUpdates();
  const needsAttention =
    [advised, unsent, changes, toRepeat, urgent].some((list) => list.length > 0) ||
    hasImportedWarning ||
    isReadingWaiting;
  const unsentCards = unsent.map((started) => (
    <UnsentAnswers key={started.assessment.assessmentId} started={started} />
  ));

  if (latest?.archivesAt && latest.isQuiet) {
    return (
      <Screen scrollRef={scrollRef} onRefresh={current.refresh}>
        {/* Only a carer's other patients can have any. */}
        <TodayAdvice advised={advised} />
        <DischargedCard archivesAt={latest.archivesAt} isQuiet />
        <OwnRecordRows />
        <QuietHelpButton />
      </Screen>
    );
  }
  if (latest?.archivesAt) {
    return (
      <Screen scrollRef={scrollRef} onRefresh={current.refresh}>
        <Greeting />
        <TodayAdvice advised={advised} />
        {unsentCards}
        <UrgentUpdates updates={urgent} />
        <DischargedCard archivesAt={latest.archivesAt} isQuiet={false} />
        <UnreadUpdate />
        <OwnRecordRows />
        <GetHelpCard />
      </Screen>
    );
  }
  return (
    <Screen scrollRef={scrollRef} onRefresh={current.refresh}>
      <Stack>
        <Stack $gap="xs">
          <Greeting />
          <TodayAdvice advised={advised} />
          {unsentCards}
          <UrgentUpdates updates={urgent} />
          <ImportedWarnings />
          <UnfinishedMessages />
          <WaitingNotices />
          <MeasureAgainCards readings={toRepeat} />
          <LateRemindersNotice canDismiss />
          <CareTeamChanges changes={changes} />
          {day && latest ? (
            <StageHero
              day={day}
              stages={latest.stages}
              startTime={latest.startTime}
              isPaused={latest.isPaused}
            >
              <DayProgress day={day} askedAt={askedAt} />
            </StageHero>
          ) : (
            <Pending source={current} title={t('today.notDownloaded')} />
          )}
          {day && latest?.isPaused && <Notice tone="info" message={t('today.paused')} />}
          <SomethingWrongLine onPress={() => navigation.navigate('SomethingWrong')} />
          <UnreadUpdate />
        </Stack>
        {day && latest && (
          // Two patients can share a template, and nothing that is open for one may stay for the other.
          <MovingRows key={latest.enrolmentId} order={day.date}>
            <SeenReports />
            <LastNight day={day} />
            <DayList key={day.date} day={day} askedAt={askedAt} needsAttention={needsAttention}>
              {!latest.isPaused && !needsAttention && <AllSet day={day} askedAt={askedAt} />}
              {!needsAttention && <ReassuranceLine />}
            </DayList>
            <AsNeededList tasks={day.asNeeded} />
          </MovingRows>
        )}
      </Stack>
      <NextAppointment />
      <NewestUpdate />
      <NewContent />
      <GetHelpCard />
    </Screen>
  );
}
