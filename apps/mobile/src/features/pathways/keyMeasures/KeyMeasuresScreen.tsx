import type { Draft } from '@mendalong/shared/contracts/drafts';
import { MOST_KEY_MEASURES, type KeyMeasure } from '@mendalong/shared/contracts/keyMeasures';
import { kindOf } from '@mendalong/shared/readings/catalogue';
import { keyMeasurePart } from '@mendalong/shared/rules/pathwayParts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/ui/Text.tsx';
import { AddButton } from '../components/AddButton';
import { EditorList } from '../components/EditorList';
import { ProblemNotes } from '../components/ProblemNotes';
import { WithDraft } from '../components/WithDraft';
import { swapItems } from '../edits';
import { PART_ICONS } from '../partIcons';
import { usePathwayWording } from '../usePathwayWording';

type Props = StaticScreenProps<{ pathwayId: string }>;

export function KeyMeasuresScreen({ route }: Props): ReactElement {
  return (
    <WithDraft pathwayId={route.params.pathwayId}>{(draft) => <List draft={draft} />}</WithDraft>
  );
}

function List({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = usePathwayWording();
  const { keyMeasures = [] } = draft.definition;
  const open = (measureId: string): void =>
    navigation.navigate('KeyMeasureForm', { draft, measureId });

  const captionOf = (measure: KeyMeasure): string =>
    measure.kind === 'question'
      ? t('keyMeasures.questionIn', { count: measure.questions.length })
      : t(`keyMeasures.kinds.${measure.kind}`);

  return (
    <>
      <Text ink="secondary">{t('keyMeasures.explained')}</Text>
      <EditorList
        draft={draft}
        label={t('keyMeasures.inOrder')}
        rows={keyMeasures.map((measure) => ({
          id: measure.id,
          icon: measure.kind === 'reading' ? kindOf(measure.type).icon : PART_ICONS.assessment,
          title: wording.title(keyMeasurePart(draft.definition, measure)),
          caption: captionOf(measure),
          onPress: () => open(measure.id),
          below: <ProblemNotes problems={draft.problems.filter(({ id }) => id === measure.id)} />,
        }))}
        whenEmpty={t('keyMeasures.none')}
        swap={(earlierId, laterId) => swapItems('keyMeasures', earlierId, laterId)}
      >
        {keyMeasures.length < MOST_KEY_MEASURES ? (
          <AddButton label={t('keyMeasures.add')} onPress={open} />
        ) : (
          <Text variant="small" ink="secondary">
            {t('keyMeasures.full', { most: MOST_KEY_MEASURES })}
          </Text>
        )}
      </EditorList>
    </>
  );
}
