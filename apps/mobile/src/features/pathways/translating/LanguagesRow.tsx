import type { Draft } from '@mendalong/shared/contracts/drafts';
import { stateOf } from '@mendalong/shared/rules/translationChecks';
import {
  originalLanguageOf,
  secondLanguageOf,
  textsOf,
} from '@mendalong/shared/rules/translations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { ProblemCount } from '../components/ProblemCount';
import { PART_ICONS } from '../partIcons';

/** The editor's way into Languages, with how much is translated. */
export function LanguagesRow({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: pathwayId, definition, problems } = draft;
  const texts = textsOf(draft);
  const caption = definition.translations?.length
    ? t('translating.progress', {
        done: texts.filter((text) => stateOf(text) === 'translated').length,
        total: texts.length,
        language: t(`translating.names.${secondLanguageOf(definition)}`),
      })
    : t(`translating.only.${originalLanguageOf(definition)}`);

  return (
    <Stack $gap="xxs">
      <Row
        icon={PART_ICONS.languages}
        title={t('translating.title')}
        caption={caption}
        onPress={() => navigation.navigate('PathwayLanguages', { pathwayId })}
      />
      <ProblemCount count={problems.filter(({ kind }) => kind === 'languages').length} />
    </Stack>
  );
}
