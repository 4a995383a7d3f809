import type { PathwayProblem } from '@mendalong/shared/contracts/drafts';
import type { ReactElement } from 'react';
import { Icon } from '#components/ui/Icon.tsx';
import { Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat, type Format } from '#localization/useFormat.ts';

const MOST_SUMS_NAMED = 12;

type Note = Pick<PathwayProblem, 'problem' | 'sums' | 'day' | 'excessKilobytes'>;

interface Props {
  problems: Note[];
}

export function ProblemNotes({ problems }: Props): ReactElement[] {
  const format = useFormat();

  return problems.map((note, position) => (
    <Inline key={position} $gap="xs">
      <Icon name="alert-circle" ink="error" size={18} />
      <Text variant="small" ink="error">
        {format.problem(note.problem, detailOf(note, format))}
      </Text>
    </Inline>
  ));
}

function detailOf({ sums = [], day, excessKilobytes }: Note, format: Format): string {
  if (excessKilobytes !== undefined) {
    const excess = `${format.number(excessKilobytes)} KB`;
    return day === undefined ? excess : `${excess} (${format.stageDay(day)})`;
  }
  if (day !== undefined) return format.stageDay(day);
  const named = sums.slice(0, MOST_SUMS_NAMED).map(format.number).join('; ');
  return sums.length > MOST_SUMS_NAMED ? `${named}…` : named;
}
