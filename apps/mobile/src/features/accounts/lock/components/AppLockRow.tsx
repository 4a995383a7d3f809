import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { SwitchRow } from '#components/ui/SwitchRow.tsx';
import type { OwnerCheck } from '#services/screenLock/screenLock.ts';
import { useAppLock, useProfile, useSession, useStores } from '#store/hooks.ts';
import { isStaffSession } from '#store/session.ts';
import { LOCKS_AFTER_MINUTES } from '#store/timeAway.ts';
import { useAction } from '#store/useAction.ts';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const isStaff = useSession(isStaffSession);
  if (!isStaff) return <AppLockSwitch />;
  return (
    <Row
      icon="lock-closed-outline"
      title={t('appLock.setting')}
      caption={t('appLock.alwaysOn', { minutes: LOCKS_AFTER_MINUTES })}
    />
  );
}

/** Turns on only after the phone has unlocked once, so that nobody is left with a lock they cannot open. */
function AppLockSwitch(): ReactElement {
  const { t } = useTranslation();
  const { appLock, device } = useStores();
  const { user } = useProfile();
  const isChosen = useAppLock((lock) => lock.isChosen);
  const [outcome, setOutcome] = useState<OwnerCheck>('confirmed');

  const change = useAction(async (isWanted: boolean) => {
    if (isWanted) {
      const prompt = { title: t('appLock.turnOnPrompt'), cancelLabel: t('common.cancel') };
      const checked = await device.screenLock.checkOwner(prompt);
      setOutcome(checked);
      if (checked !== 'confirmed') return;
    }
    await appLock.getState().choose(user.id, isWanted);
  });

  return (
    <Stack $gap="xs">
      <SwitchRow
        title={t('appLock.setting')}
        caption={t('appLock.settingCaption', { minutes: LOCKS_AFTER_MINUTES })}
        value={isChosen}
        onChange={change.run}
      />
      {outcome !== 'confirmed' && <Notice tone="info" message={t(`appLock.stillOff.${outcome}`)} />}
      {change.failure !== undefined && <Notice tone="error" message={change.failure} />}
    </Stack>
  );
}
