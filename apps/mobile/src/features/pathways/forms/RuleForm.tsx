import { zodResolver } from '@hookform/resolvers/zod';
import { severitySchema, type AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import { alertingIds } from '@mendalong/shared/rules/alertingChoices';
import { watchedBy } from '@mendalong/shared/rules/pathwayParts';
import { takesRun } from '@mendalong/shared/rules/runs';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips } from '#components/ui/formFields.tsx';
import { AlertingChoices } from '#features/worklist/alerts/components/AlertingChoices.tsx';
import { useProfile } from '#store/hooks.ts';
import { isListed, removeItem, saveItem, without } from '../edits';
import { OnlyForField } from '../options/OnlyForField';
import { RuleRehearsal } from '../rehearsal/RuleRehearsal';
import { AdviceFields } from './AdviceFields';
import { DraftForm } from './DraftForm';
import { RunField } from './RunField';
import { ThresholdFields } from './ThresholdFields';
import { questionWithChoices, takesAdvice, toTypedRule, typedRuleSchema } from './typedRule';
import { WatchFields } from './WatchFields';

type Props = StaticScreenProps<{ draft: Draft; rule: AlertRule }>;

export function RuleForm({ route }: Props): ReactElement {
  const { draft, rule } = route.params;
  const { definition } = draft;
  const { t } = useTranslation();
  const { user } = useProfile();
  const schema = useMemo(() => typedRuleSchema(rule, definition, user), [rule, definition, user]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toTypedRule(rule, definition, user),
  });
  const { control } = form;
  const watch = useWatch({ control, name: 'watch' });
  const typed = useWatch({ control });
  // The advice is ignored, so that advice with no action chosen yet does not hide the rehearsal.
  const typedSoFar = useMemo(
    () => schema.safeParse({ ...typed, advice: '' }).data,
    [schema, typed]
  );
  const question = questionWithChoices(definition, watch);
  const otherRules = without(definition.alertRules, rule.id);
  const isSameQuestion = question === watchedBy(definition, rule.watch).question;

  return (
    <DraftForm
      draft={draft}
      itemId={rule.id}
      form={form}
      edit={(checked) => saveItem('alertRules', checked)}
      removal={
        isListed(definition.alertRules, rule) && {
          kind: 'rule',
          edit: removeItem('alertRules', rule.id),
        }
      }
    >
      <WatchFields definition={definition} />
      {question ? (
        <AlertingChoices
          question={question}
          opened={isSameQuestion ? rule : undefined}
          coveredIds={alertingIds(otherRules, watch.assessmentId, question)}
        />
      ) : (
        <ThresholdFields />
      )}
      {takesRun(watch) && <RunField />}
      <FormChips
        control={control}
        name="severity"
        label={t('pathwayForms.severity')}
        hint={t('pathwayForms.severityHint')}
        options={severitySchema.options.map((value) => ({
          value,
          label: t(`alerts.severity.${value}`),
        }))}
      />
      {typedSoFar && <RuleRehearsal draft={draft} rule={typedSoFar} />}
      {takesAdvice(watch) && <AdviceFields />}
      <OnlyForField definition={definition} />
    </DraftForm>
  );
}
