import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { GroupLabel } from './GroupLabel';
import { Stack } from './layout';
import { OutOfDateNotice } from './OutOfDateNotice';
import { Pending, type Source } from './Pending';
import { RowGroupSlice } from './RowGroup';
import { ScreenFrame, useContentPadding } from './ScreenFrame';
import { usePullToRefresh } from './usePullToRefresh';

interface ListSource<Item> extends Source {
  data: Item[] | undefined;
  loadMore?: () => Promise<void>;
}

interface Props<Item> {
  source: ListSource<Item>;
  keyOf: (item: Item) => string;
  /** Neighbours with the same label stand together under it. */
  groupOf?: (item: Item) => string;
  renderItem: (item: Item, position: number) => ReactElement;
  /**
   * How the rows stand: apart, in one card a group as in a `RowGroup`, or touching under a close-set
   * header, where each draws its own part of a card.
   */
  layout?: 'apart' | 'grouped' | 'dense';
  /** Left out only for a list that cannot be empty. */
  empty?: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
}

// Rows are not spaced with `gap`, because the list goes blank if it is scrolled to a gap.
export const RowSpacing = styled.View`
  height: ${({ theme }) => theme.space.sm}px;
`;

/** A virtualised, paged list, with its loading, empty and failed states. */
export function ListScreen<Item>({
  source,
  keyOf,
  groupOf,
  renderItem,
  layout = 'apart',
  empty,
  header,
  footer,
}: Props<Item>): ReactElement {
  const { space } = useTheme();
  const { data, failure, loadMore } = source;
  const isGrouped = layout === 'grouped';
  const isDense = layout === 'dense';
  const isOutOfDate = data !== undefined && failure !== undefined;

  function renderInGroup({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const isInGroup = (neighbour: Item | undefined): boolean =>
      neighbour !== undefined && groupOf?.(neighbour) === groupOf?.(item);
    const isFirst = !isInGroup(data?.[index - 1]);
    const row = isGrouped ? (
      <RowGroupSlice isFirst={isFirst} isLast={!isInGroup(data?.[index + 1])}>
        {renderItem(item, index)}
      </RowGroupSlice>
    ) : (
      renderItem(item, index)
    );
    if (!groupOf || !isFirst) return row;
    return (
      <Stack $gap="xs" style={{ marginTop: isGrouped && index > 0 ? space.lg : space.xs }}>
        <GroupLabel>{groupOf(item)}</GroupLabel>
        {row}
      </Stack>
    );
  }

  const top = (
    <Stack $gap={isDense ? 'xxs' : 'md'}>
      {header}
      {isOutOfDate && <OutOfDateNotice failure={failure} />}
    </Stack>
  );
  return (
    <ScreenFrame footer={footer}>
      <FlatList
        focusable
        data={data}
        keyExtractor={keyOf}
        renderItem={renderInGroup}
        ListHeaderComponent={header || isOutOfDate ? top : null}
        ListHeaderComponentStyle={{ paddingBottom: isDense ? space.xs : space.sm }}
        ItemSeparatorComponent={layout === 'apart' ? RowSpacing : null}
        ListEmptyComponent={data ? empty : <Pending source={source} />}
        ListFooterComponent={loadMore && <Pending source={{ failure, refresh: loadMore }} />}
        onEndReached={() => void loadMore?.()}
        contentContainerStyle={[useContentPadding(), isDense && { paddingTop: space.sm }]}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(source.refresh)}
      />
    </ScreenFrame>
  );
}
