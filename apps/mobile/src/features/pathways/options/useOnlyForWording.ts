import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { OnlyFor } from '@mendalong/shared/contracts/patientOptions';
import { useTranslation } from 'react-i18next';

/** For example: "Only with: Left eye or Right eye". */
export function useOnlyForWording({
  options = [],
}: PathwayDefinition): (onlyFor: OnlyFor) => string {
  const { t } = useTranslation();
  const labelOf = (optionId: string): string =>
    options.find(({ id }) => id === optionId)?.label ?? t('pathways.removedSubject');

  return ({ match, optionIds }) => {
    const named = optionIds.map(labelOf).join(t('pathwayOptions.or')) || '—';
    return t(match === 'any' ? 'pathwayOptions.onlyWith' : 'pathwayOptions.onlyWithout', {
      options: named,
    });
  };
}
