import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Target } from '@mendalong/shared/contracts/pathways';
import { countUses } from '@mendalong/shared/rules/optionProblems';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '#hooks/useReader.ts';
import { blankOption, blankTarget } from '../blanks';
import { AddButton } from '../components/AddButton';
import { EditorList, type EditorRow } from '../components/EditorList';
import { ProblemNotes } from '../components/ProblemNotes';
import { WithDraft } from '../components/WithDraft';
import { swapItems } from '../edits';
import { PART_ICONS } from '../partIcons';
import { useOpenPart } from '../useOpenPart';

type Props = StaticScreenProps<{ pathwayId: string }>;

export function PathwayOptionsScreen({ route }: Props): ReactElement {
  return (
    <WithDraft pathwayId={route.params.pathwayId}>{(draft) => <Lists draft={draft} />}</WithDraft>
  );
}

function Lists({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reader = useReader();
  const open = useOpenPart(draft);
  const { definition } = draft;
  const { options = [], targets = [] } = definition;

  const rowOf = ({ id, label }: { id: string; label: string }): EditorRow => ({
    id,
    title: label,
    onPress: open(id),
    below: <ProblemNotes problems={draft.problems.filter((problem) => problem.id === id)} />,
  });

  function describeTarget({ field, defaultValue }: Target): string {
    const name = t(`readings.field.${field}`);
    if (defaultValue === null) return t('pathwayOptions.withoutDefault', { field: name });
    const amount = reader.withUnit(field, defaultValue);
    return t('pathwayOptions.withDefault', { field: name, amount });
  }

  return (
    <>
      <EditorList
        draft={draft}
        label={t('pathwayOptions.options')}
        rows={options.map((option) => ({
          ...rowOf(option),
          icon: PART_ICONS.option,
          caption: t('pathwayOptions.uses', { count: countUses(definition, option.id) }),
        }))}
        whenEmpty={t('pathwayOptions.noOptions')}
        swap={(earlierId, laterId) => swapItems('options', earlierId, laterId)}
      >
        <AddButton
          label={t('pathwayOptions.addOption')}
          onPress={(id) =>
            navigation.navigate('PatientOptionForm', { draft, option: blankOption(id) })
          }
        />
      </EditorList>
      <EditorList
        draft={draft}
        label={t('pathwayOptions.targets')}
        rows={targets.map((target) => ({
          ...rowOf(target),
          icon: PART_ICONS.target,
          caption: describeTarget(target),
        }))}
        whenEmpty={t('pathwayOptions.noTargets')}
        swap={(earlierId, laterId) => swapItems('targets', earlierId, laterId)}
      >
        <AddButton
          label={t('pathwayOptions.addTarget')}
          onPress={(id) => navigation.navigate('TargetForm', { draft, target: blankTarget(id) })}
        />
      </EditorList>
    </>
  );
}
