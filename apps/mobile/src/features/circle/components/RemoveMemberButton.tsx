import type { CircleMember } from '@mendalong/shared/contracts/circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { removeCarer } from '#services/api/circle.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useReloadCircle } from '../useReloadCircle';

/** Revokes a member, or cancels the invite of someone who has not joined. */
export function RemoveMemberButton({ member }: { member: CircleMember }): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { enrolmentId } = useSpace();
  const showToast = useToast();
  const reload = useReloadCircle();
  const [isAsking, setAsking] = useState(false);
  const { name } = member;
  const kind = member.invite ? 'cancel' : 'revoke';

  const remove = useAction(async () => {
    await removeCarer(api, enrolmentId, member.id);
    setAsking(false);
    showToast(t(`circle.${kind}.done`, { name }));
    await reload();
  });

  return (
    <>
      <Button
        small
        variant="plain"
        tone="error"
        label={t(`circle.${kind}.button`)}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t(`circle.${kind}.title`, { name })}
          body={t(`circle.${kind}.body`)}
          confirmLabel={t(`circle.${kind}.confirm`)}
          cancelLabel={t(`circle.${kind}.keep`)}
          action={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
