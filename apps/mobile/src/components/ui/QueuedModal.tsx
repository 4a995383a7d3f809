import type { ReactElement, ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the one place that opens a modal.
import { Modal, Platform, type ModalProps } from 'react-native';
import { Coverable } from './Cover';
import { useSheetTurn } from './SheetQueue';

interface Props extends Pick<ModalProps, 'transparent' | 'onShow'> {
  label: string;
  /** Android's back button. */
  onClose: () => void;
  /** Never another modal: asked to close both, iOS closes only the inner one. */
  children: ReactNode;
}

/** Use it in place of React Native's `Modal`. Mount it to open it, and it shows when its turn comes. */
export function QueuedModal({ label, onClose, children, ...modal }: Props): ReactElement | null {
  // A modal that is only hidden stays over the screen until iOS reports it closed, which may be never.
  if (!useSheetTurn()) return null;
  return (
    <Modal
      {...modal}
      statusBarTranslucent
      navigationBarTranslucent
      // While one fades in or out, iOS can neither close it nor open the next.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Coverable>{children}</Coverable>
    </Modal>
  );
}
