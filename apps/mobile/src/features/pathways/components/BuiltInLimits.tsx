import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { adviceIn } from '@mendalong/shared/rules/advice';
import { builtInLimitsFor } from '@mendalong/shared/rules/builtInLimits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useStores } from '#store/hooks.ts';
import { useRuleRow } from '../useRuleRow';

interface Props {
  definition: PathwayDefinition;
  /** Gets a new rule that begins as a copy of the limit. */
  onReplace: (copy: AlertRule) => void;
}

/** The limits that none of the pathway's own rules has replaced. */
export function BuiltInLimits({ definition, onReplace }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { device } = useStores();
  const ruleRow = useRuleRow(definition);
  const limits = builtInLimitsFor(definition.alertRules);
  if (limits.length === 0) return null;

  const replace = (limit: AlertRule): void =>
    onReplace({ ...limit, id: device.crypto.newId(), advice: adviceIn(language, limit) });

  return (
    <RowGroup label={t('thresholds.builtIn')}>
      <Text variant="small" ink="secondary">
        {t('pathways.builtInLimits')}
      </Text>
      {limits.map((limit) => (
        <Row key={limit.id} {...ruleRow(limit)} onPress={() => replace(limit)} />
      ))}
    </RowGroup>
  );
}
