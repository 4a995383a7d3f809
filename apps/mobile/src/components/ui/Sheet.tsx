import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DiscardQuestion } from './DiscardQuestion';
import { Stack } from './layout';
import { SheetFrame } from './SheetFrame';
import { UnsavedInputContext, useHoldInput } from './unsavedInput';

interface Props {
  title: string;
  onClose: () => void;
  /** While something is typed, closing asks first, and a stray tap or drag closes nothing. */
  holdsInput?: boolean;
  /** For a sheet of several steps, so that each starts scrolled to its top. */
  step?: string;
  /** Never another sheet: asked to close both, iOS closes only the inner one. */
  children?: ReactNode;
}

/** A bottom sheet. Mount it to open it. */
export function Sheet({ title, onClose, holdsInput = false, step, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { question: interruption } = useContext(UnsavedInputContext);
  const ownQuestion = isAsking ? { leave: onClose, stay: () => setAsking(false) } : null;
  const question = interruption ?? ownQuestion;
  useHoldInput(holdsInput);

  function ask(): void {
    Keyboard.dismiss();
    setAsking(true);
  }

  return (
    <SheetFrame
      title={question ? t('common.discardTitle') : title}
      step={step}
      onClose={question?.stay ?? (holdsInput ? ask : onClose)}
      onDismiss={holdsInput || question ? () => Keyboard.dismiss() : onClose}
    >
      {question && (
        <DiscardQuestion
          {...question}
          body={interruption ? t('common.interruptBody') : undefined}
        />
      )}
      <Stack $gap="md" style={question && { display: 'none' }}>
        {children}
      </Stack>
    </SheetFrame>
  );
}
