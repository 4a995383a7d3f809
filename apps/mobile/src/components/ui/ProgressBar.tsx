import type { ReactElement } from 'react';
import styled from 'styled-components/native';

interface Props {
  label: string;
  fraction: number;
}

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: Props): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  border-radius: 4px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Bar = styled.View`
  height: 8px;
  background-color: ${({ theme }) => theme.tones.accent.ink};
`;
