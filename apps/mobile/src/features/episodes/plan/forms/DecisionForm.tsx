import type { DecisionPreview } from '@mendalong/shared/contracts/decisionPreview';
import type { Decision } from '@mendalong/shared/contracts/ownChanges';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { refusalCode } from '#services/api/apiError.ts';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { previewDecision } from '#services/api/tailoredPlan.ts';
import { useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useKeptData } from '#store/useServerData.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { WhenItApplies } from '#features/episodes/patient/components/WhenItApplies.tsx';
import { DecisionEffects } from '../components/DecisionEffects';
import { useSendDecision } from '../useSendDecision';

interface Props<Typed extends FieldValues, Checked> {
  enrolmentId: string;
  /** Tells this form from the patient's others. */
  name: string;
  form: UseFormReturn<Typed, unknown, Checked>;
  toDecision: (values: Checked) => Decision;
  /** For a form that has nothing to say until something is edited. */
  needsEdit?: boolean;
  /** The fields. With none, the preview is shown at once. */
  children?: ReactNode;
}

/** Two steps: the fields, and then what the decision would do, above the button that makes it. */
export function DecisionForm<Typed extends FieldValues, Checked>({
  enrolmentId,
  name,
  form,
  toDecision,
  needsEdit = false,
  children,
}: Props<Typed, Checked>): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { isLeaving, leave } = useLeaving();
  const sendDecision = useSendDecision(enrolmentId);
  const [preview, setPreview] = useState<DecisionPreview>();
  const { isDirty } = form.formState;
  const hasFields = children !== undefined;
  useKeptTyping(form, `${name} for ${enrolmentId}`);

  async function showPreview(decision: Decision): Promise<void> {
    setPreview(await previewDecision(api, enrolmentId, decision));
  }
  const review = useSubmit(form, (values) => showPreview(toDecision(values)));
  const reviewAtOnce = useEffectEvent(review.run);
  useEffect(() => {
    if (!hasFields) reviewAtOnce();
  }, [hasFields]);

  async function send(decision: Decision): Promise<void> {
    try {
      await sendDecision(decision);
    } catch (error) {
      if (refusalCode(error) === 'plan_changed_meanwhile') await showPreview(decision);
      throw error;
    }
  }

  return (
    <FormProvider {...form}>
      <LeaveGuard when={isDirty && !isLeaving} />
      {preview ? (
        <Confirmation
          enrolmentId={enrolmentId}
          preview={preview}
          onSend={send}
          onSent={() => leave()}
          onEdit={hasFields ? () => setPreview(undefined) : undefined}
        />
      ) : (
        <Screen>
          {children}
          <ActionButton
            label={t('patientPlan.review')}
            disabled={needsEdit && !isDirty}
            action={review}
          />
        </Screen>
      )}
    </FormProvider>
  );
}

interface ConfirmationProps {
  enrolmentId: string;
  preview: DecisionPreview;
  onSend: (decision: Decision) => Promise<void>;
  onSent: () => void;
  onEdit: (() => void) | undefined;
}

function Confirmation({
  enrolmentId,
  preview,
  onSend,
  onSent,
  onEdit,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const patient = useKeptData(patientDetailQuery(enrolmentId)).data;
  const confirm = useConfirmedChange({
    send: () => onSend(preview.change.decision),
    doneMessage: t('planChange.changed'),
    onDone: onSent,
  });
  return (
    <Screen>
      <DecisionEffects preview={preview} />
      {patient && <WhenItApplies patient={patient} />}
      <ActionButton label={t('patientPlan.confirm')} action={confirm} />
      {onEdit && (
        <Button
          variant="plain"
          label={t('patientPlan.edit')}
          disabled={confirm.isBusy}
          onPress={onEdit}
        />
      )}
    </Screen>
  );
}
