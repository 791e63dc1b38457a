import {
  measureElement,
  observeElementRect,
  useVirtualizer,
  type Range,
} from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {View} from 'react-native';

import {mountedRows} from './mountedRows';
import {nothingInView, screensBeforeEnd, type VirtualListProps} from './virtualListProps';

const usualRowHeight = 80;

function Row<Item>({
  item,
  render,
}: {
  item: Item;
  render: (item: Item) => ReactElement;
}): ReactElement {
  return render(item);
}

/** Scrolling renders only the rows that it adds. */
const MemoisedRow = memo(Row) as typeof Row;

/**
 * Not FlashList, which in a browser forces a layout at every scroll, and reuses rows out of order,
 * so that Tab and screen readers jump about.
 */
export function VirtualList<Item extends {id: string}>(
  props: VirtualListProps<Item>,
): ReactElement {
  const {ref, items, renderItem, header, empty, footer, onEndReached} = props;
  const scroller = useRef<HTMLDivElement>(null);
  const firstRowHeight = useRef(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [focusedId, setFocusedId] = useState<string>();
  // eslint-disable-next-line react-hooks/incompatible-library -- It warns of React Compiler, which we do not use.
  const virtualizer = useVirtualizer({
    count: items.length,
    getItemKey: useCallback((index: number) => items[index]!.id, [items]),
    getScrollElement: () => scroller.current,
    // A right guess saves a second layout.
    estimateSize: () => firstRowHeight.current || usualRowHeight,
    // In a covered screen everything measures 0. The list keeps its last sizes, and so its place.
    observeElementRect: (list, onRect) =>
      observeElementRect(list, rect => rect.height > 0 && onRect(rect)),
    measureElement: (row, entry, list) => {
      const height = measureElement(row, entry, list);
      firstRowHeight.current ||= height;
      return height || list.measurementsCache[list.indexFromElement(row)]!.size;
    },
    rangeExtractor: useCallback(
      (range: Range) =>
        mountedRows(
          range,
          items.findIndex(({id}) => id === focusedId),
        ),
      [items, focusedId],
    ),
    scrollMargin: headerHeight,
    // New rows start out of sight, so a scroll need not wait for them.
    useFlushSync: false,
    directDomUpdates: true,
    directDomUpdatesMode: 'position',
  });
  const rows = virtualizer.getVirtualItems();
  useImperativeHandle(ref, () => ({
    visibleRange: () => virtualizer.range ?? nothingInView,
    scrollToTop: () => virtualizer.scrollToOffset(0),
  }));

  const {startIndex, endIndex} = virtualizer.range ?? nothingInView;
  const isNearEnd = items.length - 1 - endIndex < (endIndex - startIndex + 1) * screensBeforeEnd;
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, items]);

  return (
    <div ref={scroller} tabIndex={0} style={styles.scroller}>
      <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      <div ref={virtualizer.containerRef} style={styles.rows}>
        {rows.map(({key, index}) => (
          <div
            key={key}
            ref={virtualizer.measureElement}
            data-index={index}
            style={styles.row}
            onFocus={() => setFocusedId(items[index]!.id)}>
            <MemoisedRow item={items[index]!} render={renderItem} />
          </div>
        ))}
      </div>
      <View>
        {items.length === 0 && empty}
        {footer}
      </View>
    </div>
  );
}

const styles = {
  scroller: {
    flex: 1,
    overflowX: 'hidden',
    overflowY: 'auto',
    overflowAnchor: 'none',
    willChange: 'transform',
  },
  rows: {position: 'relative'},
  row: {
    position: 'absolute',
    width: '100%',
    display: 'flex',
    flexDirection: 'column',
    contain: 'layout',
  },
} satisfies Record<string, CSSProperties>;
