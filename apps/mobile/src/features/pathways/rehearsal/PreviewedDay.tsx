import type { Draft } from '@mendalong/shared/contracts/drafts';
import { isSameTask } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { isForPatient } from '@mendalong/shared/rules/patientOptions';
import { groupByTemplate } from '@mendalong/shared/rules/taskTimes';
import { inLanguage } from '@mendalong/shared/rules/translations';
import type { Language } from '@mendalong/shared/text/language';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { AsNeededRowView } from '#features/tasks/asNeeded/AsNeededRowView.tsx';
import { ExerciseSteps } from '#features/tasks/components/ExerciseSteps.tsx';
import { offerWithNoClock, TaskRowView } from '#features/tasks/components/TaskRowView.tsx';
import { arrangeDay } from '#features/today/arrangeDay.ts';
import { AllSetView } from '#features/today/components/AllSet.tsx';
import { AssessmentRow } from '#features/today/components/AssessmentRow.tsx';
import { DayListView } from '#features/today/components/DayListView.tsx';
import { DayProgressView } from '#features/today/components/DayProgress.tsx';
import { StageHero } from '#features/today/components/StageHero.tsx';
import { usePhoneDate } from '#store/usePhoneDate.ts';
import { RemovedFromDraft } from '../components/RemovedFromDraft';
import { PART_ICONS } from '../partIcons';
import { useOpenPart } from '../useOpenPart';
import { previewDay, sampleSchedule, type SamplePatient } from './previewDay';

interface Props {
  draft: Draft;
  stageDay: number;
  patient: SamplePatient;
  language: Language;
}

/** The patient's own Today components, with ticks that stay on this screen. */
export function PreviewedDay({ draft, stageDay, patient, language }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenPart(draft);
  const today = usePhoneDate();
  const [ticked, setTicked] = useState<Task[]>([]);
  const [opened, setOpened] = useState<Task | null>(null);

  // Only for showing. A form that was opened on it would save translations as the originals.
  const definition = inLanguage(draft.definition, language);
  const schedule = sampleSchedule(definition, today, patient);
  const day = previewDay(definition, schedule, stageDay);
  if (!day) return <RemovedFromDraft />;
  const released = definition.contentItems.filter(
    (item) => item.releaseDayOffset === stageDay && isForPatient(item, schedule)
  );
  const anyTime = draft.definition.assessments.find(
    (item) => item.isAnyTime && isForPatient(item, schedule)
  );
  const done = day.tasks.filter((task) => ticked.some((other) => isSameTask(task, other)));
  const toggle = (task: Task): void =>
    setTicked(
      task.state === 'done' ? done.filter((other) => !isSameTask(other, task)) : [...done, task]
    );

  const tasks = day.tasks.map((task): Task =>
    done.includes(task) ? { ...task, state: 'done' } : task
  );
  // It is arranged as at the start of the day, so a tick moves nothing.
  const midnight = new Date(`${day.date}T00:00`).getTime();
  const arrangement = arrangeDay({ ...day, offerOf: offerWithNoClock, nowMs: midnight });
  const { lead } = arrangement;

  const rowOf = (id: string): ReactElement => {
    const isLead = id === lead?.id;
    const assessment = day.assessments.find(({ assessmentId }) => assessmentId === id);
    if (assessment) {
      const tryOut = (): void =>
        navigation.navigate('AssessmentTrial', { draft: { ...draft, definition }, assessment });
      return <AssessmentRow key={id} assessment={assessment} isLead={isLead} onOpen={tryOut} />;
    }
    const times = groupByTemplate(tasks).find(([{ templateId }]) => templateId === id) ?? [];
    return (
      <TaskRowView
        key={id}
        tasks={times}
        leadSlot={isLead ? lead.slot : undefined}
        onOpen={() => setOpened(times[0] ?? null)}
        onToggle={toggle}
      />
    );
  };

  return (
    <>
      <StageHero day={day} stages={definition.stages}>
        <DayProgressView states={tasks.map(({ state }) => state)} />
      </StageHero>
      <DayListView arrangement={arrangement} rowOf={rowOf}>
        {day.assessments.length === 0 && done.length === day.tasks.length && <AllSetView />}
      </DayListView>
      {day.asNeeded.length > 0 && (
        <RowGroup label={t('asNeeded.heading')}>
          {day.asNeeded.map((task) => (
            <AsNeededRowView key={task.templateId} task={task} />
          ))}
        </RowGroup>
      )}
      {anyTime && (
        <RowGroup label={t('assessmentForms.timings.anyTime')}>
          <Row
            icon={PART_ICONS.assessment}
            title={anyTime.title}
            onPress={() =>
              navigation.navigate('AssessmentTrial', {
                draft,
                assessment: { ...anyTime, assessmentId: anyTime.id },
              })
            }
          />
        </RowGroup>
      )}
      {released.length > 0 && (
        <RowGroup label={t('rehearsal.released')}>
          {released.map(({ id, kind, title }) => (
            <Row key={id} icon={PART_ICONS[kind]} title={title} onPress={open(id)} />
          ))}
        </RowGroup>
      )}
      <Text variant="small" ink="secondary">
        {t('rehearsal.assumption')}
      </Text>
      {opened && (
        <Sheet title={opened.title} onClose={() => setOpened(null)}>
          <Text>{opened.instructions || t('rehearsal.noInstructions')}</Text>
          {opened.content && (
            <ExerciseSteps steps={opened.content.steps} repetitions={opened.content.repetitions} />
          )}
        </Sheet>
      )}
    </>
  );
}
