import type { Draft } from '@mendalong/shared/contracts/drafts';
import { hasOtherNumbers, stateOf } from '@mendalong/shared/rules/translationChecks';
import { textsOf, type PathwayText } from '@mendalong/shared/rules/translations';
import { cleanLine } from '@mendalong/shared/text/cleanLine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Badge } from '#components/ui/Badge.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { ProblemNotes } from '../components/ProblemNotes';
import { usePlaceOf } from './usePlaceOf';

const EXCERPT_LENGTH = 120;

/** How a text begins, so that an article takes no more room in a list than a task does. */
export function excerptOf(text: string): string {
  const letters = [...cleanLine(text)];
  const start = letters.slice(0, EXCERPT_LENGTH).join('');
  return letters.length > EXCERPT_LENGTH ? `${start}…` : start;
}

/** The texts whose translations stand in the way of publishing. */
export function textsWithProblems(draft: Draft): PathwayText[] {
  return textsOf(draft).filter(({ key }) => draft.problems.some(({ textKey }) => textKey === key));
}

/** One text with its translation. It opens the form that edits the translation. */
export function TextRow({ draft, text }: { draft: Draft; text: PathwayText }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placeOf = usePlaceOf(draft.definition);
  const { space } = useTheme();
  const state = stateOf(text);

  return (
    <Row
      title={excerptOf(text.original)}
      caption={placeOf(text.key)}
      onPress={() => navigation.navigate('TranslationForm', { draft, text })}
    >
      <Stack $gap="xxs" style={{ marginTop: space.xxs }}>
        {text.translation && <Text>{excerptOf(text.translation.text)}</Text>}
        <Wrap $gap="xxs">
          {state !== 'translated' && (
            <Badge
              tone={state === 'outdated' ? 'warning' : 'neutral'}
              label={t(`translating.states.${state}`)}
            />
          )}
          {hasOtherNumbers(text) && <Badge tone="warning" label={t('translating.otherNumbers')} />}
        </Wrap>
        <ProblemNotes problems={draft.problems.filter(({ textKey }) => textKey === text.key)} />
      </Stack>
    </Row>
  );
}
