import type {View} from 'react-native';

export function focusOn(view: View | null): void {
  if (!(view instanceof HTMLElement)) return;
  // A plain element reports -1 already, but takes focus only once the attribute is set.
  if (view.tabIndex < 0) view.setAttribute('tabindex', '-1');
  view.focus();
}
