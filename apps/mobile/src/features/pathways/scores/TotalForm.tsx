import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import { hasTotal } from '@mendalong/shared/rules/answers';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSwitch } from '#components/ui/formFields.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { editAssessment } from '../edits';
import { DraftForm } from '../forms/DraftForm';
import { DirectionField } from './DirectionField';
import { isHigherBetterIn, toDirection } from './directions';
import { withoutTotal, withTotal } from './scoreEdits';

type Props = StaticScreenProps<{ draft: Draft; assessment: Assessment }>;

export function TotalForm({ route }: Props): ReactElement {
  const { draft, assessment } = route.params;
  const { t } = useTranslation();
  const wasOn = hasTotal(assessment);
  const form = useForm({
    defaultValues: { isOn: wasOn, direction: toDirection(assessment.isHigherBetter) },
  });
  const willBeOn = useWatch({ control: form.control, name: 'isOn' });

  return (
    <DraftForm
      draft={draft}
      form={form}
      edit={({ isOn, direction }) =>
        editAssessment(assessment, (current) =>
          isOn
            ? { ...withTotal(current), isHigherBetter: isHigherBetterIn(direction) }
            : withoutTotal(current)
        )
      }
    >
      <FormSwitch
        control={form.control}
        name="isOn"
        title={t('scoreForms.hasTotal')}
        caption={t('scoreForms.hasTotalHint')}
      />
      {willBeOn && !wasOn && <Notice tone="info" message={t('scoreForms.totalStarts')} />}
      {!willBeOn && wasOn && <Notice tone="warning" message={t('scoreForms.totalEnds')} />}
      {willBeOn && <DirectionField />}
    </DraftForm>
  );
}
