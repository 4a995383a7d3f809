import type { Draft } from '@mendalong/shared/contracts/drafts';
import { inLanguage, secondLanguageOf } from '@mendalong/shared/rules/translations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { PART_ICONS } from '../partIcons';

interface Props {
  draft: Draft;
  assessmentId: string;
}

/** Opens Try it out on a translated copy of the draft. That screen saves nothing. */
export function TranslatedTrialRow({ draft, assessmentId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = secondLanguageOf(draft.definition);

  function open(): void {
    const definition = inLanguage(draft.definition, language);
    const assessment = definition.assessments.find(({ id }) => id === assessmentId);
    if (!assessment) return;
    navigation.navigate('AssessmentTrial', {
      draft: { ...draft, definition },
      assessment: { ...assessment, assessmentId },
    });
  }

  return (
    <Row
      icon={PART_ICONS.languages}
      tone="info"
      title={t('translating.tryIn', { language: t(`translating.names.${language}`) })}
      onPress={open}
    />
  );
}
