import type {VisibleRange} from './virtualListProps';

const rowsBeyondView = 6;

/** Rows come and go in groups, which then share one render, one layout and one paint. */
const groupSize = 4;

/** The indexes to mount, in order. The row with the focus stays, or the keyboard would lose its place. */
export function mountedRows(
  {startIndex, endIndex, count}: VisibleRange & {count: number},
  focusedIndex: number,
): number[] {
  const start = Math.max(0, Math.floor((startIndex - rowsBeyondView) / groupSize) * groupSize);
  const end = Math.min(count, Math.ceil((endIndex + 1 + rowsBeyondView) / groupSize) * groupSize);
  const near = Array.from({length: end - start}, (_, offset) => start + offset);
  if (focusedIndex < 0 || near.includes(focusedIndex)) return near;
  return focusedIndex < start ? [focusedIndex, ...near] : [...near, focusedIndex];
}
