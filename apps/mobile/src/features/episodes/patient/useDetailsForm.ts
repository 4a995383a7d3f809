import { zodResolver } from '@hookform/resolvers/zod';
import {
  correctDetailsRequestSchema,
  personalDetailsSchema,
  type CorrectDetailsRequest,
  type PatientDetail,
} from '@mendalong/shared/contracts/enrolments';
import { DETAIL_FIELDS, detailsAsShown } from '@mendalong/shared/rules/corrections';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useProfile } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';

const formSchema = correctDetailsRequestSchema.safeExtend({ seen: personalDetailsSchema });

/**
 * A field that has not been edited updates when someone else changes it. `seen` holds each field's
 * value from before it was edited. It is in the form so that it is restored, with the typing, after
 * a sign-in expires.
 */
export function useDetailsForm(
  patient: PatientDetail
): UseFormReturn<Required<CorrectDetailsRequest>, unknown> {
  const { country } = useProfile().provider;
  const loaded = detailsAsShown(patient, country);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...loaded, seen: loaded },
  });
  useKeptTyping(form, `details of ${patient.enrolmentId}`);

  useEffect(() => {
    const latest = detailsAsShown(patient, country);
    const { seen, ...typed } = form.getValues();
    for (const field of DETAIL_FIELDS.filter((name) => typed[name] === seen[name])) {
      form.setValue(field, latest[field]);
      form.setValue(`seen.${field}`, latest[field]);
    }
  }, [country, form, patient]);

  return form;
}
