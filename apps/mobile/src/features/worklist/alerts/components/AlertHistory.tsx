import type { Alert } from '@mendalong/shared/contracts/alerts';
import { firstSeen } from '@mendalong/shared/rules/alertRecord';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { AlertStep } from './AlertStep';

/** A longer history would push the alert's buttons out of sight. */
const LATEST_SHOWN = 4;

/** Each step that has been taken, oldest first. */
export function AlertHistory({ alert }: { alert: Alert }): ReactElement | null {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { history, hasWholeHistory } = alert;
  const first = firstSeen(alert);
  const hidden = showsAll ? [] : history.slice(0, -LATEST_SHOWN).filter((event) => event !== first);

  if (history.length === 0 && hasWholeHistory) return null;
  return (
    <Stack $gap="xs">
      {!hasWholeHistory && (
        <Text variant="small" ink="secondary">
          {t('alerts.partHistory')}
        </Text>
      )}
      {hidden.length > 0 && (
        <Button
          small
          variant="plain"
          label={t('alerts.showEarlier', { total: hidden.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {history.map(
        (event, position) =>
          !hidden.includes(event) && <AlertStep key={position} alert={alert} event={event} />
      )}
    </Stack>
  );
}
