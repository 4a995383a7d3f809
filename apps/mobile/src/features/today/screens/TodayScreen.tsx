import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { Pending } from '../../../components/ui/Pending';
import { Screen } from '../../../components/ui/Screen';
import { WaitingNotices } from '../../devices/components/WaitingNotices';
import { useIsAnyWaiting } from '../../devices/useIsAnyWaiting';
import { OwnRecordRows } from '../../exports/components/OwnRecordRows';
import { ImportedWarnings } from '../../healthStore/components/ImportedWarnings';
import { GetHelpCard } from '../../help/components/GetHelpCard';
import { UrgentUnsentNotice } from '../../help/components/UrgentUnsentNotice';
import { useUrgentUnsentEntry } from '../../help/useUrgentUnsentEntry';
import { NewContent } from '../../library/components/NewContent';
import { NewestUpdate } from '../../updates/components/NewestUpdate';
import { UnreadUpdate } from '../../updates/components/UnreadUpdate';
import { AllSet } from '../components/AllSet';
import { DischargedCard } from '../components/DischargedCard';
import { Greeting } from '../components/Greeting';
import { PendingAssessments } from '../components/PendingAssessments';
import { SeenReports } from '../components/SeenReports';
import { StageHero } from '../components/StageHero';
import { TaskList } from '../components/TaskList';
import { useCurrentDay } from '../useCurrentDay';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const current = useCurrentDay();
  const { day, askedAt, latest } = current;
  const urgent = useUrgentUnsentEntry();
  const isReadingWaiting = useIsAnyWaiting();

  if (latest?.archivesAt) {
    return (
      <Screen onRefresh={current.refresh}>
        <Greeting />
        <DischargedCard archivesAt={latest.archivesAt} />
        <UnreadUpdate />
        <OwnRecordRows />
        <GetHelpCard />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={current.refresh}>
      <Greeting />
      {urgent && <UrgentUnsentNotice title={urgent.title} />}
      <ImportedWarnings />
      <WaitingNotices />
      {day && latest ? (
        <>
          <StageHero day={day} stages={latest.stages} isPaused={latest.isPaused} />
          {latest.isPaused && <Notice tone="info" message={t('today.paused')} />}
          <UnreadUpdate />
          {!latest.isPaused && !urgent && !isReadingWaiting && (
            <AllSet day={day} askedAt={askedAt} />
          )}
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
