import type { Results, ResultsQuery } from '@mendalong/shared/contracts/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { Figure, ShareFigure } from './Figure';

interface Props {
  results: Results;
  span: ResultsQuery;
}

export function TakingPart({ results, span: { from, to } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, joined, adherencePct, understood } = results;
  const adherence = adherencePct.value;

  function describeSpan(): string {
    if (from && to) {
      return t('results.started.between', { from: format.date(from), to: format.date(to) });
    }
    if (from) return t('results.started.from', { from: format.date(from) });
    if (to) return t('results.started.until', { to: format.date(to) });
    return t('results.started.any');
  }

  return (
    <RowGroup label={t('results.takingPart', { date: format.date(today) })}>
      <Figure
        label={t('results.enrolled')}
        value={format.number(joined.of)}
        basis={describeSpan()}
      />
      <ShareFigure label={t('results.joined')} share={joined} among="enrolled" />
      <Figure
        label={t('results.adherence')}
        value={format.percent(adherence === null ? null : Math.round(adherence))}
        basis={t('results.adherenceBasis', { count: adherencePct.of })}
        fraction={adherence === null ? undefined : adherence / 100}
      />
      <ShareFigure label={t('results.understood')} share={understood} among="released" />
    </RowGroup>
  );
}
