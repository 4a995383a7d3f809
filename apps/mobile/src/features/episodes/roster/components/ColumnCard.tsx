import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import {
  rosterFieldSchema,
  type Roster,
  type RosterColumn,
} from '@mendalong/shared/contracts/rosters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import type { Option } from '#components/ui/Choice.tsx';
import { SelectField } from '#components/ui/SelectField.tsx';
import { columnKey, samplesOf } from '../columns';

interface Props {
  roster: Roster;
  position: number;
  pathway: PathwaySummary;
  onChange: (column: RosterColumn) => void;
}

export function ColumnCard({ roster, position, pathway, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const choices = useColumnChoices(pathway);
  const samples = samplesOf(roster, position);
  return (
    <Card>
      <SelectField
        label={roster.headings[position] || t('roster.column', { number: position + 1 })}
        hint={samples.length > 0 ? samples.join(' · ') : t('roster.emptyColumn')}
        options={choices.map(({ value, label }) => ({ value: columnKey(value), label }))}
        value={columnKey(roster.columns[position] ?? null)}
        onChange={(key) =>
          onChange(choices.find(({ value }) => columnKey(value) === key)?.value ?? null)
        }
      />
    </Card>
  );
}

function useColumnChoices({ options = [], targets = [] }: PathwaySummary): Option<RosterColumn>[] {
  const { t } = useTranslation();
  return [
    { value: null, label: t('roster.leaveOut') },
    ...rosterFieldSchema.options.map<Option<RosterColumn>>((field) => ({
      value: { kind: 'field', field },
      label: t(`roster.fields.${field}`),
    })),
    ...options.map<Option<RosterColumn>>(({ id, label }) => ({
      value: { kind: 'option', optionId: id },
      label,
    })),
    ...targets.map<Option<RosterColumn>>(({ field, label }) => ({
      value: { kind: 'target', field },
      label,
    })),
  ];
}
