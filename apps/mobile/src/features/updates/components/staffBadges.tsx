import type { Update } from '@mendalong/shared/contracts/updates';
import { hasStaffWords } from '@mendalong/shared/rules/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';

export function NeedsAnswerBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="info" icon="chatbubble-ellipses" label={t('updates.needsAnswer')} />;
}

/** Who may read the update, and who has. */
export function ReadershipBadges({ update }: { update: Update }): ReactElement {
  const { t } = useTranslation();
  const { carerName } = update;
  return (
    <>
      {hasStaffWords(update) && <ReadBadge update={update} />}
      {update.audience === 'patient' && (
        <Badge
          icon="lock-closed-outline"
          label={
            carerName ? t('updates.patientAnd', { name: carerName }) : t('updates.patientOnly')
          }
        />
      )}
    </>
  );
}

function ReadBadge({ update }: { update: Update }): ReactElement {
  const { t } = useTranslation();
  const names = update.readBy.map((reader) => reader.name).join(', ');
  return names === '' ? (
    <Badge icon="mail-outline" label={t('updates.notRead')} />
  ) : (
    <Badge tone="success" icon="checkmark-done" label={t('updates.readBy', { names })} />
  );
}
