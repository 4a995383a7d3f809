import {
  CommonActions,
  useFocusEffect,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';

interface Leaving {
  /** Turns the screen's `LeaveGuard` off, which can thus stay on while a save may still fail. */
  isLeaving: boolean;
  /** Goes back, or on to `next`, as soon as this screen is the one in view. */
  leave: (next?: NavigationAction) => void;
}

/** Leaves a screen once the server has answered. By then, `goBack` might close another one. */
export function useLeaving(): Leaving {
  const navigation = useNavigation();
  const [action, setAction] = useState<NavigationAction>();
  useFocusEffect(
    useCallback(() => {
      if (action) navigation.dispatch(action);
    }, [action, navigation])
  );

  return {
    isLeaving: action !== undefined,
    leave: (next = CommonActions.goBack()) => setAction(next),
  };
}
