import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardQuestion } from './DiscardQuestion';
import { Sheet } from './Sheet';
import { useHoldInput } from './unsavedInput';

interface Props {
  when: boolean;
  /** For input that is also kept outside the screen, and has to be discarded with it. */
  onLeave?: () => void;
}

/** Asks before a screen is left with unsaved input. `useLeaving` gets a saved form past it. */
export function LeaveGuard({ when, onLeave }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeldBack(data.action));
  useHoldInput(when);

  if (!heldBack) return null;
  const leave = (): void => {
    setHeldBack(null);
    navigation.dispatch(heldBack);
    onLeave?.();
  };
  const stay = (): void => setHeldBack(null);
  return (
    <Sheet title={t('common.discardTitle')} onClose={stay}>
      <DiscardQuestion leave={leave} stay={stay} />
    </Sheet>
  );
}
