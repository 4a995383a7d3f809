import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import type { Action } from '#store/useAction.ts';

export type Removable =
  'stage' | 'task' | 'article' | 'video' | 'assessment' | 'question' | 'conversion' | 'rule';

export function RemoveButton({ kind, action }: { kind: Removable; action: Action }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const label = t(`pathways.remove.${kind}`);
  return (
    <>
      <Button
        variant="plain"
        tone="error"
        icon="trash-outline"
        label={label}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={label}
          body={t(kind === 'stage' ? 'pathways.removeStageBody' : 'pathways.removeBody')}
          confirmLabel={t('pathways.confirmRemove')}
          action={action}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
