import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnerCheck } from '#services/screenLock/screenLock.ts';
import { useAppLock, useProfile, useSession, useStores } from '#store/hooks.ts';
import { isStaffSession } from '#store/session.ts';
import { useAction, type Action } from '#store/useAction.ts';

/** Unlocks with the phone's biometrics or passcode. `outcome` is that of the last try. */
export function useUnlock(): { unlock: Action; outcome?: OwnerCheck } {
  const { t } = useTranslation();
  const { appLock, device } = useStores();
  const { user } = useProfile();
  const isStaff = useSession(isStaffSession);
  const isInFront = useAppLock((lock) => lock.leftAt === null);
  const [outcome, setOutcome] = useState<OwnerCheck>();
  const hasAsked = useRef(false);

  const unlock = useAction(async () => {
    const prompt = { title: t('appLock.prompt'), cancelLabel: t('common.cancel') };
    const needsPassword = isStaff && appLock.getState().hadNoPasscode;
    const checked = needsPassword ? 'noPasscode' : await device.screenLock.checkOwner(prompt);
    setOutcome(checked);
    if (checked === 'noPasscode' && isStaff) appLock.getState().noteNoPasscode();
    // Only its owner can remove a phone's passcode, and a patient must not be shut out for it.
    const endsOwnLock = checked === 'noPasscode' && !isStaff;
    if (checked === 'confirmed' || endsOwnLock) appLock.getState().unlock();
    if (endsOwnLock) await appLock.getState().choose(user.id, false);
  });

  // Only once, since the prompt itself leaves the app and returns. A patient's would cover Get help.
  const askStaffOnce = useEffectEvent(() => {
    if (!isStaff || hasAsked.current) return;
    hasAsked.current = true;
    unlock.run();
  });
  useEffect(() => {
    if (isInFront) askStaffOnce();
  }, [isInFront]);

  return { unlock, outcome };
}
