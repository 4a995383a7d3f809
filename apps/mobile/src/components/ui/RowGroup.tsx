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

interface SliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row with its part of the card, for a virtualised list, where no view can hold a whole group. */
export function RowGroupSlice({ isFirst, isLast, children }: SliceProps): ReactElement {
  return (
    <Slice $isFirst={isFirst} $isLast={isLast}>
      <Slot $isFirst={isFirst}>{children}</Slot>
    </Slice>
  );
}

const Slice = styled.View<{ $isFirst: boolean; $isLast: boolean }>(
  ({ theme: { colors, radius, space }, $isFirst, $isLast }) => ({
    paddingLeft: space.md,
    paddingRight: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    ...($isFirst && {
      paddingTop: space.xs,
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    }),
    ...($isLast && {
      paddingBottom: space.xs,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    }),
  })
);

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
