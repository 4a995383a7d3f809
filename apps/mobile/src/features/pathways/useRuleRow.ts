import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { rulePart } from '@mendalong/shared/rules/pathwayParts';
import type { ComponentProps } from 'react';
import type { Row } from '#components/ui/Row.tsx';
import { SEVERITY_LOOKS } from '#features/worklist/alerts/severityLooks.ts';
import { usePathwayWording } from './usePathwayWording';

/** A rule read back as a sentence, with the alert that it raises. */
export function useRuleRow(
  definition: PathwayDefinition
): (rule: AlertRule) => ComponentProps<typeof Row> {
  const wording = usePathwayWording();
  return (rule) => {
    const part = rulePart(definition, rule);
    return {
      ...SEVERITY_LOOKS[rule.severity],
      title: wording.title(part),
      caption: wording.kind(part),
    };
  };
}
