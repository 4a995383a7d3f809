import { firstNameOf } from '@mendalong/shared/rules/names';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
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
        <Sheet title={t('circle.leave.title', { name })} onClose={close}>
          <Text ink="secondary">{t('circle.leave.body', { name })}</Text>
          {question.unsentCount > 0 && (
            <Notice
              tone="warning"
              message={t('circle.leave.unsent', { count: question.unsentCount })}
            />
          )}
          <ActionButton
            tone="error"
            label={t(question.unsentCount > 0 ? 'circle.leave.anyway' : 'circle.leave.confirm')}
            action={leave}
          />
          <Button variant="tinted" label={t('circle.leave.stay')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
