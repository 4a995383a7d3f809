import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { AssessmentResponse } from '@mendalong/shared/contracts/responses';
import { askedQuestions } from '@mendalong/shared/rules/conditions';
import { describeGivenAnswer } from '@mendalong/shared/text/responseWords';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chevron } from '#components/ui/Icon.tsx';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useFormat } from '#localization/useFormat.ts';

const MOST_SHOWN = 4;

interface Props {
  patient: PatientDetail;
  response: AssessmentResponse | undefined;
}

export function LatestAnswers({ patient, response }: Props): ReactElement {
  const { enrolmentId, unansweredAssessments } = patient;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  return (
    <Stack $gap="xxs">
      {response && (
        <Touchable onPress={() => navigation.navigate('PatientAnswers', { enrolmentId })}>
          <Inline $gap="xxs">
            <Answers response={response} />
            {!isCramped && <Chevron />}
          </Inline>
        </Touchable>
      )}
      {unansweredAssessments.length > 0 && (
        <Text variant="small" ink="warning">
          {t('patient.unanswered', { titles: unansweredAssessments.join(', ') })}
        </Text>
      )}
    </Stack>
  );
}

function Answers({ response }: { response: AssessmentResponse }): ReactElement {
  const { title, questions, answers, submittedAt } = response;
  const { t } = useTranslation();
  const format = useFormat();
  const asked = askedQuestions(questions, answers);
  return (
    <Fill>
      <Text variant="label">{`${title} · ${format.dateTime(submittedAt)}`}</Text>
      {asked.slice(0, MOST_SHOWN).map((question) => (
        <Text key={question.id} variant="small" ink="secondary">
          {`${question.text} `}
          <Text variant="label">{describeGivenAnswer(question, answers[question.id], format)}</Text>
        </Text>
      ))}
      {asked.length > MOST_SHOWN && (
        <Text variant="small" ink="accent">
          {t('patient.moreAnswers', { count: asked.length - MOST_SHOWN })}
        </Text>
      )}
    </Fill>
  );
}
