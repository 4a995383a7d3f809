import type { Answers } from '@mendalong/shared/contracts/questions';
import type { OpenedAssessment } from '@mendalong/shared/rules/foreseeAdvice';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Advice } from '#features/help/components/Advice.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useConnection, useSpace, useStores } from '#store/hooks.ts';
import { isOutdated, type StartedAssessment } from '#store/startedAssessments.ts';
import { useAction } from '#store/useAction.ts';
import { answersOf } from '../checkInput';
import { isUnfinished } from '../isUnfinished';
import { emergencySoFar } from '../unsentAdvice';
import type { Circumstances } from '../useTurn';
import { QuestionSteps, type Place } from './QuestionSteps';
import { TimePointLine } from './TimePointLine';

interface Props {
  opened: OpenedAssessment;
  /** What is asked now, which may be a later turn than was opened, or none. */
  turn: OpenedAssessment | undefined;
  resumed: StartedAssessment | undefined;
  onSubmit: (answers: Answers, circumstances?: Circumstances) => Promise<void>;
}

/** A patient's or carer's questions. Each answer is kept on the phone as it is given. */
export function Answering({ opened, turn, resumed, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { connection, startedAssessments } = useStores();
  const { enrolmentId } = useSpace();
  const [started, setStarted] = useState(resumed);
  const sendNow = useAction(async () =>
    onSubmit(answersOf(opened.questions, started?.inputs ?? {}), {
      isUnfinished: started && isUnfinished(started),
    })
  );

  // Emergency advice takes the whole screen, once. Today has shown any that was there on resuming.
  const emergency = started ? emergencySoFar(started) : [];
  const [readRuleIds, setReadRuleIds] = useState(emergency.map(({ rule }) => rule.id));

  // Answers on a screen that was left open for hours are gone through again from the first.
  const [toCheck, setToCheck] = useState<StartedAssessment>();
  const isLeftOpen = useConnection(
    ({ lastTick }) => started !== undefined && isOutdated(started, turn, lastTick)
  );
  if (isLeftOpen && started && toCheck?.savedAt !== started.savedAt) {
    setToCheck(started);
    setStarted({ ...started, position: 0 });
  }

  function keep(place: Place): void {
    const assessment = { ...opened, dueDate: turn?.dueDate ?? opened.dueDate };
    const changed = { ...place, enrolmentId, assessment, savedAt: connection.getState().now() };
    setStarted(changed);
    startedAssessments.getState().keep(changed);
  }

  if (emergency.some(({ rule }) => !readRuleIds.includes(rule.id))) {
    const goOn = (): void => setReadRuleIds(emergency.map(({ rule }) => rule.id));
    return (
      <Screen
        footer={<Button variant="tinted" label={t('assessment.backToQuestions')} onPress={goOn} />}
      >
        <Advice advice={emergency}>
          <ActionButton variant="tinted" label={t('assessment.sendNow')} action={sendNow} />
        </Advice>
      </Screen>
    );
  }
  return (
    <QuestionSteps
      key={toCheck?.savedAt}
      questions={opened.questions}
      startAt={started}
      onChange={keep}
      onSubmit={onSubmit}
    >
      {toCheck && (
        <Notice
          tone="warning"
          message={t('assessment.checkAgain', {
            time: format.dateTime(new Date(toCheck.savedAt).toISOString()),
          })}
        />
      )}
      {turn?.timePoint && <TimePointLine timePoint={turn.timePoint} />}
    </QuestionSteps>
  );
}
