import { firstNameOf } from '@mendalong/shared/rules/names';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useSpace, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { countUnsentIn, leaveSpace } from '../leaveSpace';

export function LeaveCircleButton(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const space = useSpace();
  const showToast = useToast();
  const [question, setQuestion] = useState<{ unsentCount: number } | null>(null);
  const name = firstNameOf(space.patientName);
  const close = (): void => setQuestion(null);

  const sendThenAsk = useAction(async () => {
    await stores.sender.sendNow();
    setQuestion({ unsentCount: countUnsentIn(stores, space) });
  });
  const leave = useAction(async () => {
    await leaveSpace(stores, space);
    showToast(t('circle.leave.done', { name }));
  });

  return (
    <>
      <ActionButton
        variant="tinted"
        tone="error"
        icon="exit-outline"
        label={t('circle.leave.button')}
        action={sendThenAsk}
      />
      {question && (
        <ConfirmSheet
          title={t('circle.leave.title', { name })}
          body={t('circle.leave.body', { name })}
          confirmLabel={t(
            question.unsentCount > 0 ? 'circle.leave.anyway' : 'circle.leave.confirm'
          )}
          cancelLabel={t('circle.leave.stay')}
          action={leave}
          onClose={close}
        >
          {question.unsentCount > 0 && (
            <Notice
              tone="warning"
              message={t('circle.leave.unsent', { count: question.unsentCount })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
