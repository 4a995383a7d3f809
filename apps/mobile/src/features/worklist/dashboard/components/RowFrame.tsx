import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

interface Props {
  /** Patients with an unacknowledged high alert share the leading card, and all others a plain one. */
  isLeading: boolean;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of its card. The list is virtualised, so no card can wrap all of its rows. */
export function RowFrame({ isLeading, isFirst, isLast, children }: Props): ReactElement {
  const { colors, radius, space, tones } = useTheme();
  const outline = isLeading ? 2 : 1;
  const sides: ViewStyle = {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: isLeading ? tones.error.ink : colors.divider,
    borderLeftWidth: outline,
    borderRightWidth: outline,
  };
  const top: ViewStyle = {
    borderTopWidth: outline,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  };
  const bottom: ViewStyle = {
    borderBottomWidth: outline,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  };

  return (
    <View style={isLast && { paddingBottom: space.xs }}>
      <View style={[sides, isFirst && top, isLast && bottom]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const Divider = styled.View`
  height: 1px;
  margin-left: ${({ theme }) => theme.space.sm}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;
