import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { Advice } from '#features/help/components/Advice.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useCanMakeEntries, useConnection, useStores } from '#store/hooks.ts';
import { canResume, isOutdated, type StartedAssessment } from '#store/startedAssessments.ts';
import { useAction } from '#store/useAction.ts';
import { answersOf } from '../checkInput';
import { isUnfinished } from '../isUnfinished';
import { unsentAdvice } from '../unsentAdvice';
import { useTurn } from '../useTurn';

/** The advice on an urgent answer that was never submitted. It stays until the user acts on it. */
export function UnsentAnswers({ started }: { started: StartedAssessment }): ReactElement {
  const { enrolmentId, assessment, inputs } = started;
  const { assessmentId, title, questions } = assessment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const { startedAssessments } = useStores();
  const { turn, send } = useTurn(assessmentId);
  const now = useConnection(({ lastTick }) => lastTick);
  const canAnswer = useCanMakeEntries();
  const isOld = isOutdated(started, turn, now);
  const savedAt = new Date(started.savedAt).toISOString();
  const isResumable = canAnswer && canResume(started, turn, now);
  const sendNow = useAction(async () => {
    await send(assessment, answersOf(questions, inputs), {
      isUnfinished: isUnfinished(started),
      answeredAt: isOld ? savedAt : undefined,
    });
    toast(t('assessment.answersSaved'));
  });

  return (
    <Advice advice={unsentAdvice(started)}>
      <Text>{t(canAnswer ? 'assessment.unfinished' : 'assessment.neverSent', { title })}</Text>
      {canAnswer && isOld && (
        <Text>{t('assessment.sentWithDate', { time: format.dateTime(savedAt) })}</Text>
      )}
      {canAnswer && (
        <ActionButton
          variant="tinted"
          label={t(isOld ? 'assessment.sendOld' : 'assessment.sendNow')}
          action={sendNow}
        />
      )}
      {canAnswer && turn && (
        <Button
          variant="plain"
          label={t(isResumable ? 'assessment.continue' : 'assessment.answerAgain')}
          onPress={() => navigation.navigate('Assessment', { assessmentId })}
        />
      )}
      {!isResumable && (
        <Button
          variant="plain"
          label={t('assessment.discard')}
          onPress={() => startedAssessments.getState().discard(enrolmentId, assessmentId)}
        />
      )}
    </Advice>
  );
}
