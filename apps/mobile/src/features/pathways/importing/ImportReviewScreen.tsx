import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { QuestionnaireImport } from '@mendalong/shared/questionnaireImport/importQuestionnaire';
import { possibleSums } from '@mendalong/shared/rules/possibleScores';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { ImportedQuestionCard } from './ImportedQuestionCard';
import { LeftOutItems } from './LeftOutItems';

type Props = StaticScreenProps<{
  draft: Draft;
  assessment: Assessment;
  result: QuestionnaireImport;
}>;

export function ImportReviewScreen({ route }: Props): ReactElement {
  const { draft, assessment, result } = route.params;
  const { title, copyright, imported, leftOut } = result;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUsable = imported.length > 0;

  const footer = isUsable ? (
    <Button
      label={t('questionnaireImport.proceed', { count: imported.length })}
      onPress={() =>
        navigation.dispatch(StackActions.replace('AssessmentForm', { draft, assessment }))
      }
    />
  ) : (
    <Button variant="tinted" label={t('common.back')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen footer={footer}>
      {title !== '' && <Text variant="heading">{title}</Text>}
      {isUsable ? (
        <Scoring assessment={assessment} />
      ) : (
        <Notice tone="error" message={t('questionnaireImport.nothingUsable')} />
      )}
      {leftOut.length > 0 && <LeftOutItems leftOut={leftOut} />}
      {isUsable && (
        <Stack>
          <GroupLabel>{t('questionnaireImport.imported', { total: imported.length })}</GroupLabel>
          {imported.map((item, position) => (
            <ImportedQuestionCard key={item.question.id} number={position + 1} {...item} />
          ))}
        </Stack>
      )}
      {copyright !== '' && (
        <Text variant="small" ink="secondary">
          {copyright}
        </Text>
      )}
    </Screen>
  );
}

function Scoring({ assessment: { questions } }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = questions.filter(({ weight }) => weight !== 0).length;
  const sums = (possibleSums(questions) ?? []).map(format.number);

  const sentences: string[] = [t('questionnaireImport.scored', { count })];
  if (sums.length > 0) {
    sentences.push(
      t('questionnaireImport.range', { lowest: sums[0], highest: sums.at(-1) }),
      t('questionnaireImport.tableLater')
    );
  }
  return (
    <Stack>
      <Text ink="secondary">{t('questionnaireImport.notSaved')}</Text>
      <Notice tone="info" message={sentences.join(' ')} />
    </Stack>
  );
}
