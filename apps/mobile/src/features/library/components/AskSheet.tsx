import { zodResolver } from '@hookform/resolvers/zod';
import { wordsSchema, type LibraryItem } from '@mendalong/shared/contracts/library';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { CareTeamButton } from '#features/help/components/CareTeamButton.tsx';
import { useMonitoringHours } from '#hooks/useMonitoringHours.ts';
import { useProfile } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { useMark } from '../useMark';

interface Props {
  item: LibraryItem;
  onClose: () => void;
}

export function AskSheet({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const hours = useMonitoringHours();
  const mark = useMark(item);
  const form = useForm({ resolver: zodResolver(wordsSchema), defaultValues: { words: '' } });
  const submit = useSubmit(form, async ({ words }) => {
    await mark('question', words);
    onClose();
  });

  return (
    <Sheet title={t('library.askTitle')} holdsInput={form.formState.isDirty} onClose={onClose}>
      <FormText
        control={form.control}
        name="words"
        label={t('library.askLabel')}
        hint={t('library.askHint')}
        multiline
      />
      <ActionButton label={t('library.askConfirm')} action={submit} />
      <Notice tone="neutral" message={t('library.askNotUrgent', { hours })}>
        <CareTeamButton small variant="tinted" phones={provider} />
      </Notice>
    </Sheet>
  );
}
