import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { blankRule } from '../blanks';
import { AddButton } from '../components/AddButton';
import { BuiltInLimits } from '../components/BuiltInLimits';
import { EditorList, type EditorRow } from '../components/EditorList';
import { ProblemNotes } from '../components/ProblemNotes';
import { WithDraft } from '../components/WithDraft';
import { swapItems } from '../edits';
import { OnlyForCaption } from '../options/OnlyForCaption';
import { useRuleRow } from '../useRuleRow';

type Props = StaticScreenProps<{ pathwayId: string }>;

export function PathwayRulesScreen({ route }: Props): ReactElement {
  return (
    <WithDraft pathwayId={route.params.pathwayId}>
      {(draft) => <RuleList draft={draft} />}
    </WithDraft>
  );
}

function RuleList({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ruleRow = useRuleRow(draft.definition);
  const open = (rule: AlertRule): void => navigation.navigate('RuleForm', { draft, rule });

  const rowOf = (rule: AlertRule): EditorRow => ({
    ...ruleRow(rule),
    id: rule.id,
    children: <OnlyForCaption definition={draft.definition} onlyFor={rule.onlyFor} />,
    below: <ProblemNotes problems={draft.problems.filter(({ id }) => id === rule.id)} />,
    onPress: () => open(rule),
  });

  return (
    <>
      <EditorList
        draft={draft}
        label={draft.name}
        rows={draft.definition.alertRules.map(rowOf)}
        whenEmpty={t('pathways.noRules')}
        swap={(earlierId, laterId) => swapItems('alertRules', earlierId, laterId)}
      >
        <AddButton label={t('pathways.add.rule')} onPress={(id) => open(blankRule(id))} />
      </EditorList>
      <BuiltInLimits definition={draft.definition} onReplace={open} />
      <Notice tone="neutral" message={t('pathways.builtInRules')} />
    </>
  );
}
