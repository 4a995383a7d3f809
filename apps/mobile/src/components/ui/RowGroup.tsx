import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card } from './Card';
import { GroupLabel } from './GroupLabel';
import { Stack } from './layout';

interface Props {
  label?: string;
  children: ReactNode;
}

/** Rows in one card, with a line between them. */
export function RowGroup({ label, children }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack $gap="xs">
      {label !== undefined && <GroupLabel>{label}</GroupLabel>}
      <Rows>
        {rows.map((row, position) => (
          <Slot key={row.key} $isFirst={position === 0}>
            {row}
          </Slot>
        ))}
      </Rows>
    </Stack>
  );
}

const Rows = styled(Card)`
  gap: 0;
  padding-top: ${({ theme }) => theme.space.xs}px;
  padding-bottom: ${({ theme }) => theme.space.xs}px;
`;

const Slot = styled.View<{ $isFirst: boolean }>`
  min-height: ${({ theme }) => theme.size.row}px;
  padding: ${({ theme }) => theme.space.xs}px 0;
  justify-content: center;
  border-top-width: ${({ $isFirst }) => ($isFirst ? 0 : 1)}px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;
