import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { countsFromProcedure } from '@mendalong/shared/rules/procedureTasks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fold } from '#components/ui/Fold.tsx';
import { SwitchRow } from '#components/ui/SwitchRow.tsx';
import { TimeField } from '#components/ui/TimeField.tsx';
import { useFormat } from '#localization/useFormat.ts';
import type { SamplePatient } from './previewDay';

interface Props {
  definition: PathwayDefinition;
  value: SamplePatient;
  onChange: (patient: SamplePatient) => void;
}

/** Not shown for a pathway that is the same for every patient. */
export function SamplePatientFields({ definition, value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { options = [], taskTemplates } = definition;
  const { procedureTime, optionIds } = value;
  const needsTime = taskTemplates.some(countsFromProcedure);
  if (!needsTime && options.length === 0) return null;

  const labels = options.filter(({ id }) => optionIds.includes(id)).map(({ label }) => label);
  const summary = [
    needsTime && t('rehearsal.procedureAt', { time: format.clockTime(procedureTime) }),
    options.length > 0 && (labels.join(', ') || t('rehearsal.noOptions')),
  ];

  function answer(optionId: string, isYes: boolean): void {
    const others = optionIds.filter((id) => id !== optionId);
    onChange({ ...value, optionIds: isYes ? [...others, optionId] : others });
  }

  return (
    <Fold title={t('rehearsal.samplePatient')} caption={summary.filter(Boolean).join(' · ')}>
      {needsTime && (
        <TimeField
          label={t('rehearsal.procedureTime')}
          value={procedureTime}
          onChange={(time) => onChange({ ...value, procedureTime: time })}
        />
      )}
      {options.map(({ id, label }) => (
        <SwitchRow
          key={id}
          title={label}
          value={optionIds.includes(id)}
          onChange={(isYes) => answer(id, isYes)}
        />
      ))}
    </Fold>
  );
}
