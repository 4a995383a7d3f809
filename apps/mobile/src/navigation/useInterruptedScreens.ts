import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '#store/hooks.ts';
import { onExpiry } from '#store/interruptedWork.ts';

/** Leads back to a form that held unsaved typing, or to a roster under way, when the sign-in expired. */
export function useInterruptedScreens(): void {
  const navigation = useNavigation();
  const { interruptedWork, rosterImport, session } = useStores();
  const { screens, typing } = interruptedWork;

  useEffect(
    () =>
      onExpiry(session, () => {
        const [, ...overTheTabs] = navigation.getState()?.routes ?? [];
        screens.push(...overTheTabs);
      }),
    [navigation, screens, session]
  );

  useEffect(() => {
    const interrupted = screens.splice(0);
    const isImporting = rosterImport.getState().roster !== null;
    if (typing.size === 0 && !isImporting) return;
    for (const { name, params } of interrupted) {
      navigation.dispatch(StackActions.push(name, params));
    }
  }, [navigation, rosterImport, screens, typing]);
}
