import type {QueueRow} from '@covid-health/domain';
import {useCallback, useState} from 'react';

import type {QueueFilter} from './queueCountsApi';
import {fetchSelection} from './queuesApi';
import {toggled, withAll, type SelectedRows} from './selection';
import {useAppDispatch} from '../../utils/redux';

interface State {
  filter: QueueFilter;
  selected: SelectedRows;
  /** More rows matched than one step can take. */
  more?: boolean;
  loading?: boolean;
  error?: unknown;
}

export interface SelectionState extends State {
  toggle: (row: QueueRow) => void;
  deselect: (id: string) => void;
  selectAll: () => Promise<void>;
  clear: () => void;
}

const nothing: SelectedRows = new Map();

/** Empties when the filter changes, so that no row is acted on unseen. */
export function useSelection(filter: QueueFilter): SelectionState {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<State>({filter, selected: nothing});
  const clear = (): void => setState({filter, selected: nothing});
  if (state.filter !== filter) clear();

  const toggle = useCallback(
    (row: QueueRow) => setState(before => ({...before, selected: toggled(before.selected, row)})),
    [],
  );
  const deselect = useCallback(
    (id: string) =>
      setState(before => {
        const selected = new Map(before.selected);
        return selected.delete(id) ? {...before, selected} : before;
      }),
    [],
  );
  const selectAll = async (): Promise<void> => {
    const finish = (outcomeOf: (before: State) => Partial<State>): void =>
      setState(before =>
        before.filter === filter && before.loading
          ? {...before, ...outcomeOf(before), loading: false}
          : before,
      );
    setState(before => ({...before, loading: true, error: undefined}));
    try {
      const all = await dispatch(fetchSelection(filter));
      finish(({selected}) => ({selected: withAll(selected, all), more: all.more}));
    } catch (error) {
      finish(() => ({error}));
    }
  };
  return {...state, toggle, deselect, selectAll, clear};
}
