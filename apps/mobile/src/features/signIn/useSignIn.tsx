import type { LoginReply } from '@mendalong/shared/contracts/auth';
import type { Branding } from '@mendalong/shared/contracts/profile';
import { useRef, useState, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { refusalCode } from '../../services/api/apiError';
import type { ApiClient } from '../../services/api/client';
import { useSession, useStores } from '../../store/hooks';
import type { Action } from '../../store/useAction';
import { useSubmit } from '../../store/useSubmit';
import { BirthDateSheet } from './components/BirthDateSheet';
import { ProviderSheet } from './components/ProviderSheet';

interface Answers {
  providerId?: string;
  dateOfBirth?: string;
}

type Question =
  { about: 'provider'; providers: Branding[] } | { about: 'birthDate'; providerId?: string };

interface SignIn {
  submit: Action;
  /** There while the server has a further question. Answering it sends the form again. */
  questionSheet: ReactElement;
}

/** Sends any form that ends in being signed in. */
export function useSignIn<Typed extends FieldValues, Request extends Answers>(
  form: UseFormReturn<Typed, unknown, Request>,
  send: (api: ApiClient, request: Request) => Promise<LoginReply>
): SignIn {
  const { api } = useStores();
  const begin = useSession((session) => session.begin);
  const [question, setQuestion] = useState<Question | null>(null);
  const nextAnswers = useRef<Answers>({});

  const submit = useSubmit(form, async (request) => {
    const answers = nextAnswers.current;
    nextAnswers.current = {};
    try {
      const reply = await send(api, { ...request, ...answers });
      if (reply.outcome === 'signed_in') await begin(reply);
      else setQuestion({ about: 'provider', providers: reply.providers });
    } catch (error) {
      if (refusalCode(error) !== 'birth_date_needed') throw error;
      setQuestion({ about: 'birthDate', providerId: answers.providerId });
    }
  });

  const close = (): void => setQuestion(null);

  function submitWith(answers: Answers): void {
    close();
    nextAnswers.current = answers;
    submit.run();
  }

  const questionSheet = (
    <>
      {question?.about === 'provider' && (
        <ProviderSheet
          providers={question.providers}
          onChoose={(providerId) => submitWith({ providerId })}
          onClose={close}
        />
      )}
      {question?.about === 'birthDate' && (
        <BirthDateSheet
          onAnswer={({ dateOfBirth }) =>
            submitWith({ providerId: question.providerId, dateOfBirth })
          }
          onClose={close}
        />
      )}
    </>
  );
  return { submit, questionSheet };
}
