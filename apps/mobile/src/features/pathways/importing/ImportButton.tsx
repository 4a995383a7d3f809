import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Stage } from '@mendalong/shared/contracts/pathways';
import {
  importQuestionnaire,
  QUESTIONNAIRE_LIMIT_MEGABYTES,
} from '@mendalong/shared/questionnaireImport/importQuestionnaire';
import {
  questionnairesIn,
  type FileProblem,
  type FoundQuestionnaire,
} from '@mendalong/shared/questionnaireImport/readFile';
import { originalLanguageOf } from '@mendalong/shared/rules/translations';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useStores } from '#store/hooks.ts';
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
  const [refusal, setRefusal] = useState<FileProblem>();
  const [candidates, setCandidates] = useState<FoundQuestionnaire[]>();
  const newId = (): string => device.crypto.newId();

  function review(found: FoundQuestionnaire): void {
    setCandidates(undefined);
    const result = importQuestionnaire(found, {
      blank: blankAssessment(newId(), stage),
      language: originalLanguageOf(draft.definition),
      newId,
    });
    if ('problem' in result) setRefusal(result);
    else navigation.navigate('ImportReview', { draft, result });
  }

  const choice = useChosenFile(QUESTIONNAIRE_FILE, async (file) => {
    const found = questionnairesIn(await file.readText());
    if ('problem' in found) return setRefusal(found);
    setRefusal(undefined);
    const [first, another] = found;
    if (first && !another) review(first);
    else setCandidates(found);
  });
  const failure = choice.failure ?? (refusal && format.problem(refusal.problem, refusal.detail));

  return (
    <>
      <ActionButton
        small
        variant="tinted"
        icon="document-attach-outline"
        label={t('questionnaireImport.choose')}
        action={{ ...choice, failure }}
      />
      {candidates && (
        <Sheet title={t('questionnaireImport.which')} onClose={() => setCandidates(undefined)}>
          {candidates.map((found, position) => (
            <Row
              key={position}
              title={found.title || t('questionnaireImport.numbered', { number: position + 1 })}
              onPress={() => review(found)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
