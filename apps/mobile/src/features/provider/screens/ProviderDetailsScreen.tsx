import { zodResolver } from '@hookform/resolvers/zod';
import { providerDetailsSchema } from '@mendalong/shared/contracts/providerSettings';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { FormText } from '../../../components/ui/formFields';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { Screen } from '../../../components/ui/Screen';
import { useLeaving } from '../../../components/ui/useLeaving';
import { saveDetails } from '../../../services/api/providerSettings';
import { useProfile, useStores } from '../../../store/hooks';
import { useKeptTyping } from '../../../store/useKeptTyping';
import { useSubmit } from '../../../store/useSubmit';
import { useProviderSaved } from '../useProviderSaved';

export function ProviderDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { provider } = useProfile();
  const { isLeaving, leave } = useLeaving();
  const onSaved = useProviderSaved();

  const form = useForm({
    resolver: zodResolver(providerDetailsSchema),
    defaultValues: {
      name: provider.name,
      careTeamPhone: formatPhone(provider.careTeamPhone, provider.country),
      emergencyPhone: formatPhone(provider.emergencyPhone, provider.country),
      monitoringHours: provider.monitoringHours,
    },
  });
  useKeptTyping(form, 'provider details');
  const { control } = form;
  const submit = useSubmit(form, async (details) => {
    onSaved(await saveDetails(api, details));
    leave();
  });

  return (
    <Screen>
      <FormText
        control={control}
        name="name"
        label={t('provider.name')}
        hint={t('provider.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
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
      <FormText
        control={control}
        name="monitoringHours"
        label={t('provider.hours')}
        hint={t('provider.hoursHint')}
      />
      <ActionButton label={t('common.save')} action={submit} />
      <LeaveGuard when={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
