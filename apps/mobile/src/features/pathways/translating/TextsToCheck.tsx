import type { Draft } from '@mendalong/shared/contracts/drafts';
import { hasOtherNumbers, stateOf } from '@mendalong/shared/rules/translationChecks';
import {
  originalLanguageOf,
  secondLanguageOf,
  textsOf,
} from '@mendalong/shared/rules/translations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { TextRow } from './TextRow';

/** The rest are on the Languages screen, whose list is virtualised. */
const MOST_LISTED = 10;

/** For the publish review: the texts that readers of the second language may not get right. */
export function TextsToCheck({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: pathwayId, definition } = draft;

  if (!definition.translations?.length) {
    const language = t(`translating.names.${originalLanguageOf(definition)}`);
    return (
      <Text variant="small" ink="secondary">
        {t('translating.oneLanguage', { language })}
      </Text>
    );
  }

  const language = t(`translating.names.${secondLanguageOf(definition)}`);
  const texts = textsOf(draft).filter(
    (text) => stateOf(text) !== 'translated' || hasOtherNumbers(text)
  );
  if (texts.length === 0) return null;
  return (
    <RowGroup label={t('translating.toCheck', { count: texts.length, language })}>
      <Text variant="small" ink="secondary">
        {t('translating.mayPublish')} {t('translating.fallback')}
      </Text>
      {texts.slice(0, MOST_LISTED).map((text) => (
        <TextRow key={text.key} draft={draft} text={text} />
      ))}
      {texts.length > MOST_LISTED && (
        <Row
          title={t('translating.seeAll')}
          onPress={() => navigation.navigate('PathwayLanguages', { pathwayId })}
        />
      )}
    </RowGroup>
  );
}
