import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { useResumable } from '#store/useStartedAssessments.ts';
import { CareTeamCard } from '../components/CareTeamCard';
import { EmergencyCard } from '../components/EmergencyCard';
import { WriteCard } from '../components/WriteCard';
import { useAnyTime } from '../useAnyTime';

/** It waits for nothing: the numbers and the questions are already on the phone. */
export function SomethingWrongScreen(): ReactElement {
  const anyTime = useAnyTime();
  return (
    <Screen>
      <Stack>
        <EmergencyCard />
        {/* Only the questions can give advice and raise an alert, so writing is offered after them. */}
        {anyTime ? <QuestionsCard assessment={anyTime} /> : <WriteCard />}
        <CareTeamCard />
      </Stack>
    </Screen>
  );
}

function QuestionsCard({ assessment }: { assessment: PendingAssessment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStarted = useResumable([assessment]).length > 0;
  return (
    <Card>
      <Row
        icon="clipboard-outline"
        tone="info"
        title={assessment.title}
        caption={t('help.questionsBody')}
      />
      <Button
        label={t(isStarted ? 'assessment.continue' : 'help.answerQuestions')}
        onPress={() => navigation.navigate('Assessment', { assessmentId: assessment.assessmentId })}
      />
    </Card>
  );
}
