import type { Answers } from '@mendalong/shared/contracts/questions';
import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useSpace, useStores } from '../../../store/hooks';
import { AssessmentResult } from '../components/AssessmentResult';
import { QuestionSteps } from '../components/QuestionSteps';

type Props = StaticScreenProps<{ assessment: PendingAssessment }>;

export function AssessmentScreen({ route }: Props): ReactElement {
  const { assessment } = route.params;
  const { outbox } = useStores();
  const { enrolmentId } = useSpace();
  const [submitted, setSubmitted] = useState<{ clientId: string; answers: Answers }>();

  async function submit(answers: Answers): Promise<void> {
    const { title, assessmentId, versionId, dueDate } = assessment;
    const clientId = await outbox.getState().add({
      title,
      draft: { kind: 'response', enrolmentId, assessmentId, versionId, dueDate, answers },
    });
    setSubmitted({ clientId, answers });
  }

  if (submitted) return <AssessmentResult assessment={assessment} {...submitted} />;
  return <QuestionSteps questions={assessment.questions} onSubmit={submit} />;
}
