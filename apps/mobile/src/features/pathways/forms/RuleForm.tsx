import { zodResolver } from '@hookform/resolvers/zod';
import {
  alertRuleSchema,
  severitySchema,
  type AlertRule,
} from '@mendalong/shared/contracts/alertRules';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText } from '../../../components/ui/formFields';
import { SIGNED_KEYBOARD } from '../../../components/ui/signedKeyboard';
import { useProfile } from '../../../store/hooks';
import { isListed, removeItem, saveItem } from '../edits';
import { RuleRehearsal } from '../rehearsal/RuleRehearsal';
import { DraftForm } from './DraftForm';
import { toTypedRule, typedRuleSchema, typedThresholdUnit } from './typedRule';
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
  const soFar = useMemo(() => schema.safeParse(typed).data, [schema, typed]);

  function thresholdLabel(): string {
    if (watch.kind === 'no_reading') return t('pathwayForms.daysWithout');
    if (watch.kind === 'adherence') return t('thresholds.labelWithUnit', { unit: '%' });
    const unit = typedThresholdUnit(watch, user);
    return unit
      ? t('thresholds.labelWithUnit', { unit: t(`readings.unit.${unit}`) })
      : t('thresholds.label');
  }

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
      <WatchFields assessments={definition.assessments} />
      {watch.kind !== 'no_reading' && (
        <FormChips
          control={control}
          name="operator"
          label={t('pathwayForms.operator')}
          options={alertRuleSchema.shape.operator.options.map((value) => ({
            value,
            label: t(`pathwayForms.operators.${value}`),
          }))}
        />
      )}
      <FormText
        control={control}
        name="threshold"
        label={thresholdLabel()}
        keyboardType={SIGNED_KEYBOARD}
      />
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
      {soFar && <RuleRehearsal draft={draft} rule={soFar} />}
      {/* Advice answers an entry, and these two rules are broken by making none. */}
      {watch.kind !== 'no_reading' && watch.kind !== 'adherence' && (
        <FormText
          control={control}
          name="advice"
          label={t('pathwayForms.advice')}
          hint={t('pathwayForms.adviceHint')}
          multiline
        />
      )}
    </DraftForm>
  );
}
