import type {ReactNode} from 'react';

/** A phone keeps the layout of a screen that another covers. */
export function KeepsScroll({children}: {covered: boolean; children: ReactNode}): ReactNode {
  return children;
}
