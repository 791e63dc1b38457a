import {useEffect} from 'react';
import {useFormContext} from 'react-hook-form';

/** For a field whose error is about another too, and so can be mended by changing that one. */
export function useRecheck(name: string, whenChanged: string): void {
  const {watch, getFieldState, trigger} = useFormContext();
  useEffect(
    () =>
      watch((_values, {name: changed}) => {
        if (changed === whenChanged && getFieldState(name).invalid) void trigger(name);
      }).unsubscribe,
    [watch, getFieldState, trigger, name, whenChanged],
  );
}
