import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {gutter, layout} from './layout';

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty?: ReactElement;
  end?: ReactNode;
  onEndReached?: () => void;
  wide?: boolean;
}

const keepScrollOffset = {disabled: true};

export function List<Item extends {id: string}>(props: Props<Item>): ReactElement {
  const {items, renderItem, header, empty, end, onEndReached, wide} = props;
  const column = wide ? layout.wideColumn : layout.column;
  return (
    <FlashList
      data={items}
      tabIndex={0}
      keyExtractor={({id}) => id}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row that is added at the top, or a new sort order, scrolls the list by itself.
      maintainVisibleContentPosition={keepScrollOffset}
      renderItem={({item}) => <View style={[column, styles.item]}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <View style={[column, styles.header, !header && styles.noHeader]}>{header}</View>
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
  item: {paddingBottom: 8},
  end: {paddingBottom: 24},
});
