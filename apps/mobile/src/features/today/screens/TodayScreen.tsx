import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { Pending } from '../../../components/ui/Pending';
import { Screen } from '../../../components/ui/Screen';
import { WaitingNotices } from '../../devices/components/WaitingNotices';
import { useIsAnyWaiting } from '../../devices/useIsAnyWaiting';
import { OwnRecordRows } from '../../exports/components/OwnRecordRows';
import { ImportedWarnings } from '../../healthStore/components/ImportedWarnings';
import { useOutOfRangeImport } from '../../healthStore/useHealthImport';
import { GetHelpCard } from '../../help/components/GetHelpCard';
import { TodayAdvice } from '../../help/components/TodayAdvice';
import { useTodayAdvice } from '../../help/useTodayAdvice';
import { NewContent } from '../../library/components/NewContent';
import { NewestUpdate } from '../../updates/components/NewestUpdate';
import { UnreadUpdate } from '../../updates/components/UnreadUpdate';
import { useViewOfUpdates } from '../../updates/useViewOfUpdates';
import { AllSet } from '../components/AllSet';
import { DischargedCard } from '../components/DischargedCard';
import { Greeting } from '../components/Greeting';
import { PendingAssessments } from '../components/PendingAssessments';
import { SeenReports } from '../components/SeenReports';
import { StageHero } from '../components/StageHero';
import { TaskList } from '../components/TaskList';
import { useCurrentDay } from '../useCurrentDay';
import { useScrollToNewAdvice } from '../useScrollToNewAdvice';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const current = useCurrentDay();
  useViewOfUpdates();
  const { day, askedAt, latest } = current;
  const advised = useTodayAdvice();
  const scrollRef = useScrollToNewAdvice(advised);
  const hasImportedWarning = useOutOfRangeImport() !== undefined;
  const isReadingWaiting = useIsAnyWaiting();
  const needsAttention = advised.length > 0 || hasImportedWarning || isReadingWaiting;

  if (latest?.archivesAt) {
    return (
      <Screen scrollRef={scrollRef} onRefresh={current.refresh}>
        <Greeting />
        <TodayAdvice advised={advised} />
        <DischargedCard archivesAt={latest.archivesAt} />
        <UnreadUpdate />
        <OwnRecordRows />
        <GetHelpCard />
      </Screen>
    );
  }
  return (
    <Screen scrollRef={scrollRef} onRefresh={current.refresh}>
      <Greeting />
      <TodayAdvice advised={advised} />
      <ImportedWarnings />
      <WaitingNotices />
      {day && latest ? (
        <>
          <StageHero day={day} stages={latest.stages} isPaused={latest.isPaused} />
          {latest.isPaused && <Notice tone="info" message={t('today.paused')} />}
          <UnreadUpdate />
          {!latest.isPaused && !needsAttention && <AllSet day={day} askedAt={askedAt} />}
          <SeenReports />
          <PendingAssessments day={day} askedAt={askedAt} />
          <TaskList day={day} askedAt={askedAt} />
        </>
      ) : (
        <Pending source={current} title={t('today.notDownloaded')} />
      )}
      <NewestUpdate />
      <NewContent />
      <GetHelpCard />
    </Screen>
  );
}
