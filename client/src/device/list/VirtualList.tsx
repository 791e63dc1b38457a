import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useImperativeHandle, useRef, type ReactElement} from 'react';

import {nothingInView, screensBeforeEnd, type VirtualListProps} from './virtualListProps';

const keepScrollOffset = {disabled: true};

export function VirtualList<Item extends {id: string}>(
  props: VirtualListProps<Item>,
): ReactElement {
  const {ref, items, renderItem, header, empty, footer, onEndReached} = props;
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({
    visibleRange: () => list.current?.computeVisibleIndices() ?? nothingInView,
    scrollToTop: () => list.current?.scrollToOffset({offset: 0, animated: false}),
  }));
  return (
    <FlashList
      ref={list}
      data={items}
      tabIndex={0}
      keyExtractor={({id}) => id}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row that is added at the top, or a new sort order, scrolls the list by itself.
      maintainVisibleContentPosition={keepScrollOffset}
      renderItem={({item}) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={screensBeforeEnd}
    />
  );
}
