import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface Leaving {
  /** Turns the screen's `LeaveGuard` off. */
  isLeaving: boolean;
  /** Goes back, or on to `next`. It does nothing if the user has left already. */
  leave: (next?: NavigationAction) => void;
}

/** Leaves a form once it is saved, so that its guard can stay on for as long as the save may fail. */
export function useLeaving(): Leaving {
  const navigation = useNavigation();
  const [action, setAction] = useState<NavigationAction>();
  useEffect(() => {
    if (action && navigation.isFocused()) navigation.dispatch(action);
  }, [action, navigation]);

  return {
    isLeaving: action !== undefined,
    leave: (next = CommonActions.goBack()) => setAction(next),
  };
}
