import {
  CommonActions,
  useFocusEffect,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';

interface Leaving {
  /** True once `leave` is called. Turn `LeaveGuard` off with it, so that a failed save is still guarded. */
  isLeaving: boolean;
  /** Goes back, or on to `next`, as soon as this screen is the one in view. */
  leave: (next?: NavigationAction) => void;
}

/** Leaves a screen after the server answers. A plain `goBack` could close one that has opened since. */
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
