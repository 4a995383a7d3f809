import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Stage } from '@mendalong/shared/contracts/pathways';
import {
  importQuestionnaire,
  QUESTIONNAIRE_LIMIT_MEGABYTES,
} from '@mendalong/shared/questionnaireImport/importQuestionnaire';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useSession, useStores } from '#store/hooks.ts';
import { useChosenFile, type FileChoice } from '#store/useChosenFile.ts';
import { blankAssessment } from '../blanks';

const QUESTIONNAIRE_FILE: FileChoice = {
  kind: 'text',
  limitMegabytes: QUESTIONNAIRE_LIMIT_MEGABYTES,
};

export function ImportButton({ draft, stage }: { draft: Draft; stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useStores();
  const format = useFormat();
  const language = useSession((session) => session.language);
  const [refusal, setRefusal] = useState<string>();
  const newId = (): string => device.crypto.newId();

  const choice = useChosenFile(QUESTIONNAIRE_FILE, async (file) => {
    const result = importQuestionnaire(await file.readText(), { language, newId });
    if ('problem' in result) {
      setRefusal(format.problem(result.problem, result.detail));
      return;
    }
    setRefusal(undefined);
    const assessment = {
      ...blankAssessment(newId(), stage),
      title: result.title,
      questions: result.imported.map(({ question }) => question),
    };
    navigation.navigate('ImportReview', { draft, assessment, result });
  });

  return (
    <ActionButton
      small
      variant="tinted"
      icon="document-attach-outline"
      label={t('questionnaireImport.choose')}
      action={{ ...choice, failure: choice.failure ?? refusal }}
    />
  );
}
