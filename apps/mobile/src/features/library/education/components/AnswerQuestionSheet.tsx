import { zodResolver } from '@hookform/resolvers/zod';
import {
  wordsSchema,
  type ContentQuestion,
  type EducationItem,
} from '@mendalong/shared/contracts/library';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { QuestionAndAnswer } from '#features/library/components/QuestionAndAnswer.tsx';
import { PatientLanguageNotice } from '#features/people/components/PatientLanguageNotice.tsx';
import { useClientId } from '#hooks/useClientId.ts';
import { refusalCode } from '#services/api/apiError.ts';
import { answerQuestion, educationQuery } from '#services/api/library.ts';
import { sendUpdate } from '#services/api/updates.ts';
import { useCache, useProfile, useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useKeptData } from '#store/useServerData.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { WordingAsRead } from './WordingAsRead';

interface Props {
  enrolmentId: string;
  item: EducationItem;
  question: ContentQuestion;
  onClose: () => void;
}

export function AnswerQuestionSheet({ enrolmentId, item, question, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const showToast = useToast();
  const markStale = useCache((cache) => cache.markStale);
  const clientIdFor = useClientId();
  const { user } = useProfile();
  const { data: education = [] } = useKeptData(educationQuery(enrolmentId));
  const current =
    education.flatMap(({ questions }) => questions).find(({ id }) => id === question.id) ??
    question;
  const [wasTooLate, setTooLate] = useState(false);
  // The nurse's own answer does not count: its reply was lost, and sending it again succeeds.
  const isAnswered =
    wasTooLate || (current.answer !== null && current.answer.staffName !== user.name);

  async function answer(words: string): Promise<void> {
    try {
      await answerQuestion(api, enrolmentId, question.id, { words });
    } catch (error) {
      if (refusalCode(error) === 'already_answered') return setTooLate(true);
      throw error;
    }
    showToast(t(words === '' ? 'education.markedAnswered' : 'updates.answerSent'));
    onClose();
  }

  async function sendAsUpdate(body: string): Promise<void> {
    await sendUpdate(api, enrolmentId, {
      audience: 'patient',
      body,
      clientId: clientIdFor({ body }),
    });
    showToast(t('updates.updateSent'));
    onClose();
  }

  const form = useForm({ resolver: zodResolver(wordsSchema), defaultValues: { words: '' } });
  useKeptTyping(form, `answer to ${question.id}`);
  const hasWords = Boolean(useWatch({ control: form.control, name: 'words' })?.trim());
  const submit = useSubmit(form, ({ words }) =>
    (isAnswered ? sendAsUpdate(words) : answer(words)).finally(markStale)
  );
  const earlier = item.earlierEditions.find(({ edition }) => edition === question.edition);
  const wording = earlier ?? item;

  return (
    <Sheet title={item.title} holdsInput={form.formState.isDirty} onClose={onClose}>
      <QuestionAndAnswer question={current} />
      <PatientLanguageNotice enrolmentId={enrolmentId} />
      {item.isInLibrary ? (
        <FormText
          control={form.control}
          name="words"
          label={t('education.answerLabel')}
          hint={t('education.answerHint')}
          multiline
        />
      ) : (
        <Notice tone="warning" message={t('education.callInstead')} />
      )}
      {isAnswered ? (
        <>
          <Notice tone="info" message={t('education.answeredMeanwhile')} />
          <ActionButton label={t('education.sendAsUpdate')} disabled={!hasWords} action={submit} />
        </>
      ) : (
        <ActionButton
          label={t(hasWords ? 'updates.sendAnswer' : 'education.markAnswered')}
          action={submit}
        />
      )}
      {!wording.asRead && <GroupLabel>{t('education.whatTheySee')}</GroupLabel>}
      {earlier && <Notice tone="info" message={t('education.askedAboutEarlier')} />}
      <WordingAsRead wording={wording} />
    </Sheet>
  );
}
