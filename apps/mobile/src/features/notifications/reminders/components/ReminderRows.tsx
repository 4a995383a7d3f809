import { canMakeEntries } from '@mendalong/shared/rules/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '#components/ui/MomentField.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { SwitchRow } from '#components/ui/SwitchRow.tsx';
import { useProfile } from '#store/hooks.ts';
import { useReminderSetting } from '../useReminderSetting';

export function ReminderRows(): ReactElement {
  const { t } = useTranslation();
  const [setting, change] = useReminderSetting();
  const roles = useProfile()
    .spaces.filter(canMakeEntries)
    .map(({ role }) => role);
  const isReminded = roles.includes('patient') || setting.isOnAsCarer;

  // The picker needs a date too. On this one, no country changed its clocks.
  const time = new Date(2001, 0, 15, setting.hour, setting.minute);

  return (
    <RowGroup label={t('reminders.title')}>
      {roles.includes('carer') && (
        <SwitchRow
          title={t('reminders.asCarer')}
          caption={t('reminders.asCarerCaption')}
          value={setting.isOnAsCarer}
          onChange={(isOnAsCarer) => change({ isOnAsCarer })}
        />
      )}
      {isReminded && (
        <SwitchRow
          title={t('reminders.timed')}
          caption={t('reminders.timedCaption')}
          value={setting.isTimedOn}
          onChange={(isTimedOn) => change({ isTimedOn })}
        />
      )}
      {isReminded && (
        <SwitchRow
          title={t('reminders.remindMe')}
          caption={t('reminders.remindMeCaption')}
          value={setting.isOn}
          onChange={(isOn) => change({ isOn })}
        />
      )}
      {isReminded && setting.isOn && (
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
