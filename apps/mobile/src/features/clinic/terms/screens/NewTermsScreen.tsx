import { zodResolver } from '@hookform/resolvers/zod';
import {
  newTermsSchema,
  type NewTerms,
  type TermsVersion,
} from '@mendalong/shared/contracts/providerSettings';
import { languageSchema } from '@mendalong/shared/text/language';
import type { StaticScreenProps } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { publishTerms, termsVersionsQuery } from '#services/api/providerSettings.ts';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { useSubmit } from '#store/useSubmit.ts';

type Props = StaticScreenProps<{ replacesVersion: number }>;

const VISIBLE_LINES = 9;

export function NewTermsScreen({ route }: Props): ReactElement {
  const versions = usePagedData(termsVersionsQuery());
  const replaced = versions.data?.find(({ version }) => version === route.params.replacesVersion);
  if (!replaced) return <PendingScreen source={versions} />;
  return <NewTermsForm replaced={replaced} />;
}

function NewTermsForm({ replaced }: { replaced: TermsVersion }): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { isLeaving, leave } = useLeaving();
  const showToast = useToast();
  const version = replaced.version + 1;
  const [checked, setChecked] = useState<NewTerms | null>(null);

  const form = useForm({
    resolver: zodResolver(newTermsSchema),
    defaultValues: { replacesVersion: replaced.version, wording: replaced.wording },
  });
  useKeptTyping(form, 'new terms');
  const check = useSubmit(form, (terms) => setChecked(terms));
  const publish = useAction(async (terms: NewTerms) => {
    await publishTerms(api, terms);
    showToast(t('terms.published', { version }));
    setChecked(null);
    leave();
  });

  return (
    <Screen footer={<ActionButton label={t('common.continue')} action={check} />}>
      <Text ink="secondary">{t('terms.writeIntro')}</Text>
      {languageSchema.options.map((language) => (
        <Fragment key={language}>
          <FormText
            control={form.control}
            name={`wording.${language}.terms`}
            label={t(`terms.in.${language}.terms`)}
            multiline
            numberOfLines={VISIBLE_LINES}
          />
          <FormText
            control={form.control}
            name={`wording.${language}.dataUseNotice`}
            label={t(`terms.in.${language}.dataUseNotice`)}
            multiline
            numberOfLines={VISIBLE_LINES}
          />
        </Fragment>
      ))}
      {checked && (
        <Sheet title={t('terms.publishTitle', { version })} onClose={() => setChecked(null)}>
          <Text ink="secondary">{t('terms.publishBody')}</Text>
          <ActionButton
            label={t('terms.publish')}
            action={{ ...publish, run: () => publish.run(checked) }}
          />
        </Sheet>
      )}
      <LeaveGuard when={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
