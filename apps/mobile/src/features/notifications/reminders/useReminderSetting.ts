import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '#components/ui/Toast.tsx';
import { useStores } from '#store/hooks.ts';
import type { ReminderSetting } from '#store/reminders.ts';

export function useReminderSetting(): [
  ReminderSetting,
  (changes: Partial<ReminderSetting>) => void,
] {
  const { t } = useTranslation();
  const showToast = useToast();
  const { reminders } = useStores();
  const setting = useStore(reminders, (state) => state.setting);

  const change = (changes: Partial<ReminderSetting>): void => {
    const { choose } = reminders.getState();
    choose(changes).catch(() => showToast(t('common.unexpected'), 'error'));
  };
  return [setting, change];
}
