import type { Answers } from '@mendalong/shared/contracts/questions';
import type { OpenedAssessment } from '@mendalong/shared/rules/foreseeAdvice';
import { rulesJudging } from '@mendalong/shared/rules/rescoring';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { GoneScreen } from '#components/ui/GoneScreen.tsx';
import { useCurrentDay } from '#store/day/useCurrentDay.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { AssessmentResult } from '../components/AssessmentResult';
import { QuestionSteps } from '../components/QuestionSteps';

type Props = StaticScreenProps<{ assessmentId: string }>;

export function AssessmentScreen({ route }: Props): ReactElement {
  const { day, rules } = useCurrentDay();
  const turn = day?.assessments.find(
    ({ assessmentId }) => assessmentId === route.params.assessmentId
  );
  const latest = turn && { ...turn, rules };
  // The questions stay as they were on opening, even if the plan changes while they are answered.
  const [opened] = useState(latest);
  if (!opened) return <GoneScreen />;

  // `turn` is undefined once someone else has answered the assessment.
  const dueDate = turn?.dueDate ?? day?.date ?? opened.dueDate;
  return <Answering assessment={{ ...opened, dueDate, rules: rulesJudging(opened, latest) }} />;
}

function Answering({ assessment }: { assessment: OpenedAssessment }): ReactElement {
  const { title, assessmentId, versionId, dueDate } = assessment;
  const navigation = useNavigation();
  const { outbox } = useStores();
  const { enrolmentId } = useSpace();
  const [submitted, setSubmitted] = useState<{ clientId: string; answers: Answers }>();

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  async function submit(answers: Answers): Promise<void> {
    const clientId = await outbox.getState().add({
      title,
      draft: { kind: 'response', enrolmentId, assessmentId, versionId, dueDate, answers },
      answered: assessment,
    });
    setSubmitted({ clientId, answers });
  }

  if (submitted) return <AssessmentResult assessment={assessment} {...submitted} />;
  return <QuestionSteps questions={assessment.questions} onSubmit={submit} />;
}
