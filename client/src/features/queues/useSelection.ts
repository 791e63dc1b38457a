import type {QueueRow} from '@covid-health/domain';
import {useCallback, useState} from 'react';

export interface Selection {
  /** Everything that matches the filter, loaded or not. */
  all: boolean;
  /** The rows that were ticked, or with `all`, unticked; each as it was shown then. */
  marked: ReadonlyMap<string, QueueRow>;
}

const nothing: Selection = {all: false, marked: new Map()};

export function isSelected({all, marked}: Selection, id: string): boolean {
  return all !== marked.has(id);
}

interface SelectionState {
  selection: Selection;
  toggle: (row: QueueRow) => void;
  selectAll: () => void;
  clear: () => void;
}

/** Empties when the filter changes, so that no row is acted on unseen. */
export function useSelection(filterKey: string): SelectionState {
  const [selection, setSelection] = useState(nothing);
  const [madeFor, setMadeFor] = useState(filterKey);
  if (madeFor !== filterKey) {
    setMadeFor(filterKey);
    setSelection(nothing);
  }
  const toggle = useCallback((row: QueueRow) => {
    setSelection(({all, marked: before}) => {
      const marked = new Map(before);
      if (!marked.delete(row.id)) marked.set(row.id, row);
      return {all, marked};
    });
  }, []);
  return {
    selection,
    toggle,
    selectAll: () => setSelection({...nothing, all: true}),
    clear: () => setSelection(nothing),
  };
}
