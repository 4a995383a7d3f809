import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Answers, Questionnaire } from '@mendalong/shared/contracts/questions';
import { allClearAfter } from '@mendalong/shared/rules/allClear';
import type { Breach } from '@mendalong/shared/rules/breaches';
import { responseBreaches } from '@mendalong/shared/rules/responseBreaches';
import { needsRun } from '@mendalong/shared/rules/runs';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { QuestionSteps } from '#features/today/assessments/components/QuestionSteps.tsx';
import { Scores } from '#features/today/assessments/components/Scores.tsx';
import { ProblemNotes } from '../components/ProblemNotes';
import { OnlyForCaption } from '../options/OnlyForCaption';
import { useRuleRow } from '../useRuleRow';

type Props = StaticScreenProps<{
  draft: Draft;
  assessment: Questionnaire & { assessmentId: string };
}>;

/** The patient's own questions, followed by what the answers would set off. Nothing is sent. */
export function AssessmentTrialScreen({ route }: Props): ReactElement {
  const { draft, assessment } = route.params;
  const { t } = useTranslation();
  const ruleRow = useRuleRow(draft.definition);
  const [answers, setAnswers] = useState<Answers | null>(null);

  if (assessment.questions.length === 0) {
    return (
      <Screen>
        <ProblemNotes problems={[{ problem: 'noQuestions' }]} />
      </Screen>
    );
  }
  if (!answers) {
    return <QuestionSteps questions={assessment.questions} onSubmit={setAnswers} />;
  }

  const breaches = responseBreaches(draft.definition.alertRules, assessment, answers);
  const atOnce = breaches.filter(({ rule }) => !needsRun(rule));
  const inRuns = breaches.filter(({ rule }) => needsRun(rule));
  const answered = [{ assessment, answers }];
  const words = allClearAfter({ words: null }, answered, draft.definition.alertRules)?.words;
  const cardOf = ({ rule }: Breach): ReactElement => (
    <Card key={rule.id}>
      <Row {...ruleRow(rule)}>
        <OnlyForCaption definition={draft.definition} onlyFor={rule.onlyFor} />
      </Row>
      {rule.advice !== '' && (
        <Notice tone="neutral" message={t('rehearsal.advice', { advice: rule.advice })} />
      )}
    </Card>
  );

  return (
    <Screen
      footer={
        <Button
          variant="tinted"
          label={t('rehearsal.tryOtherAnswers')}
          onPress={() => setAnswers(null)}
        />
      }
    >
      <Scores questionnaire={assessment} answers={answers} />
      <Text variant="strong">{t('rehearsal.wouldRaise', { count: atOnce.length })}</Text>
      {atOnce.map(cardOf)}
      {words && <Notice tone="neutral" message={t('rehearsal.advice', { advice: words })} />}
      {inRuns.length > 0 && <Text variant="strong">{t('rehearsal.wouldRaiseIfRepeated')}</Text>}
      {inRuns.map(cardOf)}
    </Screen>
  );
}
