import type { ReactElement } from 'react';
import { WithOfferedPathways } from '#features/episodes/enrolling/components/WithOfferedPathways.tsx';
import { ColumnsStep } from '../components/ColumnsStep';
import { DateOrderStep } from '../components/DateOrderStep';
import { FileStep } from '../components/FileStep';
import { OutcomeStep } from '../components/OutcomeStep';
import { PreviewStep } from '../components/PreviewStep';
import { useRosterImport } from '../useRosterImport';

/** Opens on the step that the import has reached. */
export function ImportRosterScreen(): ReactElement {
  const { roster, dateQuestion, rows, isConfirmed } = useRosterImport();
  if (!roster) {
    return (
      <WithOfferedPathways>{(pathways) => <FileStep pathways={pathways} />}</WithOfferedPathways>
    );
  }
  if (dateQuestion) return <DateOrderStep roster={roster} question={dateQuestion} />;
  if (!rows) return <ColumnsStep roster={roster} />;
  if (!isConfirmed) return <PreviewStep roster={roster} rows={rows} />;
  return <OutcomeStep rows={rows} />;
}
