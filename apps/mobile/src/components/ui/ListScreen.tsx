import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Stack } from './layout';
import { OutOfDateNotice } from './OutOfDateNotice';
import { Pending, type Source } from './Pending';
import { ScreenFrame, useContentPadding } from './ScreenFrame';
import { usePullToRefresh } from './usePullToRefresh';

interface ListSource<Item> extends Source {
  data: Item[] | undefined;
  loadMore?: () => Promise<void>;
}

interface Props<Item> {
  source: ListSource<Item>;
  keyOf: (item: Item) => string;
  /** `previous` lets an item begin a new group with a heading. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised, paged list, with its loading, empty and failed states. */
export function ListScreen<Item>({
  source,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
}: Props<Item>): ReactElement {
  const { space } = useTheme();
  const { data, failure, loadMore } = source;
  const isOutOfDate = data !== undefined && failure !== undefined;

  // A row that moves while the list is being paged arrives twice.
  const items = useMemo(
    () => [...new Map(data?.map((item) => [keyOf(item), item])).values()],
    [data, keyOf]
  );

  const top = (
    <Stack $gap="md">
      {header}
      {isOutOfDate && <OutOfDateNotice failure={failure} />}
    </Stack>
  );
  return (
    <ScreenFrame footer={footer}>
      <FlatList
        focusable
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, items[index - 1])}
        ListHeaderComponent={header || isOutOfDate ? top : null}
        ListEmptyComponent={data ? empty : <Pending source={source} />}
        ListFooterComponent={loadMore && <Pending source={{ failure, refresh: loadMore }} />}
        onEndReached={() => void loadMore?.()}
        contentContainerStyle={[useContentPadding(), { gap: space.sm }]}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(source.refresh)}
      />
    </ScreenFrame>
  );
}
