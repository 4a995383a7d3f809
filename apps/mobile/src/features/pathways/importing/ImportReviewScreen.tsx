import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { QuestionnaireImport } from '@mendalong/shared/questionnaireImport/importQuestionnaire';
import { canCount, withTotal } from '@mendalong/shared/questionnaireImport/proposeTotal';
import { countsTowardsTotal } from '@mendalong/shared/rules/answers';
import { scoreRangeOf } from '@mendalong/shared/rules/scoreRanges';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '#components/ui/Button.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Spread, Stack } from '#components/ui/layout.ts';
import { RowSpacing } from '#components/ui/ListScreen.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { ScreenFrame, useContentPadding } from '#components/ui/ScreenFrame.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useTheme } from 'styled-components/native';
import { toggled } from '../edits';
import { ImportedQuestionCard } from './ImportedQuestionCard';
import { ImportSummary } from './ImportSummary';
import { TotalChoice } from './TotalChoice';

type Props = StaticScreenProps<{ draft: Draft; result: QuestionnaireImport }>;

export function ImportReviewScreen({ route }: Props): ReactElement {
  const { draft, result } = route.params;
  const { imported, translations, copyright, total } = result;
  const { questions } = result.assessment;
  const { t } = useTranslation();
  const { space } = useTheme();
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const [hasTotal, setHasTotal] = useState(total.questionIds.length > 0);
  const [tickedIds, setTickedIds] = useState(total.questionIds);

  const countableIds = questions.filter(canCount).map(({ id }) => id);
  const countedIds = hasTotal ? tickedIds : [];
  const assessment = { ...result.assessment, questions: withTotal(questions, countedIds) };
  const areAllTicked = tickedIds.length === countableIds.length;

  function toggle(id: string): void {
    setTickedIds((ids) => toggled(ids, id));
  }

  const summary = (
    <ImportSummary result={result}>
      {countableIds.length > 0 && <TotalChoice hasTotal={hasTotal} onChange={setHasTotal} />}
    </ImportSummary>
  );
  if (imported.length === 0) {
    const back = (
      <Button variant="tinted" label={t('common.back')} onPress={() => navigation.goBack()} />
    );
    return <Screen footer={back}>{summary}</Screen>;
  }

  const header = (
    <Stack $gap="lg">
      {summary}
      <Spread>
        <GroupLabel>{t('questionnaireImport.imported', { total: imported.length })}</GroupLabel>
        {hasTotal && (
          <Button
            small
            variant="tinted"
            label={t(areAllTicked ? 'questionnaireImport.tickNone' : 'questionnaireImport.tickAll')}
            onPress={() => setTickedIds(areAllTicked ? [] : countableIds)}
          />
        )}
      </Spread>
    </Stack>
  );
  const footer = (
    <>
      {hasTotal && <TotalRange assessment={assessment} />}
      <Button
        label={t(`questionnaireImport.${countedIds.length > 0 ? 'confirmTotal' : 'withoutTotal'}`)}
        onPress={() =>
          navigation.dispatch(
            StackActions.replace('AssessmentForm', { draft, assessment, translations })
          )
        }
      />
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      <FlatList
        focusable
        data={imported}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item: { question, caveats } }) => (
          <ImportedQuestionCard
            question={question}
            questions={questions}
            caveats={caveats}
            isCounted={countedIds.includes(question.id)}
            onToggle={hasTotal && canCount(question) ? () => toggle(question.id) : undefined}
          />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ paddingBottom: space.sm }}
        ItemSeparatorComponent={RowSpacing}
        ListFooterComponent={
          <Text variant="small" ink="secondary">
            {copyright}
          </Text>
        }
        ListFooterComponentStyle={{ paddingTop: space.sm }}
        contentContainerStyle={contentPadding}
      />
    </ScreenFrame>
  );
}

function TotalRange({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const count = assessment.questions.filter(countsTowardsTotal).length;
  const range = count > 0 ? scoreRangeOf(assessment) : null;
  const sentences: string[] = [t('questionnaireImport.counted', { count })];
  if (range) sentences.push(t('questionnaireImport.range', { min: range.min, max: range.max }));
  return (
    <Text variant="label" centered aria-live="polite">
      {sentences.join('\n')}
    </Text>
  );
}
