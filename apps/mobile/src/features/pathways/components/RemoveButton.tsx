import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '#components/ui/ConfirmButton.tsx';
import type { Action } from '#store/useAction.ts';

export type Removable =
  | 'stage'
  | 'task'
  | 'article'
  | 'video'
  | 'assessment'
  | 'question'
  | 'conversion'
  | 'rule'
  | 'option'
  | 'target';

export function RemoveButton({ kind, action }: { kind: Removable; action: Action }): ReactElement {
  const { t } = useTranslation();
  const label = t(`pathways.remove.${kind}`);
  return (
    <ConfirmButton
      icon="trash-outline"
      label={label}
      question={{
        title: label,
        body: t(kind === 'stage' ? 'pathways.removeStageBody' : 'pathways.removeBody'),
        confirmLabel: t('pathways.confirmRemove'),
        action,
      }}
    />
  );
}
