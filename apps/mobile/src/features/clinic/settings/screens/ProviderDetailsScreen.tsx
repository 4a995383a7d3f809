import { zodResolver } from '@hookform/resolvers/zod';
import { providerDetailsSchema } from '@mendalong/shared/contracts/providerSettings';
import { formatPhone, isUnusualEmergencyNumber } from '@mendalong/shared/rules/phoneNumbers';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { FormName, FormText } from '#components/ui/formFields.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { OpeningHoursReminder } from '#features/clinic/openingHours/components/SavedHours.tsx';
import { saveDetails } from '#services/api/providerSettings.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { useProviderSaved } from '../useProviderSaved';

export function ProviderDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { provider } = useProfile();
  const { isLeaving, leave } = useLeaving();
  const onSaved = useProviderSaved();
  const [numberInQuestion, setNumberInQuestion] = useState<string>();

  const form = useForm({
    resolver: zodResolver(providerDetailsSchema),
    defaultValues: {
      name: provider.name,
      careTeamPhone: formatPhone(provider.careTeamPhone, provider.country),
      emergencyPhone: formatPhone(provider.emergencyPhone, provider.country),
      monitoringHours: provider.monitoringHours,
      spanishHours: provider.spanishHours ?? '',
    },
  });
  useKeptTyping(form, 'provider details');
  const { control } = form;
  // An unusual emergency number is queried first. Confirming it submits again, and saves.
  const submit = useSubmit(form, async (details) => {
    if (!numberInQuestion && isUnusualEmergencyNumber(details.emergencyPhone)) {
      setNumberInQuestion(details.emergencyPhone);
      return;
    }
    setNumberInQuestion(undefined);
    onSaved(await saveDetails(api, details));
    leave();
  });

  return (
    <Screen>
      <FormName
        control={control}
        name="name"
        label={t('provider.name')}
        hint={t('provider.nameHint')}
      />
      <FormText
        control={control}
        name="careTeamPhone"
        label={t('provider.careTeamPhone')}
        hint={t('provider.careTeamPhoneHint')}
        inputMode="tel"
      />
      <FormText
        control={control}
        name="emergencyPhone"
        label={t('provider.emergencyPhone')}
        hint={t('provider.emergencyPhoneHint')}
        inputMode="tel"
      />
      <OpeningHoursReminder />
      <FormText
        control={control}
        name="monitoringHours"
        label={t('provider.hours')}
        hint={t('provider.hoursHint')}
      />
      <FormText
        control={control}
        name="spanishHours"
        label={t('languages.spanishHours')}
        hint={t('languages.spanishHoursHint')}
      />
      <ActionButton label={t('common.save')} action={submit} />
      {numberInQuestion && (
        <ConfirmSheet
          title={t('provider.unusualNumberTitle', { number: numberInQuestion })}
          body={t('provider.unusualNumberBody')}
          confirmLabel={t('provider.useNumber', { number: numberInQuestion })}
          cancelLabel={t('provider.correctNumber')}
          tone="accent"
          action={{ run: submit.run }}
          onClose={() => setNumberInQuestion(undefined)}
        />
      )}
      <LeaveGuard when={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
