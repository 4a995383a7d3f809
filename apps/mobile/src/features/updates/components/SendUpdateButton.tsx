import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { SendUpdateSheet } from './SendUpdateSheet';

export function SendUpdateButton({ enrolmentId }: { enrolmentId: string }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <Button
      small
      variant="tinted"
      icon="paper-plane"
      label={t('updates.compose')}
      onPress={() =>
        openSheet((close) => <SendUpdateSheet enrolmentId={enrolmentId} onClose={close} />)
      }
    />
  );
}
