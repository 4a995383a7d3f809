import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MomentField } from '#components/ui/MomentField.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { SwitchRow } from '#components/ui/SwitchRow.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import type { ReminderSetting } from '#store/dailyReminder.ts';
import { useStores } from '#store/hooks.ts';

export function ReminderRows(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { setting, choose } = useStore(useStores().dailyReminder);

  // The picker needs a date too. On this one, no country changed its clocks.
  const time = new Date(2001, 0, 15, setting.hour, setting.minute);
  const change = (changes: Partial<ReminderSetting>): void => {
    choose({ ...setting, ...changes }).catch(() => showToast(t('common.unexpected'), 'error'));
  };

  return (
    <RowGroup label={t('reminders.title')}>
      <SwitchRow
        title={t('reminders.remindMe')}
        caption={t('reminders.remindMeCaption')}
        value={setting.isOn}
        onChange={(isOn) => change({ isOn })}
      />
      {setting.isOn && (
        <MomentField
          mode="time"
          label={t('reminders.time')}
          hint={t('reminders.timeHint')}
          value={time}
          onChange={(picked) => change({ hour: picked.getHours(), minute: picked.getMinutes() })}
        />
      )}
    </RowGroup>
  );
}
