import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { rulePart, watchedBy } from '@mendalong/shared/rules/pathwayParts';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '../../components/ui/Row';
import { SEVERITY_LOOKS } from '../alerts/severityLooks';
import { usePathwayWording } from './usePathwayWording';

/** A rule read back as a sentence, with the alert that it raises. */
export function useRuleRow(
  definition: PathwayDefinition
): (rule: AlertRule) => ComponentProps<typeof Row> {
  const { t } = useTranslation();
  const wording = usePathwayWording();
  return (rule) => {
    const { assessment } = watchedBy(definition, rule.watch);
    const raises = t(`pathways.raises.${rule.severity}`);
    return {
      ...SEVERITY_LOOKS[rule.severity],
      title: wording.title(rulePart(definition, rule)),
      // Several assessments may ask the same question.
      caption:
        assessment && rule.watch.kind === 'answer' ? `${assessment.title} · ${raises}` : raises,
    };
  };
}
