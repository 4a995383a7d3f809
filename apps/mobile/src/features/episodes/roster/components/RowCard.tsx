import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Checkbox } from '#components/ui/Checkbox.tsx';
import { Inline, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { canBeTicked, type RosterRow, type RowStatus } from '#store/rosterRows.ts';
import type { Tone } from '#theme/theme.ts';

export const STATUS_TONES: Record<RowStatus, Tone> = {
  refused: 'error',
  doubtful: 'warning',
  unconfirmed: 'warning',
  waiting: 'info',
  left_out: 'neutral',
  already_enrolled: 'neutral',
  ready: 'success',
  enrolled: 'success',
};

interface Props {
  row: RosterRow;
  /** What was read from the row, a line each. */
  details: string[];
  onToggle: () => void;
}

export function RowCard({ row, details, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const { space } = useTheme();
  const place = t('roster.row', { number: row.number });
  const name = row.name || t('roster.noName');
  return (
    <Card style={{ padding: 0 }}>
      <Inline style={{ gap: 0 }}>
        <Stack accessible $gap="xxs" style={{ flex: 1, padding: space.md }}>
          <Wrap $gap="xs">
            <Text variant="caption" ink="secondary">
              {place}
            </Text>
            <Badge tone={STATUS_TONES[row.status]} label={t(`roster.statuses.${row.status}`)} />
          </Wrap>
          <Text variant="strong">{name}</Text>
          {row.reasons.map((reason, index) => (
            <Text key={index}>{reason}</Text>
          ))}
          {details.length > 0 && (
            <Text variant="small" ink="secondary">
              {details.join('\n')}
            </Text>
          )}
        </Stack>
        {canBeTicked(row) && (
          <Checkbox label={`${place}, ${name}`} isChecked={row.isTicked} onPress={onToggle} />
        )}
      </Inline>
    </Card>
  );
}
