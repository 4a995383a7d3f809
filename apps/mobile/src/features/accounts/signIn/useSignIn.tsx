import type { LoginReply, SignedIn } from '@mendalong/shared/contracts/auth';
import type { Branding } from '@mendalong/shared/contracts/profile';
import { useRef, useState, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { refusalCode } from '#services/api/apiError.ts';
import type { ApiClient } from '#services/api/client.ts';
import { useStores } from '#store/hooks.ts';
import type { Action } from '#store/useAction.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { BirthDateSheet } from './components/BirthDateSheet';

interface Answers {
  providerId?: string;
  dateOfBirth?: string;
}

/** The server asks for the provider when the details fit an account at more than one. */
type Question =
  { about: 'provider'; providers: Branding[] } | { about: 'birthDate'; providerId?: string };

interface SignIn {
  submit: Action;
  /** Asks for the provider or date of birth if the server needs it, and then submits again. */
  questionSheet: ReactElement;
}

/** Sends any form that ends in being signed in. */
export function useSignIn<Typed extends FieldValues, Request extends Answers>(
  form: UseFormReturn<Typed, unknown, Request>,
  send: (api: ApiClient, request: Request) => Promise<LoginReply>,
  onSignedIn?: () => void
): SignIn {
  const { t } = useTranslation();
  const { api, session } = useStores();
  const [question, setQuestion] = useState<Question | null>(null);
  const nextAnswers = useRef<Answers>({});

  async function enter(signedIn: SignedIn): Promise<void> {
    const { profile, begin, replaceToken } = session.getState();
    if (profile?.user.id === signedIn.profile.user.id) await replaceToken(signedIn.token);
    else await begin(signedIn);
    onSignedIn?.();
  }

  const submit = useSubmit(form, async (request) => {
    const answers = nextAnswers.current;
    nextAnswers.current = {};
    const language = session.getState().chosenLanguage;
    try {
      const reply = await send(api, { ...request, ...answers, language });
      if (reply.outcome === 'signed_in') await enter(reply);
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
        <Sheet title={t('signIn.chooseProvider')} onClose={close}>
          {question.providers.map(({ id, name }) => (
            <Row
              key={id}
              icon="business-outline"
              title={name}
              onPress={() => submitWith({ providerId: id })}
            />
          ))}
        </Sheet>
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
