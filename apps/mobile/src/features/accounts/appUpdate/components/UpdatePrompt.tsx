import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useIsSheetOpen } from '#components/ui/SheetQueue.tsx';
import { useConnection, useStores } from '#store/hooks.ts';

/**
 * Opens UpdateNeeded once no sheet is open and nothing is being typed. Only top-level screens
 * include it, so work on a deeper screen can be finished first.
 */
export function UpdatePrompt(): null {
  const navigation = useNavigation();
  const needsUpdate = useConnection((connection) => connection.needsUpdate);
  const holdsInput = useStore(useStores().unsavedInput, ({ holders }) => holders > 0);
  const isSheetOpen = useIsSheetOpen();
  const shouldOpen = needsUpdate && !holdsInput && !isSheetOpen;

  useFocusEffect(
    useCallback(() => {
      if (shouldOpen) navigation.navigate('UpdateNeeded');
    }, [navigation, shouldOpen])
  );
  return null;
}
