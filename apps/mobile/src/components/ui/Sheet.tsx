import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Stack } from './layout';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** While something is typed, closing asks first, and a stray tap or drag closes nothing. */
  holdsInput?: boolean;
  /** For a sheet of several steps, so that each starts scrolled to its top. */
  step?: string;
  /** Never another sheet: asked to close both, iOS closes only the inner one. */
  children: ReactNode;
}

/** A bottom sheet. Mount it to open it. */
export function Sheet({ title, onClose, holdsInput = false, step, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  function toggleQuestion(): void {
    Keyboard.dismiss();
    setAsking(!isAsking);
  }

  return (
    <SheetFrame
      title={isAsking ? t('common.discardTitle') : title}
      step={step}
      onClose={holdsInput ? toggleQuestion : onClose}
      onDismiss={holdsInput ? () => Keyboard.dismiss() : onClose}
    >
      {isAsking && (
        <>
          <Text ink="secondary">{t('common.discardBody')}</Text>
          <Button tone="error" label={t('common.discard')} onPress={onClose} />
          <Button
            variant="tinted"
            label={t('common.keepEditing')}
            onPress={() => setAsking(false)}
          />
        </>
      )}
      <Stack $gap="md" style={isAsking && { display: 'none' }}>
        {children}
      </Stack>
    </SheetFrame>
  );
}
