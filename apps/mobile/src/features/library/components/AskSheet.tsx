import { zodResolver } from '@hookform/resolvers/zod';
import { wordsSchema, type LibraryItem } from '@mendalong/shared/contracts/library';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { FormText } from '../../../components/ui/formFields';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { useProfile } from '../../../store/hooks';
import { useSubmit } from '../../../store/useSubmit';
import { CallButton } from '../../help/components/CallButton';
import { useMark } from '../useMark';

interface Props {
  item: LibraryItem;
  onClose: () => void;
}

export function AskSheet({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { monitoringHours, careTeamPhone } = useProfile().provider;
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
      <Notice tone="neutral" message={t('library.askNotUrgent', { hours: monitoringHours })}>
        <CallButton small variant="tinted" phone={careTeamPhone} />
      </Notice>
    </Sheet>
  );
}
