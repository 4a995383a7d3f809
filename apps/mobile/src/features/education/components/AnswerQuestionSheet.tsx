import { zodResolver } from '@hookform/resolvers/zod';
import {
  wordsSchema,
  type ContentQuestion,
  type EducationItem,
} from '@mendalong/shared/contracts/library';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { FormText } from '../../../components/ui/formFields';
import { GroupLabel } from '../../../components/ui/GroupLabel';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { useToast } from '../../../components/ui/Toast';
import { answerQuestion } from '../../../services/api/library';
import { useCache, useStores } from '../../../store/hooks';
import { useKeptTyping } from '../../../store/useKeptTyping';
import { useSubmit } from '../../../store/useSubmit';
import { QuestionAndAnswer } from '../../library/components/QuestionAndAnswer';
import { Wording } from './Wording';

export interface AskedAbout {
  item: EducationItem;
  question: ContentQuestion;
}

interface Props extends AskedAbout {
  enrolmentId: string;
  onClose: () => void;
}

export function AnswerQuestionSheet({ enrolmentId, item, question, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const showToast = useToast();
  const markStale = useCache((cache) => cache.markStale);
  const form = useForm({ resolver: zodResolver(wordsSchema), defaultValues: { words: '' } });
  useKeptTyping(form, `answer to ${question.id}`);
  const hasWords = Boolean(useWatch({ control: form.control, name: 'words' })?.trim());
  const submit = useSubmit(form, async (answer) => {
    await answerQuestion(api, enrolmentId, question.id, answer).finally(markStale);
    showToast(t(hasWords ? 'updates.answerSent' : 'education.markedAnswered'));
    onClose();
  });
  const earlier = item.earlierEditions.find(({ edition }) => edition === question.edition);

  return (
    <Sheet title={item.title} holdsInput={form.formState.isDirty} onClose={onClose}>
      <QuestionAndAnswer question={question} />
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
      <ActionButton
        label={t(hasWords ? 'updates.sendAnswer' : 'education.markAnswered')}
        action={submit}
      />
      <GroupLabel>{t('education.whatTheySee')}</GroupLabel>
      {earlier && <Notice tone="info" message={t('education.askedAboutEarlier')} />}
      <Wording wording={earlier ?? item} />
    </Sheet>
  );
}
