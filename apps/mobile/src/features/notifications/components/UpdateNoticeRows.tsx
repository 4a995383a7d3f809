import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { SwitchRow } from '#components/ui/SwitchRow.tsx';
import { notificationSettingsQuery, saveNotificationSettings } from '#services/api/account.ts';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useServerData } from '#store/useServerData.ts';

export function UpdateNoticeRows(): ReactElement {
  const { t } = useTranslation();
  const { api, cache } = useStores();
  const settings = useServerData(notificationSettingsQuery());

  const change = useAction(async (isToldOfUpdates: boolean) => {
    await saveNotificationSettings(api, { isToldOfUpdates });
    cache.getState().markStale();
    await settings.refresh();
  });

  return (
    <RowGroup label={t('updates.title')}>
      {settings.data ? (
        <SwitchRow
          title={t('notifications.tellMe')}
          caption={t(change.isBusy ? 'common.saving' : 'notifications.tellMeCaption')}
          value={settings.data.isToldOfUpdates}
          onChange={change.run}
        />
      ) : (
        <Pending source={settings} />
      )}
      {change.failure !== undefined && <Notice tone="error" message={change.failure} />}
    </RowGroup>
  );
}
