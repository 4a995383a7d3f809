import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ButtonAction } from './ActionButton';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For a step that destroys nothing. */
  tone?: 'accent';
  action: ButtonAction;
  onClose: () => void;
  /** Warnings, shown under the body. */
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  tone,
  action,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text ink="secondary">{body}</Text>
      {children}
      <ActionButton tone={tone ?? 'error'} label={confirmLabel} action={action} />
      <Button variant="tinted" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
