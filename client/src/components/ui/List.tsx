import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';

import {gutter, layout} from './layout';

export type ListRef<Item> = FlashListRef<Item>;
export type VisibleRange = ReturnType<ListRef<unknown>['computeVisibleIndices']>;

interface Props<Item> {
  ref?: Ref<ListRef<Item>>;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty?: ReactElement;
  end?: ReactNode;
  onEndReached?: () => void;
  wide?: boolean;
  /** Rows touch each other and a phone's edges, as in a table. */
  flush?: boolean;
}

const keepScrollOffset = {disabled: true};

export function List<Item extends {id: string}>(props: Props<Item>): ReactElement {
  const {ref, items, renderItem, header, empty, end, onEndReached, wide, flush} = props;
  const column = wide ? layout.wideColumn : layout.column;
  return (
    <FlashList
      ref={ref}
      data={items}
      tabIndex={0}
      keyExtractor={({id}) => id}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row that is added at the top, or a new sort order, scrolls the list by itself.
      maintainVisibleContentPosition={keepScrollOffset}
      renderItem={({item}) => (
        <View style={[column, flush ? styles.flushItem : styles.item]}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        <View
          style={[column, styles.header, !header && styles.noHeader, flush && styles.flushHeader]}>
          {header}
        </View>
      }
      ListEmptyComponent={<View style={column}>{empty}</View>}
      ListFooterComponent={<View style={[column, styles.end]}>{end}</View>}
      // As on phones. The web's default is twice this, and a browser paints every mounted row.
      drawDistance={250}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingTop: gutter, paddingBottom: 12},
  noHeader: {paddingBottom: 0},
  flushHeader: {paddingTop: 8, paddingBottom: 4},
  flushItem: {paddingHorizontal: 0},
  item: {paddingBottom: 8},
  end: {paddingBottom: 24},
});
