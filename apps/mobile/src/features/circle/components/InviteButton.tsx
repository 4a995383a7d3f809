import { CIRCLE_SIZE, type CircleMember } from '@mendalong/shared/contracts/circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { InviteCarerSheet } from './InviteCarerSheet';

/** Says that the circle is full before anything has been typed. */
export function InviteButton({ members }: { members: CircleMember[] }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'form' | 'full' | null>(null);
  const isFull = members.filter(({ invite }) => invite === null).length >= CIRCLE_SIZE;
  const close = (): void => setSheet(null);

  return (
    <>
      <Button
        icon="person-add-outline"
        label={t('circle.invite')}
        onPress={() => setSheet(isFull ? 'full' : 'form')}
      />
      {sheet === 'form' && <InviteCarerSheet onClose={close} />}
      {sheet === 'full' && (
        <Sheet title={t('circle.full')} onClose={close}>
          <Text ink="secondary">{t('circle.fullHelp')}</Text>
          <Button variant="tinted" label={t('spaces.understood')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
