import type {ReactElement, Ref} from 'react';

export interface VisibleRange {
  startIndex: number;
  endIndex: number;
}

export const nothingInView: VisibleRange = {startIndex: 0, endIndex: -1};

export interface ListRef {
  visibleRange: () => VisibleRange;
  scrollToTop: () => void;
}

export interface VirtualListProps<Item> {
  ref?: Ref<ListRef>;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header: ReactElement;
  empty: ReactElement;
  footer: ReactElement;
  /** Called when less than `screensBeforeEnd` of rows are left below the view. */
  onEndReached?: () => void;
}

export const screensBeforeEnd = 1.5;
