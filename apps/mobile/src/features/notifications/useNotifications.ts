import type { PushTarget } from '@mendalong/shared/contracts/pushes';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppLock, useProfile, useSpace, useStores } from '#store/hooks.ts';

const HOME = { screen: 'home' } as const;
const UNSENT_ENTRIES = { screen: 'unsentEntries' } as const;

// Screens are pushed, because navigating would reuse one that is open for another patient or
// update, with whatever has been typed into it.

/** Asks to show notifications, and opens the screen of one that is tapped. */
export function useStaffNotifications(): void {
  const navigation = useNavigation();
  const { notifications, unsavedInput } = useStores();
  const target = useTappedTarget();
  usePermissionPrompt();

  useEffect(() => {
    if (!target) return;
    const { askBefore } = unsavedInput.getState();
    notifications.setState({ tap: null });
    if (target.screen === 'patient') {
      navigation.dispatch(StackActions.push('PatientDetail', { enrolmentId: target.enrolmentId }));
    } else if (target.screen === 'update') {
      const { enrolmentId, updateId } = target;
      navigation.dispatch(StackActions.push('PatientThread', { enrolmentId, updateId }));
    } else if (target.screen === 'availability') {
      navigation.navigate('Availability');
    } else {
      askBefore(() => navigation.navigate('StaffTabs', { screen: 'Dashboard' }, { pop: true }));
    }
  }, [navigation, notifications, target, unsavedInput]);
}

/** The same for a patient or a carer, whose notification or link may be about another of their spaces. */
export function useMemberNotifications(): void {
  const navigation = useNavigation();
  const { notifications, session, unsavedInput } = useStores();
  const { spaces } = useProfile();
  const { enrolmentId } = useSpace();
  const target = useTappedTarget();
  usePermissionPrompt();

  useEffect(() => {
    if (!target) return;
    const { askBefore } = unsavedInput.getState();
    const { tap } = notifications.getState();
    const space = spaces.find((own) =>
      tap?.link
        ? own.enrolmentId.startsWith(tap.link.spacePrefix)
        : 'enrolmentId' in target && own.enrolmentId === target.enrolmentId
    );
    notifications.setState({ tap: null });
    if (space && space.enrolmentId !== enrolmentId) {
      askBefore(() => {
        // Switching spaces mounts a new navigator, so the tap is put back for it to handle.
        session.getState().chooseSpace(space.enrolmentId);
        notifications.setState({ tap });
      });
    } else if (target.screen === 'unsentEntries') {
      navigation.navigate('UnsentEntries');
    } else if (space && target.screen === 'update') {
      navigation.dispatch(StackActions.push('UpdateThread', { updateId: target.updateId }));
    } else if (space && target.screen === 'libraryItem') {
      const { itemId, kind } = target;
      navigation.dispatch(StackActions.push('LibraryItem', { itemId, kind }));
    } else {
      const screen = tap?.link?.tab === 'updates' ? 'Updates' : 'Today';
      askBefore(() => navigation.navigate('MemberTabs', { screen }, { pop: true }));
    }
  }, [enrolmentId, navigation, notifications, session, spaces, target, unsavedInput]);
}

/** A reminder, a link, or a push that was left over from another account, has no screen of its own. */
function useTappedTarget(): PushTarget | typeof HOME | typeof UNSENT_ENTRIES | null {
  const { user } = useProfile();
  const tap = useStore(useStores().notifications, (state) => state.tap);
  const isLocked = useAppLock((lock) => lock.isLocked);
  if (!tap || isLocked) return null;
  if (tap.isOnUrgentUnsent) return UNSENT_ENTRIES;
  return tap.push?.userId === user.id ? tap.push.target : HOME;
}

function usePermissionPrompt(): void {
  const { notifications } = useStores();
  useEffect(() => {
    void notifications.getState().askPermission();
  }, [notifications]);
}
