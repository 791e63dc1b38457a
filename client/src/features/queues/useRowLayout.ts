import {useIsDesk, useTextWidth} from '../../components/ui/layout';

/** With `stacked`, text is too large for a step's button to stand beside it. */
export type RowLayout = 'columns' | 'compact' | 'stacked';

const compactWidth = 330;

export function useRowLayout(): RowLayout {
  const phoneLayout = useTextWidth() >= compactWidth ? 'compact' : 'stacked';
  return useIsDesk() ? 'columns' : phoneLayout;
}
