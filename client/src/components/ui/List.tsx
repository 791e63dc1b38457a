import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {gutter, layout} from './layout';
import {VirtualList} from '../../device/list/VirtualList';
import {PlainView} from '../../device/list/plainViews';
import type {VirtualListProps} from '../../device/list/virtualListProps';

interface Props<Item> extends Omit<VirtualListProps<Item>, 'header' | 'empty' | 'footer'> {
  header?: ReactNode;
  empty?: ReactElement;
  end?: ReactNode;
  wide?: boolean;
  /** Rows touch each other and a phone's edges, as in a table. */
  flush?: boolean;
}

export function List<Item extends {id: string}>(props: Props<Item>): ReactElement {
  const {renderItem, header, empty, end, wide, flush, ...list} = props;
  const column = wide ? layout.wideColumn : layout.column;
  return (
    <VirtualList
      {...list}
      renderItem={item => (
        <PlainView style={[column, flush ? styles.flushItem : styles.item]}>
          {renderItem(item)}
        </PlainView>
      )}
      header={
        <View
          style={[column, styles.header, !header && styles.noHeader, flush && styles.flushHeader]}>
          {header}
        </View>
      }
      empty={<View style={column}>{empty}</View>}
      footer={<View style={[column, styles.end]}>{end}</View>}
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
