import type { PathwayProblem } from '@mendalong/shared/contracts/drafts';
import type { ReactElement } from 'react';
import { Icon } from '#components/ui/Icon.tsx';
import { Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

const MOST_SUMS_NAMED = 12;

interface Props {
  problems: Pick<PathwayProblem, 'problem' | 'sums' | 'day'>[];
}

export function ProblemNotes({ problems }: Props): ReactElement[] {
  const format = useFormat();

  return problems.map(({ problem, sums = [], day }, position) => {
    const named = sums.slice(0, MOST_SUMS_NAMED).map(format.number).join('; ');
    const more = sums.length > MOST_SUMS_NAMED ? '…' : '';
    const detail = day === undefined ? `${named}${more}` : format.stageDay(day);
    return (
      <Inline key={position} $gap="xs">
        <Icon name="alert-circle" ink="error" size={18} />
        <Text variant="small" ink="error">
          {format.problem(problem, detail)}
        </Text>
      </Inline>
    );
  });
}
