import type { Answers } from '@mendalong/shared/contracts/questions';
import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Advice } from '#features/help/components/Advice.tsx';
import { CareTeamCard } from '#features/help/components/CareTeamCard.tsx';
import { WriteCard } from '#features/help/components/WriteCard.tsx';
import { useAdviceOn } from '#features/help/useAdviceOn.ts';
import { useUnsentEntry } from '#store/hooks.ts';
import { ReassuranceNotice } from './Reassurance';
import { Scores } from './Scores';

interface Props {
  assessment: PendingAssessment;
  answers: Answers;
  clientId: string;
}

export function AssessmentResult({ assessment, answers, clientId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const advice = useAdviceOn([clientId]);
  const unsent = useUnsentEntry(clientId);

  return (
    <Screen
      footer={
        <Button
          variant="tinted"
          label={t('assessment.backToToday')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      }
    >
      <Advice advice={advice} />
      <Text variant="title">{t('assessment.thanks')}</Text>
      {Boolean(assessment.reassurance) && <ReassuranceNotice assessment={assessment} />}
      <Scores questionnaire={assessment} answers={answers} />
      {!unsent && <Notice tone="success" message={t('assessment.sent')} />}
      {unsent?.answer === null && <Notice tone="info" message={t('assessment.saved')} />}
      {unsent?.answer?.status === 'refused' && (
        <Notice tone="error" message={unsent.answer.reason} />
      )}
      {assessment.isAnyTime && <WriteCard followsAnswers />}
      {assessment.isAnyTime && advice.length === 0 && (
        <>
          <Text>{t('assessment.stillWorried')}</Text>
          <CareTeamCard />
        </>
      )}
    </Screen>
  );
}
