import { zodResolver } from '@hookform/resolvers/zod';
import {
  contactOutcomeSchema,
  type ContactOutcome,
} from '@mendalong/shared/contracts/contactNotes';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Chips } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';
import { FormText, useBoundField } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useClientId } from '#hooks/useClientId.ts';
import { addContactNote, contactSummaryQuery } from '#services/api/contactNotes.ts';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { useCache, useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useKeptData, useServerData } from '#store/useServerData.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { noteOf, typedNoteSchema, type NoteForm } from '../typedNote';
import { useIsDue } from '../useIsDue';
import { EarlierFollowUps } from './EarlierFollowUps';
import { FollowUpFields } from './FollowUpFields';

interface Props {
  enrolmentId: string;
  firstWords?: string;
  onClose: () => void;
}

export function ContactNoteSheet({ enrolmentId, firstWords = '', onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const showToast = useToast();
  const idFor = useClientId();
  const isDue = useIsDue();
  const markStale = useCache((cache) => cache.markStale);
  const patient = useKeptData(patientDetailQuery(enrolmentId)).data;
  const toFollowUp = useServerData(contactSummaryQuery(enrolmentId)).data?.toFollowUp ?? [];

  const form: NoteForm = useForm({
    resolver: zodResolver(typedNoteSchema),
    defaultValues: {
      outcome: undefined,
      words: firstWords,
      followUp: 'none',
      date: '',
      time: '',
      followsUp: [],
    },
  });
  useKeptTyping(form, `contact note on ${enrolmentId}`);
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const outcomeField = useBoundField({ control: form.control, name: 'outcome' });

  // Speaking completes the follow-ups that are due now. A later one may be about something else.
  function chooseOutcome(chosen: ContactOutcome): void {
    if (chosen === outcome) return;
    outcomeField.onChange(chosen);
    const dueIds = toFollowUp.filter(({ followUp }) => isDue(followUp)).map(({ id }) => id);
    form.setValue('followsUp', chosen === 'spoke' ? dueIds : []);
  }

  const save = useSubmit(form, async (typed) => {
    const note = noteOf(typed);
    await addContactNote(api, enrolmentId, { ...note, id: idFor(note) }).finally(markStale);
    showToast(t('contactNotes.saved'));
    onClose();
  });

  return (
    <Sheet
      title={t('contactNotes.sheetTitle')}
      holdsInput={form.formState.isDirty}
      onClose={onClose}
    >
      {patient && <Text ink="secondary">{patient.name}</Text>}
      <Field label={t('contactNotes.outcome')} error={outcomeField.error}>
        <Chips
          label={t('contactNotes.outcome')}
          options={contactOutcomeSchema.options.map((value) => ({
            value,
            label: t(`contactNotes.outcomes.${value}`),
          }))}
          value={outcome}
          onChange={chooseOutcome}
        />
      </Field>
      <FormText
        control={form.control}
        name="words"
        label={t('contactNotes.words')}
        hint={t('contactNotes.wordsHint')}
        multiline
      />
      <FollowUpFields form={form} />
      <EarlierFollowUps form={form} notes={toFollowUp} />
      <ActionButton label={t('contactNotes.save')} action={save} />
    </Sheet>
  );
}
