import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '#components/ui/ConfirmButton.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import type { Action } from '#store/useAction.ts';

export type Removable =
  | 'stage'
  | 'task'
  | 'article'
  | 'video'
  | 'assessment'
  | 'question'
  | 'conversion'
  | 'scale'
  | 'rule'
  | 'option'
  | 'target'
  | 'keyMeasure';

interface Props {
  kind: Removable;
  action: Action;
  /** The names of what relies on the item. */
  dependents?: string[];
}

export function RemoveButton({ kind, action, dependents = [] }: Props): ReactElement {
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
        children: dependents.length > 0 && (
          <Notice tone="warning" message={t('assessmentForms.dependents')}>
            {dependents.map((name, position) => (
              <Text key={position} variant="label">
                {name}
              </Text>
            ))}
          </Notice>
        ),
      }}
    />
  );
}
