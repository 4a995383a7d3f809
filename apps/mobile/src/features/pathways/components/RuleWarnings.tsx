import type { PathwayChange } from '@mendalong/shared/contracts/drafts';
import { anyOf } from '@mendalong/shared/text/ruleWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { useFormat } from '#localization/useFormat.ts';

/** Warns of side effects that publishing has on a rule. Other parts have no warnings. */
export function RuleWarnings({ part }: { part: PathwayChange }): ReactElement[] {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { isRescored, unwatchedChoices = [], droppedThresholds = 0, restoredThresholds = 0 } = part;
  const warnings: string[] = [];

  if (unwatchedChoices.length > 0) {
    warnings.push(t('publishing.unwatchedChoices', { choices: anyOf(unwatchedChoices, language) }));
  } else if (isRescored) {
    warnings.push(t(part.choices ? 'publishing.choicesChanged' : 'publishing.rescored'));
  }
  if (droppedThresholds > 0) {
    warnings.push(t('publishing.droppedThresholds', { count: droppedThresholds }));
  }
  if (restoredThresholds > 0) {
    warnings.push(t('publishing.restoredThresholds', { count: restoredThresholds }));
  }

  return warnings.map((warning) => <Notice key={warning} tone="warning" message={warning} />);
}
