import type { QuestionnaireImport } from '@mendalong/shared/questionnaireImport/importQuestionnaire';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { LeftOutItems } from './LeftOutItems';

interface Props {
  result: QuestionnaireImport;
  /** The choice of a total, which stands under the reason for the proposal. */
  children: ReactNode;
}

export function ImportSummary({ result, children }: Props): ReactElement {
  const { assessment, translations, isInOtherLanguage, total, imported, leftOut } = result;
  const { t } = useTranslation();
  return (
    <Stack $gap="lg">
      <Stack $gap="xs">
        {assessment.title !== '' && <Text variant="heading">{assessment.title}</Text>}
        <Text ink="secondary">{t('questionnaireImport.notSaved')}</Text>
        {translations.length > 0 && (
          <Text ink="secondary">
            {t('questionnaireImport.translations', { count: translations.length })}
          </Text>
        )}
      </Stack>
      {isInOtherLanguage && (
        <Notice tone="warning" message={t('questionnaireImport.otherLanguage')} />
      )}
      {imported.length === 0 ? (
        <Notice tone="error" message={t('questionnaireImport.nothingUsable')} />
      ) : (
        <Stack $gap="xs">
          <GroupLabel>{t('questionnaireImport.total')}</GroupLabel>
          <Text>{t(`questionnaireImport.proposals.${total.reason}`)}</Text>
          {children}
        </Stack>
      )}
      {leftOut.length > 0 && <LeftOutItems leftOut={leftOut} />}
    </Stack>
  );
}
