import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Stack } from './layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/** Something in a form that may be right, but is more often a slip. */
export interface Doubt {
  message: string;
  /** Shown under the message, to help the user decide. */
  evidence?: ReactNode;
}

interface Question {
  doubts: Doubt[];
  resolve: (isMeant: boolean) => void;
}

interface DoubleCheck {
  /** Resolves to whether the form is to be sent. With no doubt it asks nothing. */
  ask: (doubts: (Doubt | null)[]) => Promise<boolean>;
  sheet: ReactElement | null;
}

/** Puts all the doubts about a form in one question, before it is sent. */
export function useDoubleCheck(confirmLabel: string): DoubleCheck {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<Question | null>(null);

  function ask(candidates: (Doubt | null)[]): Promise<boolean> {
    const doubts = candidates.filter((doubt) => doubt !== null);
    if (doubts.length === 0) return Promise.resolve(true);
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ doubts, resolve }));
  }

  function answer(isMeant: boolean): void {
    question?.resolve(isMeant);
    setQuestion(null);
  }

  const sheet = question && (
    <Sheet title={t('doubleCheck.title')} onClose={() => answer(false)}>
      {question.doubts.map(({ message, evidence }) => (
        <Stack key={message}>
          <Notice tone="warning" message={message} />
          {evidence}
        </Stack>
      ))}
      <Button label={t('doubleCheck.keepEditing')} onPress={() => answer(false)} />
      <Button variant="tinted" label={confirmLabel} onPress={() => answer(true)} />
    </Sheet>
  );
  return { ask, sheet };
}
